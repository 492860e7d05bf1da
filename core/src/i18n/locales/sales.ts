export const en = {
    errors: {
        salesInFuture: 'Sales cannot be entered for a date that has not come.',
    },
}

export const ko: typeof en = {
    errors: { salesInFuture: '아직 오지 않은 날의 매출은 입력할 수 없어요.' },
}
