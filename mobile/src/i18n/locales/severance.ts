export const en = {
    title: 'Severance',
    enter: 'Enter wages',
    wages: 'Wages of the last three months',
    wagesHint:
        '{{first, fullDay}} to {{last, fullDay}}, before tax. Leave it blank to use the stubs.',
    bonuses: 'Bonuses of the last year',
    leavePay: 'Leave pay of the last year',
    average: 'Average daily wage',
    averageOf: '{{wages, won}} ÷ {{days}} days',
    averageWithExtras:
        '({{wages, won}} + {{extras, won}} × 3 ÷ 12) ÷ {{days}} days',
    needsWages: 'The app was not in use for all three months. Enter the wages.',
    ordinary: 'Ordinary daily wage',
    amount: 'Severance, before tax',
    formula:
        'The greater, {{dailyWage, won}} × 30 × {{serviceDays, number}} days ÷ 365',
    enoughHours:
        'They recently worked {{recentWeekMin, minutes}} a week, and 15 hours earn severance.',
    tooFewHours:
        'They recently worked {{recentWeekMin, minutes}} a week. Weeks under 15 hours earn none, but earlier ones may.',
    deadline: 'It is due within 14 days, by {{deadline, fullDay}}.',
    paySeparately: 'I will pay it separately',
    notOwed: 'Not owed',
    decided: {
        paySeparately: 'You will pay it separately.',
        notOwed: 'You said that it is not owed.',
    },
}

export const ko: typeof en = {
    title: '퇴직금',
    enter: '임금 직접 입력',
    wages: '퇴직 전 3개월 임금',
    wagesHint:
        '{{first, fullDay}}부터 {{last, fullDay}}까지 세전 금액이에요. 비워 두면 명세서 금액을 써요.',
    bonuses: '최근 1년 상여금',
    leavePay: '최근 1년 연차수당',
    average: '1일 평균임금',
    averageOf: '{{wages, won}} ÷ {{days}}일',
    averageWithExtras:
        '({{wages, won}} + {{extras, won}} × 3 ÷ 12) ÷ {{days}}일',
    needsWages: '앱을 쓰기 전 기간이 있어요. 3개월 임금을 직접 입력해 주세요.',
    ordinary: '1일 통상임금',
    amount: '예상 퇴직금(세전)',
    formula:
        '둘 중 큰 {{dailyWage, won}} × 30 × {{serviceDays, number}}일 ÷ 365',
    enoughHours:
        '최근 근무는 주 {{recentWeekMin, minutes}}이에요. 주 15시간 이상이면 퇴직금을 줘야 해요.',
    tooFewHours:
        '최근 근무는 주 {{recentWeekMin, minutes}}이에요. 주 15시간 미만인 기간은 퇴직금 대상이 아니지만, 그 전 기간은 대상일 수 있어요.',
    deadline: '퇴사 후 14일 이내인 {{deadline, fullDay}}까지 지급해야 해요.',
    paySeparately: '따로 지급할게요',
    notOwed: '대상이 아니에요',
    decided: {
        paySeparately: '따로 지급하기로 했어요.',
        notOwed: '지급 대상이 아니라고 표시했어요.',
    },
}
