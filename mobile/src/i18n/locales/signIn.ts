export const en = {
    tagline: 'Clock-ins, schedules and pay stubs, right to the won.',
    kakao: 'Login with Kakao',
    naver: 'Log in with Naver',
    localName: 'Your name',
    localHint:
        'This server is in local mode. Any name signs in, and the same name is the same account.',
    localDefaultName: 'Guest',
}

export const ko: typeof en = {
    tagline: '출퇴근, 근무표, 급여명세서를 1원까지 정확하게.',
    kakao: '카카오 로그인',
    naver: '네이버 로그인',
    localName: '이름',
    localHint:
        '로컬 모드 서버예요. 어떤 이름으로든 로그인되고, 같은 이름은 같은 계정이에요.',
    localDefaultName: 'Guest',
}
