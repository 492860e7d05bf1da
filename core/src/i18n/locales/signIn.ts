export const en = {
    errors: {
        providerOff: 'This server is not set up for that way of signing in.',
        providerRefused:
            '{{provider}} did not confirm this sign-in. Try again.',
        providerDown: '{{provider}} is not answering. Try again shortly.',
        signInExpired:
            'This sign-in has expired or was already used. Start again from the app.',
        staffStillEmployed:
            'People still work at {{storeName}}. Set their last day in Staff and send their last pay stubs, then delete your account.',
        stubsNotSent:
            '{{name}} has work at {{storeName}} in {{month, month}} that is on no sent stub. Send that stub or its correction, then delete your account.',
    },
    notices: {
        accountDeleted: {
            title: '{{name}} deleted their account',
            body: 'Their records are kept. If they have left, set their last day, and give them their pay stubs as PDFs.',
        },
    },
    words: {
        appName: 'Part Time Staff',
        kakao: 'Kakao',
        naver: 'Naver',
        unnamed: 'New user',
        invited: 'You are invited to join',
        storeCode: 'Store code',
        openInApp: 'Open in app',
        noAppYet:
            'No app yet? The code is filled in for you after you install.',
        googlePlay: 'Get it on Google Play',
        appStore: 'Download on the App Store',
        useBrowser: 'Continue in the browser',
    },
}

export const ko: typeof en = {
    errors: {
        providerOff: '이 서버에는 해당 로그인 방식이 설정되어 있지 않아요.',
        providerRefused:
            '{{provider}}에서 로그인을 확인하지 못했어요. 다시 시도해 주세요.',
        providerDown:
            '{{provider}} 로그인이 응답하지 않아요. 잠시 후 다시 시도해 주세요.',
        signInExpired:
            '만료되었거나 이미 사용한 로그인이에요. 앱에서 다시 시작해 주세요.',
        staffStillEmployed:
            '{{storeName}}에 아직 재직 중인 직원이 있어요. 직원 화면에서 마지막 근무일을 정하고 마지막 급여명세서를 보낸 뒤에 탈퇴해 주세요.',
        stubsNotSent:
            '{{storeName}}의 {{name}} 님에게 {{month, month}} 근무분 급여명세서를 아직 보내지 않았어요. 명세서(또는 정정 명세서)를 보낸 뒤에 탈퇴해 주세요.',
    },
    notices: {
        accountDeleted: {
            title: '{{name}} 님이 계정을 삭제했어요',
            body: '근무 기록은 그대로 남아요. 퇴사했다면 마지막 근무일을 정하고, 급여명세서는 PDF로 전해 주세요.',
        },
    },
    words: {
        appName: '알바 관리',
        kakao: '카카오',
        naver: '네이버',
        unnamed: '새 사용자',
        invited: '매장 초대가 도착했어요',
        storeCode: '매장 코드',
        openInApp: '앱에서 열기',
        noAppYet: '앱이 없나요? 설치하면 코드가 자동으로 입력돼요.',
        googlePlay: 'Google Play에서 받기',
        appStore: 'App Store에서 받기',
        useBrowser: '브라우저에서 계속하기',
    },
}
