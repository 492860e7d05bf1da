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
            'This shift already has a clock-in, so a request cannot change it.',
        alreadyRequested:
            'A request for this shift is already waiting. Cancel it first.',
        requestClosed: 'This request has already been decided or cancelled.',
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
        shiftClockedIn: '이미 출근 기록이 있는 근무는 요청으로 바꿀 수 없어요.',
        alreadyRequested:
            '이 근무에는 대기 중인 요청이 있어요. 먼저 취소해 주세요.',
        requestClosed: '이미 처리되었거나 취소된 요청이에요.',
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
    },
}
