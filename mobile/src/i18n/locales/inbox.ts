export const en = {
    title: 'Notifications',
    bell: 'Notifications, {{unread}} unread',
    new: 'New',
    view: 'View',
    older: 'Older notifications',
    newest: 'Back to the newest',
    empty: 'Nothing yet. News of shifts, requests and pay will arrive here.',
}

export const ko: typeof en = {
    title: '알림',
    bell: '알림, 안 읽음 {{unread}}개',
    new: '새 알림',
    view: '보기',
    older: '지난 알림 보기',
    newest: '최근 알림으로',
    empty: '아직 알림이 없어요. 근무표, 요청, 급여 소식이 여기에 모여요.',
}
