export const en = {
    errors: {
        providerOff: 'This server is not set up for that way of signing in.',
    },
    words: {},
}

export const ko: typeof en = {
    errors: {
        providerOff: '이 서버에는 해당 로그인 방식이 설정되어 있지 않아요.',
    },
    words: {},
}
