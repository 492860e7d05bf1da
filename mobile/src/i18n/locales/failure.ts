export const en = {
    refused: 'The server refused this request.',
    server: 'The server had a problem. Try again.',
    timeout: 'The server took too long to answer. Try again.',
    offline: 'There is no connection. Check your network, then try again.',
    device: 'That did not work on this device. Try again.',
    backOnline: 'No answer came. The connection is back, so try again.',
    crashed:
        'Something went wrong in the app. Your records are safe on the server.',
    startAgain: 'Start again',
}

export const ko: typeof en = {
    refused: '서버가 요청을 거절했어요.',
    server: '서버에 문제가 생겼어요. 다시 시도해 주세요.',
    timeout: '서버 응답이 너무 늦어요. 다시 시도해 주세요.',
    offline: '연결할 수 없어요. 네트워크를 확인하고 다시 시도해 주세요.',
    device: '이 기기에서 처리하지 못했어요. 다시 시도해 주세요.',
    backOnline: '응답을 받지 못했어요. 지금은 연결되었으니 다시 시도해 주세요.',
    crashed: '앱에 문제가 생겼어요. 기록은 서버에 안전하게 있어요.',
    startAgain: '다시 시작',
}
