export const en = { title: 'Notifications' }

export const ko: typeof en = { title: '알림' }
