export const en = {
    press: { in: 'Clock In', out: 'Clock Out' },
    connect: { in: 'Connect to clock in', out: 'Connect to clock out' },
    done: {
        in: 'Clocked in at {{time, time}}',
        out: 'Clocked out at {{time, time}}',
    },
    locating: 'Finding your location…',
    sending: 'Recording…',
    shortcut: 'Clock in or out',
    consent: {
        title: 'Use your location?',
        text: 'The app reads your location once each time you clock in or out, to check that you are at the store. It never follows you.\n\nThe owner sees your distance from the store, not where you are. The position is erased after 90 days, and is not kept at all when a press is refused.',
        agree: 'Agree',
        decline: 'Not now',
    },
    declined: {
        title: 'Clock without location',
        text: 'The app will not read your location.',
    },
    refused: {
        title: 'Location is not allowed',
        text: 'Allow this app to use your location in the settings, then press again.',
    },
    approximate: {
        title: 'Precise location is off',
        text: 'An approximate location cannot show that you are at the store. Turn on precise location in the settings, then press again.',
    },
    openSettings: 'Open settings',
    goOn: 'Go on without location',
    goOnHint: 'Your time is recorded, and is paid once the owner accepts it.',
    ownerWillCheck:
        'Your time is recorded, and is paid once the owner accepts it. You need not press again.',
    outside:
        'You are {{metres, number}} m from {{storeName}}, so nothing was recorded. Press again when you are there.',
    notRecorded: 'Nothing was recorded',
    noAnswer: 'No answer from the server',
    nothingQueued:
        'There is no connection, and a press is never sent later. Once you are online, Home shows whether it was recorded, and lets you ask for this time.',
    pressAgain:
        'That press is too old to send. Check Home, and press again if need be.',
    afterBadCode: {
        qr_off: 'Use the button on Home instead.',
        qr_expired: "Scan the code that is on the store's screen now.",
        qr_unknown:
            'Ask the owner for the current code, or use the button on Home.',
    },
    forgot: 'I forgot to clock out',
    whenLeft: 'When did you leave?',
    forgotText:
        'You clocked in at {{start, moment}}. The owner will check the time that you give.',
    sendTime: 'Send',
    forgotSent: 'Sent to the owner. You can clock in again.',
    reminder: {
        title: 'Still at work?',
        body: 'Your shift ended at {{end, time}}. Remember to clock out.',
    },
    scan: 'Scan QR',
    scanAgain: 'Scan again',
    aim: {
        in: "Point the camera at the store's code to clock in.",
        out: "Point the camera at the store's code to clock out.",
    },
    foreignCode: 'This is not a clock-in code.',
    otherStore: 'This code belongs to a store where you do not work.',
    camera: {
        refused:
            'The camera is not allowed. Allow it in the settings, or go back and use the button.',
        broken: 'The camera could not start. Go back and use the button.',
    },
    off: {
        title: 'Location is turned off',
        text: 'Turn location on in the phone’s settings, then press again.',
    },
    gotThrough: 'Your press was recorded after all.',
    noteTime: 'Note the time',
    timeNoted:
        'Nothing was recorded. Once you are online, you can ask the owner for this time.',
    failed: {
        in: 'You could not clock in at {{time, moment}}.',
        out: 'You could not clock out at {{time, moment}}.',
        clockInFirst: 'If you are still at work, clock in first.',
        dismiss: 'No need',
    },
    sendAndClockIn: 'Send and clock in',
    stillAtWork: 'I am still at work: clock out now',
}

export const ko: typeof en = {
    press: { in: '출근하기', out: '퇴근하기' },
    connect: {
        in: '출근하려면 인터넷에 연결해 주세요',
        out: '퇴근하려면 인터넷에 연결해 주세요',
    },
    done: {
        in: '{{time, time}}에 출근했어요',
        out: '{{time, time}}에 퇴근했어요',
    },
    locating: '위치를 확인하고 있어요…',
    sending: '기록하고 있어요…',
    shortcut: '출퇴근하기',
    consent: {
        title: '위치 정보 이용에 동의하시나요?',
        text: '출퇴근을 누를 때마다 위치를 한 번만 읽어서 매장에 있는지 확인해요. 이동 경로는 추적하지 않아요.\n\n사장님에게는 위치가 아니라 매장과의 거리만 보여요. 좌표는 90일 뒤에 지우고, 기록되지 않은 시도의 좌표는 저장하지 않아요.',
        agree: '동의',
        decline: '동의 안 함',
    },
    declined: {
        title: '위치 없이 기록하기',
        text: '위치를 읽지 않을게요.',
    },
    refused: {
        title: '위치 권한이 꺼져 있어요',
        text: '설정에서 위치 권한을 허용한 뒤 다시 눌러 주세요.',
    },
    approximate: {
        title: '정확한 위치가 꺼져 있어요',
        text: '대략적인 위치로는 매장에 있는지 알 수 없어요. 설정에서 정확한 위치를 켠 뒤 다시 눌러 주세요.',
    },
    openSettings: '설정 열기',
    goOn: '위치 없이 계속',
    goOnHint: '시각은 기록되고, 사장님이 인정하면 급여에 반영돼요.',
    ownerWillCheck:
        '시각은 기록되었고, 사장님이 인정하면 급여에 반영돼요. 다시 누르지 않아도 돼요.',
    outside:
        '{{storeName}}에서 {{metres, number}}m 떨어져 있어 기록하지 않았어요. 매장에서 다시 눌러 주세요.',
    notRecorded: '기록되지 않았어요',
    noAnswer: '서버가 응답하지 않아요',
    nothingQueued:
        '인터넷에 연결되지 않았어요. 나중에 자동으로 보내지는 않아요. 연결되면 홈에서 기록 여부를 보고, 이 시각으로 정정을 요청할 수 있어요.',
    pressAgain:
        '누른 지 오래되어 보낼 수 없어요. 홈에서 상태를 보고 다시 눌러 주세요.',
    afterBadCode: {
        qr_off: '홈의 버튼을 이용해 주세요.',
        qr_expired: '매장 화면에 지금 떠 있는 코드를 스캔해 주세요.',
        qr_unknown: '사장님께 새 코드를 요청하거나 홈의 버튼을 이용해 주세요.',
    },
    forgot: '퇴근을 깜빡했어요',
    whenLeft: '언제 퇴근했나요?',
    forgotText:
        '{{start, moment}}에 출근했어요. 입력한 시각은 사장님이 확인해요.',
    sendTime: '보내기',
    forgotSent: '사장님께 보냈어요. 이제 다시 출근할 수 있어요.',
    reminder: {
        title: '아직 근무 중인가요?',
        body: '근무가 {{end, time}}에 끝났어요. 퇴근을 잊지 마세요.',
    },
    scan: 'QR 스캔',
    scanAgain: '다시 스캔',
    aim: {
        in: '매장 코드를 비추면 출근이 기록돼요.',
        out: '매장 코드를 비추면 퇴근이 기록돼요.',
    },
    foreignCode: '출퇴근용 코드가 아니에요.',
    otherStore: '근무하지 않는 매장의 코드예요.',
    camera: {
        refused:
            '카메라 권한이 꺼져 있어요. 설정에서 허용하거나, 돌아가서 버튼을 이용해 주세요.',
        broken: '카메라를 켤 수 없어요. 돌아가서 버튼을 이용해 주세요.',
    },
    off: {
        title: '휴대폰의 위치 기능이 꺼져 있어요',
        text: '휴대폰 설정에서 위치를 켠 뒤 다시 눌러 주세요.',
    },
    gotThrough: '아까 누른 것이 정상적으로 기록되었어요.',
    noteTime: '지금 시각 적어 두기',
    timeNoted:
        '기록되지 않았어요. 연결되면 이 시각으로 정정을 요청할 수 있어요.',
    failed: {
        in: '{{time, moment}}에 누른 출근이 기록되지 않았어요.',
        out: '{{time, moment}}에 누른 퇴근이 기록되지 않았어요.',
        clockInFirst: '아직 근무 중이면 먼저 출근을 눌러 주세요.',
        dismiss: '필요 없어요',
    },
    sendAndClockIn: '보내고 출근하기',
    stillAtWork: '계속 근무했어요, 지금 퇴근',
}
