export const en = {
    state: {
        notStarted: 'Not started',
        working: 'Working',
        late: 'Late',
        absent: 'Absent',
        done: 'Done',
    },
    notClockedIn: 'Not clocked in',
    nextShift: 'Next shift',
    starts: 'Starts',
    ends: 'Ends',
    elapsed: 'So far',
    inAwaitsReview: 'The owner will check your clock-in.',
    overdue:
        'You have been clocked in since {{start, moment}}. The button asks when you left.',
    thisWeek: 'This week',
    noShiftsThisWeek:
        'You have no shifts this week. They appear here when the owner publishes them.',
    latestAnnouncement: 'Latest announcement',
    pending:
        'You asked to join {{storeName}}. You can clock in once the owner takes you on.',
    notStartedYet:
        'You can clock in at {{storeName}} from {{joinedAt, fullDay}}.',
    leaving: 'Your last day at {{storeName}} is {{leftAt, fullDay}}.',
    former: 'You are not working at a store now. Your pay stubs and records are still here.',
    joinAnother: 'Join a store',
    setUp: 'Set up your store',
    addShiftTypes: 'Add shift types',
    addShiftTypesHint: 'Such as Open, Middle and Closing.',
    inviteStaff: 'Invite staff',
    inviteStaffHint: 'Send a link, or choose from your contacts.',
    flagged: 'Flagged records',
    marked: 'Accepted, and worth a look',
    roster: "Today's roster",
    emptyRoster:
        'Nobody is scheduled today. Publish shifts in Schedule, and they appear here.',
    overdueBy: '{{lateMin, minutes}} overdue',
    noClockOut: 'No clock-out',
    requests: 'Pending requests ({{total}})',
    wantsToJoin: 'Asked to join',
    request: {
        day_off: 'Day off · {{date, day}} {{shiftName}}',
        substitute: 'Substitute · {{date, day}} {{shiftName}}',
    },
    withdraw: 'Withdraw',
    minimum: {
        below_one:
            'One person is paid less than the {{year}} minimum wage of {{minimum, won}}.',
        below_other:
            '{{count}} people are paid less than the {{year}} minimum wage of {{minimum, won}}.',
        raise: 'Raise them all',
        title: 'Raise to {{minimum, won}} an hour?',
        text: 'From 1 January {{year}}. Earlier work is paid as before.',
        confirm: 'Raise',
        done_one: 'One person raised',
        done_other: '{{count}} people raised',
    },
}

export const ko: typeof en = {
    state: {
        notStarted: '출근 전',
        working: '근무 중',
        late: '지각',
        absent: '결근',
        done: '근무 끝',
    },
    notClockedIn: '지금은 근무 중이 아니에요',
    nextShift: '다음 근무',
    starts: '시작',
    ends: '종료',
    elapsed: '근무 시간',
    inAwaitsReview: '이 출근 기록은 사장님이 확인할 거예요.',
    overdue:
        '{{start, moment}}에 출근한 뒤 퇴근 기록이 없어요. 아래 버튼을 누르면 퇴근 시각부터 물어봐요.',
    thisWeek: '이번 주 근무',
    noShiftsThisWeek:
        '이번 주에는 근무가 없어요. 사장님이 근무표를 게시하면 여기에 나타나요.',
    latestAnnouncement: '최근 공지',
    pending:
        '{{storeName}}에 직원 등록을 요청했어요. 사장님이 승인하면 출근할 수 있어요.',
    notStartedYet:
        '{{storeName}}에는 {{joinedAt, fullDay}}부터 출근할 수 있어요.',
    leaving: '{{storeName}}의 마지막 근무일은 {{leftAt, fullDay}}이에요.',
    former: '지금 근무하는 매장이 없어요. 급여명세서와 기록은 계속 볼 수 있어요.',
    joinAnother: '매장에 직원으로 등록하기',
    setUp: '매장 준비하기',
    addShiftTypes: '근무 유형 추가',
    addShiftTypesHint: '오픈, 미들, 마감처럼 만들어 보세요.',
    inviteStaff: '직원 초대',
    inviteStaffHint: '링크를 보내거나 연락처에서 고르세요.',
    flagged: '확인할 기록',
    marked: '인정되었지만 살펴볼 기록',
    roster: '오늘 근무',
    emptyRoster: '오늘은 근무가 없어요. 근무표를 게시하면 여기에 나타나요.',
    overdueBy: '{{lateMin, minutes}} 지남',
    noClockOut: '퇴근 누락',
    requests: '대기 중인 요청 ({{total}})',
    wantsToJoin: '직원 등록을 요청했어요',
    request: {
        day_off: '휴무 · {{date, day}} {{shiftName}}',
        substitute: '대타 · {{date, day}} {{shiftName}}',
    },
    withdraw: '요청 취소',
    minimum: {
        below_one:
            '{{year}}년 최저임금 {{minimum, won}}보다 적게 받는 직원이 {{count}}명 있어요.',
        below_other:
            '{{year}}년 최저임금 {{minimum, won}}보다 적게 받는 직원이 {{count}}명 있어요.',
        raise: '모두 올리기',
        title: '시급 {{minimum, won}}에 맞춰 올릴까요?',
        text: '{{year}}년 1월 1일부터 적용돼요. 그 전 근무는 이전대로 계산해요.',
        confirm: '올리기',
        done_one: '{{count}}명의 급여를 올렸어요',
        done_other: '{{count}}명의 급여를 올렸어요',
    },
}
