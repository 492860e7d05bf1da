export const en = {
    title: 'An update is ready',
    text: 'Restarting takes a few seconds, and you stay signed in. Otherwise it applies the next time that the app starts.',
    restart: 'Restart now',
    later: 'Later',
}

export const ko: typeof en = {
    title: '업데이트가 준비되었어요',
    text: '몇 초면 다시 시작되고 로그인도 유지돼요. 지금 하지 않으면 다음에 앱을 켤 때 적용돼요.',
    restart: '지금 다시 시작',
    later: '나중에',
}
