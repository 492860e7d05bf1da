export const en = {
    title: 'Pay',
    payType: 'Pay type',
    payTypes: { hourly: 'Hourly', monthly: 'Monthly' },
    hourlyWage: 'Hourly wage',
    monthlySalary: 'Monthly salary',
    premiumRate: 'Hourly rate (optional)',
    premiumRateHint:
        'For overtime, night and holiday work. The salary ÷ 209 is used when that is more.',
    deductionType: 'Deduction',
    deductionTypes: {
        none: 'No deduction',
        withholding3_3: 'Withholding 3.3%',
        insurance: 'Insurance 9.4%',
    },
    deductionHint:
        'A flat share of gross. You can enter the real amounts on each stub.',
    belowMinimum: {
        hourly: 'This is {{gap, won}} an hour below the {{year}} minimum wage of {{minimum, won}}.',
        monthly:
            'For full-time work (209 hours), this is {{gap, won}} a month below the {{year}} minimum wage of {{minimum, won}} an hour.',
    },
    pay: {
        hourly: '{{amount, won}} an hour',
        monthly: '{{amount, won}} a month',
    },
    change: 'Change pay',
    correct: 'Correct this entry',
    from: 'Holds from',
    fromHint: 'Work before this date is paid as before.',
    correctHint:
        'Work from this date on is priced again. A sent stub stays as it is, and shows the difference.',
    since: 'From {{from, fullDay}}',
    sinceStart: 'From the start',
    current: 'Now',
    editEntry: 'Correct the entry of {{from, fullDay}}',
    deleteEntry: 'Delete the entry of {{from, fullDay}}',
    deleteTitle: 'Delete this entry?',
    deleteText:
        'The entry next to it will cover its dates, and their work is priced again.',
    sizeTitle: 'Size of the store',
    sizes: { true: 'Five or more staff', false: 'Under five staff' },
    sizeQuestion: 'From when?',
}

export const ko: typeof en = {
    title: '급여',
    payType: '급여 형태',
    payTypes: { hourly: '시급제', monthly: '월급제' },
    hourlyWage: '시급',
    monthlySalary: '월급',
    premiumRate: '통상시급(선택)',
    premiumRateHint:
        '연장·야간·휴일근로에 써요. 월급 ÷ 209가 더 크면 그 금액을 써요.',
    deductionType: '공제',
    deductionTypes: {
        none: '공제 없음',
        withholding3_3: '원천징수 3.3%',
        insurance: '4대 보험 9.4%',
    },
    deductionHint:
        '지급액에서 정해진 비율로 공제해요. 실제 금액은 명세서마다 입력할 수 있어요.',
    belowMinimum: {
        hourly: '{{year}}년 최저임금 {{minimum, won}}보다 시간당 {{gap, won}} 적어요.',
        monthly:
            '풀타임(209시간)이라면 {{year}}년 최저임금(시급 {{minimum, won}})보다 월 {{gap, won}} 적어요.',
    },
    pay: { hourly: '시급 {{amount, won}}', monthly: '월급 {{amount, won}}' },
    change: '급여 변경',
    correct: '항목 고치기',
    from: '적용 시작일',
    fromHint: '이 날짜 전의 근무는 이전대로 계산해요.',
    correctHint:
        '이 날짜부터의 근무를 다시 계산해요. 이미 보낸 명세서는 그대로 두고 차액을 알려 드려요.',
    since: '{{from, fullDay}}부터',
    sinceStart: '처음부터',
    current: '현재',
    editEntry: '{{from, fullDay}} 항목 고치기',
    deleteEntry: '{{from, fullDay}} 항목 삭제',
    deleteTitle: '이 항목을 삭제할까요?',
    deleteText: '이 기간에는 바로 옆 항목이 적용되고, 그 근무를 다시 계산해요.',
    sizeTitle: '매장 규모',
    sizes: { true: '5인 이상', false: '5인 미만' },
    sizeQuestion: '언제부터인가요?',
}
