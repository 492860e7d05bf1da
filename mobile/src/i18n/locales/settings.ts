export const en = {
    language: 'Language',
    languages: { auto: 'Device language', ko: '한국어', en: 'English' },
    theme: 'Theme',
    themes: { auto: 'Device theme', light: 'Light', dark: 'Dark' },
    version: 'Version',
    licencesIntro:
        'The app is built with these open-source packages. Open one to read its licence.',
    consented:
        'On {{day, fullDay}} you agreed to your location being read when you clock in or out on this device.',
    noConsent:
        'You have not agreed to location use on this device. The app asks before it reads your location to clock in or out.',
    withdraw: 'Withdraw consent',
    privacy: {
        location: {
            title: 'Location',
            text: 'The app takes one reading when you clock in or out, or when an owner presses “Use my location” to place a store. It never follows you in the background.\n\nA record’s coordinates are erased after 90 days, and its distance from the store stays. An attempt refused for being too far away keeps the distance only. You can clock in with no location: the owner then reviews the record, unless you scan the store’s QR code.',
        },
        kept: {
            title: 'What is kept',
            text: 'Your Kakao or Naver account id and name, and a phone number if you give one. At each store: your legal name, duties, dates of employment, wage, agreed hours, number of dependants for tax, shifts, requests, clock records, correction requests, pay stubs and documents. For an owner: the store’s business details, sales, announcements and counter displays.',
        },
        seen: {
            title: 'Who sees it',
            text: 'A store’s owner sees your phone number and what is kept about you at that store, and nothing from other owners’ stores. Colleagues see only your name, your published shifts, and shifts handed between you.',
        },
        permissions: {
            title: 'Contacts, camera, photos and calendar',
            text: 'A contact that you pick goes only to your phone’s messaging app. The camera reads QR codes and saves no picture. Only the photo or PDF that you choose is uploaded, with any details embedded in it, such as where a photo was taken. The calendar is used only to add and replace your own shifts.',
        },
        device: {
            title: 'On this device',
            text: 'Your sign-in, what was last loaded, so that it can be shown offline, and the time of a press that could not be sent. Signing out clears these, and leaves only the phone’s random id.',
        },
        server: {
            title: 'Where it goes',
            text: 'To the server at {{serverUrl}}. Whoever runs it can read its data, and decides how long its backups are kept. The app has no advertising or analytics, and uses Kakao and Naver only for your sign-in.',
        },
        deletion: {
            title: 'Deleting your account',
            text: 'You can delete your account in Profile. That removes your sign-in, phone number, saved coordinates and personal documents. Your legal name, contract, work records and pay stubs stay with the store, which by law must keep them for at least three years.',
        },
        phone: {
            title: 'Which phone',
            text: 'The app makes a random id when it is installed, and sends it with each press. It is no hardware id, and the server keeps only its hash. The owner is shown a press from a colleague’s phone or from a new one, and one for which you withheld your location. The app cannot tell who is holding a phone.',
        },
    },
}

export const ko: typeof en = {
    language: '언어',
    languages: { auto: '기기 언어', ko: '한국어', en: 'English' },
    theme: '화면 모드',
    themes: { auto: '기기 설정', light: '라이트', dark: '다크' },
    version: '버전',
    licencesIntro:
        '이 앱은 아래 오픈 소스 패키지로 만들었어요. 누르면 라이선스 전문이 나와요.',
    consented:
        '{{day, fullDay}}에 이 기기에서 출퇴근할 때 위치를 확인하는 데 동의했어요.',
    noConsent:
        '이 기기에서는 위치 이용에 동의하지 않은 상태예요. 출퇴근에 위치를 쓰기 전에 먼저 물어봐요.',
    withdraw: '동의 철회',
    privacy: {
        location: {
            title: '위치',
            text: '출근이나 퇴근을 할 때, 또는 사장님이 매장 위치를 정하려고 ‘현재 위치 사용’을 누를 때 한 번만 위치를 확인해요. 백그라운드에서는 위치를 확인하지 않아요.\n\n기록의 좌표는 90일 뒤에 지우고 매장까지의 거리만 남겨요. 너무 멀어서 거절된 시도는 처음부터 거리만 남겨요. 위치 없이도 출근할 수 있어요. 이때 매장 QR 코드를 찍지 않았다면 사장님이 기록을 확인해요.',
        },
        kept: {
            title: '보관하는 정보',
            text: '카카오·네이버 계정의 식별자와 이름, 직접 입력한 전화번호를 보관해요. 매장마다 실명, 담당 업무, 재직 기간, 급여 조건, 계약 근무 시간, 세금 계산용 부양가족 수, 근무 일정, 요청, 출퇴근 기록, 정정 요청, 급여명세서, 서류를 보관해요. 사장님은 사업자 정보, 매출, 공지, 카운터 화면도 보관돼요.',
        },
        seen: {
            title: '볼 수 있는 사람',
            text: '사장님은 내 전화번호와 자기 매장에 보관된 내 정보를 볼 수 있고, 다른 사장님 매장의 정보는 볼 수 없어요. 동료는 내 이름, 공개된 근무 일정, 서로 주고받은 대타 근무만 볼 수 있어요.',
        },
        permissions: {
            title: '연락처, 카메라, 사진, 캘린더',
            text: '고른 연락처는 휴대폰의 문자 앱에만 전달돼요. 카메라는 QR 코드만 읽고 사진을 저장하지 않아요. 직접 고른 사진이나 PDF만 올라가며, 촬영 장소처럼 파일에 담긴 정보도 함께 올라갈 수 있어요. 캘린더는 내 근무 일정을 넣고 바꾸는 데만 써요.',
        },
        device: {
            title: '이 기기에 저장하는 정보',
            text: '로그인 정보, 연결이 끊겼을 때 보여 줄 마지막 내용, 보내지 못한 출퇴근 시각을 저장해요. 로그아웃하면 모두 지워지고 휴대폰 구분 번호만 남아요.',
        },
        server: {
            title: '정보가 가는 곳',
            text: '{{serverUrl}} 서버에 저장돼요. 서버 운영자는 데이터를 볼 수 있고 백업 보관 기간을 정해요. 광고나 분석 도구는 없고, 카카오와 네이버는 로그인에만 써요.',
        },
        deletion: {
            title: '계정 삭제',
            text: '프로필에서 계정을 삭제할 수 있어요. 로그인 정보, 전화번호, 저장된 좌표, 개인 서류가 지워져요. 실명, 근로계약서, 근무 기록, 급여명세서는 법에 따라 매장이 3년 이상 보관해야 해서 남아요.',
        },
        phone: {
            title: '휴대폰 구분',
            text: '앱을 설치할 때 임의의 번호를 만들어 출퇴근을 누를 때마다 함께 보내요. 기기 고유 번호가 아니며, 서버에는 되돌릴 수 없게 바꾼 값(해시)만 저장해요. 동료의 휴대폰이나 새 휴대폰에서 누른 기록, 위치 제공을 거부한 기록은 사장님에게 표시돼요. 누가 휴대폰을 들고 있는지는 알 수 없어요.',
        },
    },
}
