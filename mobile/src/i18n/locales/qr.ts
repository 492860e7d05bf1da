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
        text: 'Your posters and counter displays stop working for good. If you turn it on again, set up new ones.',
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
    display: {
        title: 'Counter display',
        none: 'A spare tablet or the till’s browser can show the live code while you are away.',
        pair: 'Pair a display',
        steps: 'Open this address in the tablet’s browser, and type the code there.',
        expires: 'The code works once, until {{expiresAt, time}}.',
        done: 'The display is paired.',
        paired: 'Paired {{pairedAt, moment}}',
        lastSeen: 'Last seen {{lastSeenAt, moment}}',
        end: 'End this display',
        endTitle: 'End this display?',
        endText:
            'It stops showing the code, and needs a new pairing to start again.',
        endIt: 'End it',
    },
}

export const ko: typeof en = {
    title: 'QR 출퇴근',
    allow: 'QR 코드로 출퇴근하기',
    hint: '지하나 쇼핑몰처럼 위치가 잘 잡히지 않는 곳에서 좋아요.',
    showLive: '실시간 QR 띄우기',
    showPoster: '부착용 QR 인쇄·공유',
    renew: 'QR 새로 만들기',
    regenerated: '이전 QR은 이제 쓸 수 없어요. 부착용 QR을 새로 인쇄해 주세요.',
    regenerate: {
        title: 'QR을 새로 만들까요?',
        text: '인쇄하거나 공유한 부착용 QR을 모두 바로 쓸 수 없게 돼요.',
        confirm: '새로 만들기',
    },
    turnOff: {
        title: 'QR 출퇴근을 끌까요?',
        text: '지금의 부착용 QR과 카운터 화면은 다시 쓸 수 없어요. 다시 켜면 새로 준비해 주세요.',
        confirm: '끄기',
    },
    picture: '매장 QR 코드',
    liveTitle: '실시간 QR',
    liveHint:
        '직원이 홈에서 QR 스캔을 누르면 돼요. 코드가 계속 바뀌어서 사진은 1분 뒤에 쓸 수 없어요.',
    liveExpired: '코드가 만료되었어요. 다시 연결되면 새 코드가 나타나요.',
    posterTitle: '부착용 QR',
    posterSteps: '앱을 열고 홈에서 QR 스캔을 눌러 주세요.',
    posterHint:
        '매장 밖에서 스캔하면 기록되지 않아요. 위치를 확인하지 못한 스캔은 인정되고, 홈에 따로 표시돼요.',
    print: '인쇄',
    share: '이미지 공유',
    display: {
        title: '카운터 화면',
        none: '남는 태블릿이나 포스기에 실시간 QR을 띄워 두면 사장님이 없어도 돼요.',
        pair: '화면 연결',
        steps: '태블릿의 인터넷 창에서 아래 주소를 열고 코드를 입력해 주세요.',
        expires: '코드는 {{expiresAt, time}}까지 한 번만 쓸 수 있어요.',
        done: '화면이 연결되었어요.',
        paired: '{{pairedAt, moment}} 연결',
        lastSeen: '마지막 접속 {{lastSeenAt, moment}}',
        end: '이 화면 연결 끊기',
        endTitle: '연결을 끊을까요?',
        endText:
            '이 화면에 QR이 더는 나오지 않아요. 다시 쓰려면 새로 연결해야 해요.',
        endIt: '연결 끊기',
    },
}
