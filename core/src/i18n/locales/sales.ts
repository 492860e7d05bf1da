export const en = {
    errors: {
        salesInFuture: 'Sales cannot be entered for a date that has not come.',
        salesChanged:
            'This date’s sales were changed elsewhere while this form was open. Look at the new figures first.',
    },
}

export const ko: typeof en = {
    errors: {
        salesInFuture: '아직 오지 않은 날의 매출은 입력할 수 없어요.',
        salesChanged:
            '입력하는 사이에 다른 곳에서 이날 매출이 바뀌었어요. 새 금액을 먼저 확인해 주세요.',
    },
}
