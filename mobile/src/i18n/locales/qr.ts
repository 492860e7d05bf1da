export const en = {
    title: 'QR clock-in',
    allow: 'Let staff clock with a QR code',
    hint: 'Helps where the location is poor, such as in a basement or a mall.',
    showLive: 'Show the live code',
    showPoster: 'Print or share the poster',
    renew: 'Regenerate the codes',
    regenerated: 'The old codes have stopped working. Print a new poster.',
    regenerate: {
        title: 'Regenerate the codes?',
        text: 'Every poster that you printed or shared stops working at once.',
        confirm: 'Regenerate',
    },
    turnOff: {
        title: 'Turn QR clock-in off?',
        text: 'Your posters stop working for good. If you turn it on again, print new ones.',
        confirm: 'Turn off',
    },
    picture: "The store's QR code",
    liveTitle: 'Live code',
    liveHint:
        'Staff press Scan QR on their Home. The code changes by itself, so a photo of it is useless after a minute.',
    liveExpired:
        'The code has expired. A new one appears when the connection is back.',
    posterTitle: 'Poster',
    posterSteps: 'Open the app, and press Scan QR on Home.',
    posterHint:
        'A scan from outside the store is refused. One whose location cannot be confirmed is accepted, and marked on your Home.',
    print: 'Print',
    share: 'Share the picture',
}

export const ko: typeof en = {
    title: 'QR 출퇴근',
    allow: 'QR 코드로 출퇴근하기',
    hint: '지하나 쇼핑몰처럼 위치가 잘 잡히지 않는 곳에서 좋아요.',
    showLive: '실시간 코드 띄우기',
    showPoster: '포스터 인쇄·공유',
    renew: '코드 새로 만들기',
    regenerated: '이전 코드는 이제 쓸 수 없어요. 포스터를 새로 인쇄해 주세요.',
    regenerate: {
        title: '코드를 새로 만들까요?',
        text: '인쇄하거나 공유한 포스터를 모두 바로 쓸 수 없게 돼요.',
        confirm: '새로 만들기',
    },
    turnOff: {
        title: 'QR 출퇴근을 끌까요?',
        text: '지금의 포스터는 다시 쓸 수 없어요. 다시 켜면 새로 인쇄해 주세요.',
        confirm: '끄기',
    },
    picture: '매장 QR 코드',
    liveTitle: '실시간 코드',
    liveHint:
        '직원이 홈에서 QR 스캔을 누르면 돼요. 코드가 계속 바뀌어서 사진은 1분 뒤에 쓸 수 없어요.',
    liveExpired: '코드가 만료되었어요. 다시 연결되면 새 코드가 나타나요.',
    posterTitle: '포스터',
    posterSteps: '앱을 열고 홈에서 QR 스캔을 눌러 주세요.',
    posterHint:
        '매장 밖에서 스캔하면 기록되지 않아요. 위치를 확인하지 못한 스캔은 인정되고, 홈에 따로 표시돼요.',
    print: '인쇄',
    share: '이미지 공유',
}
