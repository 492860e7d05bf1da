export const en = {
    errors: {},
    notices: {
        schedulePublished: {
            title: 'Your schedule is out',
            body: '{{week, week}}',
        },
    },
}

export const ko: typeof en = {
    errors: {},
    notices: {
        schedulePublished: {
            title: '근무표가 나왔어요',
            body: '{{week, week}}',
        },
    },
}
