export const en = {
    edit: 'Edit store',
    bizRegNo: 'Business no.',
    radius: 'Clock-in radius',
    weekStartDay: 'Week starts',
    payday: 'Day {{day}} of the next month',
    lastDay: 'The last day of the next month',
    createAnother: 'Create another store',
}

export const ko: typeof en = {
    edit: '매장 정보 수정',
    bizRegNo: '사업자등록번호',
    radius: '출퇴근 반경',
    weekStartDay: '주 시작 요일',
    payday: '다음 달 {{day}}일',
    lastDay: '다음 달 말일',
    createAnother: '매장 하나 더 만들기',
}
