const SHIFT = '{{date, day}} {{start, time}}–{{end, time}} · {{shiftName}}'

export const en = {
    errors: {
        whichSchedule: 'You have several stores. Say which, with storeId.',
        shiftOutsideEmployment:
            '{{name}} is not employed on {{date, fullDay}}.',
        shiftsOverlap:
            '{{name}} already has {{shiftName}} on {{date, day}}, {{start, time}}–{{end, time}}, which overlaps this shift.',
        tooManyShifts: '{{name}} can have at most {{limit}} shifts in a day.',
        retimeNeedsReason: 'Give a reason. The employee will see it.',
        ownShift: 'This shift is already {{name}}’s. Choose someone else.',
        colleagueInactive:
            '{{name}} is not an active member on that day. Choose someone else.',
        substituteNeeded: 'Choose who takes the shift.',
        shiftClockedIn:
            'This shift already has a clock-in, so nobody can be let off it.',
        alreadyRequested:
            'A request for this shift is already waiting. Cancel it first.',
        requestClosed: 'This request has already been decided or cancelled.',
        shiftsOverlapElsewhere:
            '{{name}} already has {{shiftName}} at {{storeName}} on {{date, day}}, {{start, time}}–{{end, time}}, which overlaps this shift.',
        overDayOff:
            '{{name}} has an approved day off on {{date, day}}. A shift over all of it cancels the day off.',
        accountDeleted:
            '{{name}} deleted their account, and so cannot see a shift or clock in. Set their last day in Staff.',
        colleagueBusy:
            '{{name}} is not free at that time. Choose someone else.',
    },
    notices: {
        schedulePublished: {
            title: 'Your schedule is out',
            body: '{{week, week}}',
        },
        shiftGiven: { title: 'You have a new shift', body: SHIFT },
        shiftTaken: {
            title: 'A shift was taken off your schedule',
            body: SHIFT,
        },
        shiftRetimed: {
            title: 'Your shift was changed',
            body: `${SHIFT}, with a break of {{breakMin, minutes}}. Reason: {{reason}}`,
        },
        dayOffRequested: { title: '{{name}} asks for a day off', body: SHIFT },
        substituteRequested: {
            title: '{{name}} asks for a substitute',
            body: SHIFT,
        },
        dayOffApproved: { title: 'Your day off was approved', body: SHIFT },
        substituteApproved: { title: '{{name}} takes your shift', body: SHIFT },
        requestRejected: {
            title: 'Your request was rejected',
            body: `${SHIFT} stays on your schedule.`,
        },
        requestCancelled: {
            title: '{{name}} cancelled their request',
            body: `${SHIFT} stays on their schedule.`,
        },
        paidLeaveApproved: {
            title: 'Your paid leave was approved',
            body: `${SHIFT} is paid as leave.`,
        },
        dayOffUndone: {
            title: 'Your day off was cancelled',
            body: `You are scheduled again: ${SHIFT}`,
        },
    },
    words: {
        agreedShift: 'Regular',
    },
}

export const ko: typeof en = {
    errors: {
        whichSchedule: '매장이 여러 곳이에요. storeId로 매장을 지정해 주세요.',
        shiftOutsideEmployment:
            '{{date, fullDay}}은 {{name}} 님의 재직 기간이 아니에요.',
        shiftsOverlap:
            '{{name}} 님의 다른 근무와 겹쳐요: {{shiftName}}, {{date, day}} {{start, time}}–{{end, time}}',
        tooManyShifts:
            '{{name}} 님에게 하루 {{limit}}개까지만 근무를 넣을 수 있어요.',
        retimeNeedsReason: '사유를 입력해 주세요. 직원에게 전달돼요.',
        ownShift: '이미 {{name}} 님의 근무예요. 다른 사람을 골라 주세요.',
        colleagueInactive:
            '{{name}} 님은 그날 재직 중인 직원이 아니에요. 다른 사람을 골라 주세요.',
        substituteNeeded: '대신 근무할 사람을 골라 주세요.',
        shiftClockedIn:
            '이미 출근 기록이 있는 근무는 휴무나 대타로 바꿀 수 없어요.',
        alreadyRequested:
            '이 근무에는 대기 중인 요청이 있어요. 먼저 취소해 주세요.',
        requestClosed: '이미 처리되었거나 취소된 요청이에요.',
        shiftsOverlapElsewhere:
            '{{name}} 님의 {{storeName}} 근무와 겹쳐요: {{shiftName}}, {{date, day}} {{start, time}}–{{end, time}}',
        overDayOff:
            '{{name}} 님은 {{date, day}}에 승인된 휴무가 있어요. 그 시간 전체에 근무를 넣으면 휴무가 취소돼요.',
        accountDeleted:
            '{{name}} 님은 계정을 삭제해서 근무를 보거나 출근할 수 없어요. 직원 화면에서 퇴사 처리해 주세요.',
        colleagueBusy:
            '{{name}} 님은 그 시간에 근무할 수 없어요. 다른 사람을 골라 주세요.',
    },
    notices: {
        schedulePublished: {
            title: '근무표가 나왔어요',
            body: '{{week, week}}',
        },
        shiftGiven: { title: '새 근무가 생겼어요', body: SHIFT },
        shiftTaken: { title: '근무가 근무표에서 빠졌어요', body: SHIFT },
        shiftRetimed: {
            title: '근무 시간이 바뀌었어요',
            body: `${SHIFT}, 휴게 {{breakMin, minutes}}. 사유: {{reason}}`,
        },
        dayOffRequested: {
            title: '{{name}} 님이 휴무를 요청했어요',
            body: SHIFT,
        },
        substituteRequested: {
            title: '{{name}} 님이 대타를 요청했어요',
            body: SHIFT,
        },
        dayOffApproved: { title: '휴무가 승인되었어요', body: SHIFT },
        substituteApproved: {
            title: '{{name}} 님이 대신 근무해요',
            body: SHIFT,
        },
        requestRejected: {
            title: '요청이 거절되었어요',
            body: `${SHIFT} 일정은 그대로예요.`,
        },
        requestCancelled: {
            title: '{{name}} 님이 요청을 취소했어요',
            body: `${SHIFT} 근무는 그대로예요.`,
        },
        paidLeaveApproved: {
            title: '유급 휴가가 승인되었어요',
            body: `${SHIFT} 근무는 유급휴가로 처리돼요.`,
        },
        dayOffUndone: {
            title: '승인된 휴무가 취소되었어요',
            body: `다시 근무가 잡혔어요: ${SHIFT}`,
        },
    },
    words: {
        agreedShift: '고정',
    },
}
