export const en = {
    tagline: 'Clock-ins, schedules and pay stubs,\nright to the won.',
    kakao: 'Login with Kakao',
    naver: 'Log in with Naver',
    working: 'Signing in',
    failed: 'The sign-in did not go through. Try again.',
    noProvider:
        'This server has no way to sign in yet. Whoever runs it needs to set up Kakao or Naver.',
    localName: 'Your name',
    localHint:
        'This server is in local mode. Any name signs in, and the same name is the same account.',
    localDefaultName: 'Guest',
}

export const ko: typeof en = {
    tagline: '출퇴근, 근무표, 급여명세서를\n1원까지 정확하게.',
    kakao: '카카오 로그인',
    naver: '네이버 로그인',
    working: '로그인하는 중',
    failed: '로그인하지 못했어요. 다시 시도해 주세요.',
    noProvider:
        '이 서버에는 아직 로그인 방법이 없어요. 운영자가 카카오나 네이버 로그인을 설정해야 해요.',
    localName: '이름',
    localHint:
        '로컬 모드 서버예요. 어떤 이름으로든 로그인되고, 같은 이름은 같은 계정이에요.',
    localDefaultName: 'Guest',
}
