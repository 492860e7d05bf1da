export const en = {
    errors: {
        unknownInviteCode: 'No store has this code. Check it with the owner.',
        alreadyMember: 'You have already joined this store, or asked to.',
        notPending: 'This member has already been taken on.',
        notActivated: 'Take this member on first.',
        employmentOverlaps:
            'This overlaps the same person’s other employment at this store.',
        alreadyRejoined:
            'This person has since joined again, or asked to, so this employment stays ended.',
        leftBeforeJoined: 'The last day cannot be before the hire date.',
        workOutsideEmployment:
            'There is work or a shift on {{date, fullDay}}, which would fall outside the employment. Choose another date, or remove it first.',
        lastEntry:
            'This is the only entry, so it can be changed but not deleted.',
        dateTaken: 'Another entry already starts on that date.',
        weekStartLocked:
            'The pay week cannot change once a pay stub has been sent.',
        hasStarted:
            'This person has work recorded or a stub sent. Set their last day instead.',
        graceBackdated:
            'This cannot be backdated. Choose today or a later date.',
    },
    notices: {
        joinRequested: {
            title: '{{name}} asked to join',
            body: 'Set their wage to take them on.',
        },
        activated: {
            title: 'You have been taken on',
            body: 'You can clock in from {{joinedAt, fullDay}}.',
        },
        declined: {
            title: 'Your request to join was declined',
            body: 'Ask the owner if this is a mistake.',
        },
        membershipEnded: {
            title: 'Your last day is {{leftAt, fullDay}}',
            body: 'Your records and pay stubs stay readable.',
        },
        membershipResumed: {
            title: 'Your last day was taken back',
            body: 'You remain on the staff.',
        },
        memberRemoved: {
            title: 'You were taken off the staff before you started',
            body: 'Ask the owner if this is a mistake.',
        },
        graceChanged: {
            title: 'How time around a shift is counted changes on {{from, fullDay}}',
            body: 'Up to {{graceBeforeMin}} min before a shift and {{graceAfterMin}} min after it are not counted. If you work in them, ask for a correction.',
        },
    },
}

export const ko: typeof en = {
    errors: {
        unknownInviteCode:
            '이 코드를 쓰는 매장이 없어요. 사장님께 확인해 주세요.',
        alreadyMember: '이미 직원으로 등록되었거나 등록을 요청한 매장이에요.',
        notPending: '이미 승인된 직원이에요.',
        notActivated: '먼저 직원을 승인해 주세요.',
        employmentOverlaps: '같은 직원의 다른 재직 기간과 겹쳐요.',
        alreadyRejoined:
            '이미 다시 입사했거나 등록을 요청한 직원이라 퇴사를 취소할 수 없어요.',
        leftBeforeJoined: '마지막 근무일은 입사일보다 앞설 수 없어요.',
        workOutsideEmployment:
            '{{date, fullDay}}의 근무 기록이나 일정이 재직 기간을 벗어나요. 다른 날짜를 고르거나 그 근무를 먼저 정리해 주세요.',
        lastEntry: '하나뿐인 항목은 고칠 수는 있지만 지울 수는 없어요.',
        dateTaken: '그 날짜에 시작하는 항목이 이미 있어요.',
        weekStartLocked:
            '급여명세서를 보낸 뒤에는 주 시작 요일을 바꿀 수 없어요.',
        hasStarted:
            '근무 기록이나 보낸 명세서가 있는 직원이에요. 퇴사 처리를 해 주세요.',
        graceBackdated:
            '지난 날짜부터 적용할 수는 없어요. 오늘이나 그 뒤의 날짜를 골라 주세요.',
    },
    notices: {
        joinRequested: {
            title: '{{name}} 님이 직원 등록을 요청했어요',
            body: '급여를 정하고 승인해 주세요.',
        },
        activated: {
            title: '직원으로 등록되었어요',
            body: '{{joinedAt, fullDay}}부터 출근할 수 있어요.',
        },
        declined: {
            title: '직원 등록 요청이 거절되었어요',
            body: '착오라면 사장님께 문의해 주세요.',
        },
        membershipEnded: {
            title: '마지막 근무일은 {{leftAt, fullDay}}이에요',
            body: '근무 기록과 급여명세서는 계속 볼 수 있어요.',
        },
        membershipResumed: {
            title: '퇴사 처리가 취소되었어요',
            body: '계속 직원으로 근무해요.',
        },
        memberRemoved: {
            title: '근무를 시작하기 전에 직원 등록이 취소되었어요',
            body: '착오라면 사장님께 문의해 주세요.',
        },
        graceChanged: {
            title: '{{from, fullDay}}부터 근무 앞뒤 시간 계산이 바뀌어요',
            body: '근무 시작 전 {{graceBeforeMin}}분, 종료 후 {{graceAfterMin}}분까지는 근무 시간에 넣지 않아요. 그 시간에 일했다면 기록 정정을 요청해 주세요.',
        },
    },
}
