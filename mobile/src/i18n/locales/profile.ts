export const en = {
    about: 'About me',
    edit: 'Edit profile',
    name: 'Name',
    nameHint:
        'Schedules and pay stubs use the legal name that the owner entered.',
    phone: 'Phone',
    phoneHint: 'Optional. The owners of the stores that you join can see it.',
    stores: 'My stores',
    switchHint: 'Open a store to switch between owner and employee.',
    join: 'Join a store',
    create: 'Create a store',
    account: 'Account',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutText:
        'What this device has saved for offline use is cleared. Your records stay on the server.',
}

export const ko: typeof en = {
    about: '내 정보',
    edit: '프로필 수정',
    name: '이름',
    nameHint: '근무표와 급여명세서에는 사장님이 입력한 실명이 나와요.',
    phone: '전화번호',
    phoneHint: '비워 둬도 돼요. 일하는 매장의 사장님이 볼 수 있어요.',
    stores: '내 매장',
    switchHint: '매장을 누르면 사장님 화면과 직원 화면을 오갈 수 있어요.',
    join: '매장에 직원으로 등록하기',
    create: '매장 만들기',
    account: '계정',
    signOut: '로그아웃',
    signOutTitle: '로그아웃할까요?',
    signOutText:
        '오프라인용으로 이 기기에 저장한 내용이 지워져요. 기록은 서버에 그대로 남아요.',
}
