export const en = {
    notices: {
        announcement: { title: 'Announcement: {{title}}', body: '{{opening}}' },
    },
}

export const ko: typeof en = {
    notices: {
        announcement: { title: '공지: {{title}}', body: '{{opening}}' },
    },
}
