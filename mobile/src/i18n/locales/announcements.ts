export const en = {
    empty: 'No announcements yet. You are notified when the owner posts one.',
    emptyForOwner:
        'No announcements yet. Write one to tell all your staff at once.',
    activeOnly: 'A store’s announcements show here while you are on its staff.',
    write: 'Write an announcement',
    new: 'New announcement',
    title: 'Title',
    body: 'Message',
    audience: 'Everyone on the staff of {{store}} is notified.',
    post: 'Post',
    posted: 'Posted',
    deleteNamed: 'Delete {{title}}',
    deleteTitle: 'Delete this announcement?',
    deleteText: '“{{title}}” is taken down. Notifications already sent stay.',
}

export const ko: typeof en = {
    empty: '아직 공지가 없어요. 사장님이 공지를 올리면 알려 드려요.',
    emptyForOwner:
        '아직 공지가 없어요. 공지를 올려 모든 직원에게 한 번에 알려 보세요.',
    activeOnly: '재직 중인 매장의 공지만 볼 수 있어요.',
    write: '공지 쓰기',
    new: '새 공지',
    title: '제목',
    body: '내용',
    audience: '{{store}}에 재직 중인 모든 직원에게 알림이 가요.',
    post: '올리기',
    posted: '공지를 올렸어요',
    deleteNamed: '{{title}} 삭제',
    deleteTitle: '이 공지를 삭제할까요?',
    deleteText: '‘{{title}}’ 공지를 내려요. 이미 보낸 알림은 남아요.',
}
