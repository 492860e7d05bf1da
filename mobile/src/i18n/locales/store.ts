export const en = {
    createTitle: 'Create a store',
    create: 'Create store',
    business: 'Business',
    name: 'Store name',
    bizRegNo: 'Business registration number',
    checkDigit:
        'This number fails its check digit. Look at it again; you can still save it.',
    industry: 'Industry',
    industries: {
        cafe: 'Cafe',
        restaurant: 'Restaurant',
        convenience: 'Convenience store',
        clothing: 'Clothing shop',
        salon: 'Salon',
        academy: 'Academy',
        other: 'Other',
    },
    address: 'Address',
    area: 'Where staff can clock in',
    areaHint:
        'Stand in the store and use your location, or paste its coordinates from a map.',
    lat: 'Latitude',
    lng: 'Longitude',
    useMyLocation: 'Use my location',
    located: 'Pin set, accurate to about {{accuracy, number}} m.',
    location: {
        refused:
            'Location is not allowed. Allow it in Settings, or type the coordinates.',
        approximate:
            'Only your approximate location is allowed. Allow precise location, or type the coordinates.',
        noFix: 'Your location was not found. Try again near a window, or type the coordinates.',
        off: 'Location is turned off. Turn it on, or type the coordinates.',
    },
    radius: 'Radius',
    metres: '{{value}} m',
    narrower: 'Smaller radius',
    wider: 'Larger radius',
    pay: 'Pay',
    weekStartDay: 'The pay week starts on',
    payday: 'Payday',
    paydayHint:
        'Pay runs by calendar month, from the 1st to the last day. Enter the day of the next month on which you pay; 31 means its last.',
    fivePlusStaff: 'Five or more staff',
    fivePlusHint:
        'This is the average number at work each day, without the owner. It is not the number of names on the payroll. When on, overtime, night and holiday work earn 50% more.',
    outsideKorea:
        'This pin is outside Korea. Are the latitude and the longitude the right way round?',
    sameBusiness:
        'You already have a store with this name and business number.',
}

export const ko: typeof en = {
    createTitle: '매장 만들기',
    create: '매장 만들기',
    business: '사업자 정보',
    name: '매장 이름',
    bizRegNo: '사업자등록번호',
    checkDigit:
        '검증 번호가 맞지 않아요. 다시 확인해 주세요. 이대로 저장할 수도 있어요.',
    industry: '업종',
    industries: {
        cafe: '카페',
        restaurant: '음식점',
        convenience: '편의점',
        clothing: '의류 매장',
        salon: '미용실',
        academy: '학원',
        other: '기타',
    },
    address: '주소',
    area: '출퇴근할 수 있는 범위',
    areaHint:
        '매장 안에서 현재 위치를 쓰거나, 지도 앱의 좌표를 붙여 넣어 주세요.',
    lat: '위도',
    lng: '경도',
    useMyLocation: '현재 위치 사용',
    located: '위치를 정했어요. 오차는 약 {{accuracy, number}}m예요.',
    location: {
        refused:
            '위치 권한이 없어요. 설정에서 허용하거나 좌표를 입력해 주세요.',
        approximate:
            '대략적인 위치만 허용되어 있어요. 정확한 위치를 허용하거나 좌표를 입력해 주세요.',
        noFix: '위치를 찾지 못했어요. 창가에서 다시 시도하거나 좌표를 입력해 주세요.',
        off: '휴대폰의 위치 기능이 꺼져 있어요. 켜거나 좌표를 입력해 주세요.',
    },
    radius: '반경',
    metres: '{{value}}m',
    narrower: '반경 줄이기',
    wider: '반경 늘리기',
    pay: '급여',
    weekStartDay: '한 주의 시작 요일',
    payday: '급여일',
    paydayHint:
        '급여는 매달 1일부터 말일까지 일한 것으로 계산해요. 다음 달 며칠에 주는지 입력해 주세요. 31은 말일이에요.',
    fivePlusStaff: '상시 근로자 5인 이상',
    fivePlusHint:
        '사장님을 빼고 하루에 평균 몇 명이 일하는지가 기준이에요. 명단에 있는 직원 수가 아니에요. 켜면 연장·야간·휴일 근로에 50%를 더 지급해요.',
    outsideKorea: '위치가 한국 밖이에요. 위도와 경도가 바뀌지 않았나요?',
    sameBusiness: '이름과 사업자등록번호가 같은 매장이 이미 있어요.',
}
