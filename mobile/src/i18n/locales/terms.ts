export const en = {
    title: 'Pay',
    payType: 'Pay type',
    payTypes: { hourly: 'Hourly', monthly: 'Monthly' },
    hourlyWage: 'Hourly wage',
    monthlySalary: 'Monthly salary',
    premiumRate: 'Hourly rate (optional)',
    premiumRateHint:
        'For overtime, night and holiday work. The salary’s own hourly rate is used when that is more.',
    deductionType: 'Deduction',
    deductionTypes: {
        none: 'No deduction',
        withholding3_3: 'Withholding 3.3%',
        insurance: 'Flat 9.4%',
        itemised: 'Insurance and tax',
    },
    belowMinimum: {
        hourly: 'This is {{gap, won}} an hour below the {{year}} minimum wage of {{minimum, won}}.',
        monthly:
            'At {{hours}} hours a month, this is {{gap, won}} below the {{year}} minimum wage of {{minimum, won}} an hour.',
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
    editEntry: 'Correct the entry: {{since}}',
    deleteEntry: 'Delete the entry: {{since}}',
    deleteTitle: 'Delete this entry?',
    deleteText:
        'The entry next to it will cover its dates, and their work is priced again.',
    sizeTitle: 'Size of the store',
    sizes: { true: 'Five or more staff', false: 'Under five staff' },
    sizeQuestion: 'From when?',
    deductionHints: {
        itemised:
            'Each insurance and income tax is calculated at this year’s rates.',
        withholding3_3: 'For someone whose pay is reported as business income.',
        none: 'The whole of gross is paid.',
        insurance: 'A rough share for insurance, with no income tax.',
    },
    firstHint:
        'This entry holds from the start, so all the work that it covers is priced again.',
    wholeMonth:
        'Deductions go by the month, so the new kind applies to all of {{month, month}}.',
    changesStub:
        'The stub sent for {{month, month}} changes by {{difference, won}}, and will need a correction.',
    week: {
        title: 'Agreed week',
        varies: 'Varies',
        hint: 'The days and times in the contract. With them, an ordinary month needs no questions.',
        total: '{{minutes, minutes}} a week, without breaks',
        byDay: 'Different times by day',
        proposed: 'No agreed week is set. Their recent schedule suggests one.',
        missing:
            'No agreed week is set. With one, payroll asks less and gets cover and holidays right.',
        set: 'Set the agreed week',
    },
    inclusive: {
        ask: 'It includes weekly holiday pay',
        split: '{{inclusive, won}} ÷ 1.2 is {{wage, won}}. Weekly holiday pay is added by itself.',
    },
    allowance: {
        add: 'Add a monthly allowance',
        name: 'Allowance',
        amount: 'Amount a month',
        meal: 'A meal allowance, free of tax',
        remove: 'Remove this allowance',
        described: '{{name}} {{amount, won}}',
    },
    withholding: {
        under15:
            'Under 15 hours a week, pension and health insurance do not usually apply.',
        pensionEnds: 'Pension ends at 60.',
        more: 'Dependants and reported pay',
        reportedPay: 'Reported monthly pay',
        reportedPayHint:
            'The base of pension and health. If blank, each month’s pay.',
        dependants: 'Dependants, with the worker',
        children: 'Children aged 8 to 20',
        taxPercent: 'Share of the tax table',
    },
    grace: {
        title: 'Minutes around a shift',
        change: 'Change',
        none: 'Every minute that is clocked is paid.',
        some: 'Up to {{graceBeforeMin}} min before a shift and {{graceAfterMin}} min after it are not counted.',
        lawful: 'This is lawful only if nobody works in those minutes. Preparing and clearing up are work.',
        before: 'Before the shift',
        after: 'After the shift',
        upTo: '0 to {{limit}}. Beyond it, every minute counts.',
        fromHint: 'It cannot be backdated, and staff are told.',
    },
}

export const ko: typeof en = {
    title: '급여',
    payType: '급여 형태',
    payTypes: { hourly: '시급제', monthly: '월급제' },
    hourlyWage: '시급',
    monthlySalary: '월급',
    premiumRate: '통상시급(선택)',
    premiumRateHint:
        '연장·야간·휴일근로에 써요. 월급으로 계산한 시급이 더 크면 그 금액을 써요.',
    deductionType: '공제',
    deductionTypes: {
        none: '공제 없음',
        withholding3_3: '사업소득세 3.3%',
        insurance: '9.4% 일괄',
        itemised: '4대 보험·소득세',
    },
    belowMinimum: {
        hourly: '{{year}}년 최저임금 {{minimum, won}}보다 시간당 {{gap, won}} 적어요.',
        monthly:
            '월 {{hours}}시간 기준으로 {{year}}년 최저임금(시급 {{minimum, won}})보다 {{gap, won}} 적어요.',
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
    editEntry: '{{since}} 항목 고치기',
    deleteEntry: '{{since}} 항목 삭제',
    deleteTitle: '이 항목을 삭제할까요?',
    deleteText: '이 기간에는 바로 옆 항목이 적용되고, 그 근무를 다시 계산해요.',
    sizeTitle: '매장 규모',
    sizes: { true: '5인 이상', false: '5인 미만' },
    sizeQuestion: '언제부터인가요?',
    deductionHints: {
        itemised: '4대 보험과 소득세를 올해 요율로 항목별 계산해요.',
        withholding3_3: '사업소득(프리랜서)으로 신고하는 경우예요.',
        none: '지급 총액을 그대로 줘요.',
        insurance: '4대 보험을 어림한 비율이에요. 소득세는 들어 있지 않아요.',
    },
    firstHint:
        '처음부터 적용되는 항목이에요. 고치면 이 기간의 근무를 모두 다시 계산해요.',
    wholeMonth:
        '공제는 한 달 단위라서, 바꾼 공제 방식이 {{month, month}} 전체에 적용돼요.',
    changesStub:
        '이미 보낸 {{month, month}} 명세서가 {{difference, won}} 달라져서 정정이 필요해요.',
    week: {
        title: '계약 근무 요일·시간',
        varies: '매주 달라요',
        hint: '근로계약서의 요일과 시간이에요. 정해 두면 평소에는 따로 확인할 일 없이 급여가 계산돼요.',
        total: '휴게를 빼고 주 {{minutes, minutes}}',
        byDay: '요일마다 시간이 달라요',
        proposed:
            '계약 근무 시간이 아직 없어요. 최근 근무표를 보고 채워 두었으니 확인해 주세요.',
        missing:
            '계약 근무 시간이 아직 없어요. 정해 두면 대타와 공휴일도 알아서 계산해요.',
        set: '계약 시간 정하기',
    },
    inclusive: {
        ask: '주휴수당이 포함된 시급이에요',
        split: '{{inclusive, won}} ÷ 1.2 = {{wage, won}}. 주휴수당은 따로 계산해서 더해요.',
    },
    allowance: {
        add: '매달 주는 수당 추가',
        name: '수당 이름',
        amount: '월 금액',
        meal: '식대(비과세)예요',
        remove: '이 수당 삭제',
        described: '{{name}} {{amount, won}}',
    },
    withholding: {
        under15:
            '주 15시간 미만이면 보통 국민연금과 건강보험은 가입 대상이 아니에요.',
        pensionEnds: '국민연금은 만 60세부터 내지 않아요.',
        more: '부양가족·신고 보수 설정',
        reportedPay: '신고한 월 보수',
        reportedPayHint:
            '국민연금과 건강보험의 기준이에요. 비워 두면 그 달 급여를 써요.',
        dependants: '부양가족 수(본인 포함)',
        children: '8~20세 자녀 수',
        taxPercent: '소득세 원천징수 비율',
    },
    grace: {
        title: '근무 전후 여유 시간',
        change: '변경',
        none: '출근부터 퇴근까지 1분도 빼지 않고 계산해요.',
        some: '근무 시작 전 {{graceBeforeMin}}분, 종료 후 {{graceAfterMin}}분까지는 근무로 치지 않아요.',
        lawful: '그 시간에 실제로 일을 하지 않을 때만 적법해요. 준비와 마감 정리도 근무예요.',
        before: '근무 시작 전',
        after: '근무 종료 후',
        upTo: '0~{{limit}}분. 이를 넘기면 전부 근무로 쳐요.',
        fromHint: '지난 날짜에는 적용할 수 없고, 직원에게 알림이 가요.',
    },
}
