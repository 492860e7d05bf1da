export const en = {
    errors: {
        notEmployedToday:
            'You can clock only from your first workday through your last.',
        chooseStore: 'You work at more than one store. Choose which.',
        alreadyClockedIn:
            'You have been clocked in since {{since, moment}}. Clock out first.',
        clockedInElsewhere:
            'You are clocked in at another store. Clock out there first.',
        notClockedIn: 'You are not clocked in.',
        qrIsOff: 'QR clock-in is off for this store.',
        timeInFuture: 'That time is still to come.',
        outBeforeIn:
            'The clock-out would be before the clock-in, {{start, moment}}.',
        sessionsOverlap: 'This would overlap other work by the same person.',
        secondOpenSession:
            'This person has clocked in again since. Add this work’s clock-out to bring it back.',
        outsideEmployment: 'This person was not employed on {{date, fullDay}}.',
        outNeedsIn:
            'This clock-out has no clock-in. Add its clock-in, or reject it.',
        recordRejected: 'A rejected record cannot be edited.',
        attemptRejected:
            'This attempt was not recorded as work. Add the work instead.',
        nothingMissing: 'This work already has a clock-in and a clock-out.',
        reasonNeeded: 'Give a reason for rejecting an accepted record.',
        sessionTooLong:
            'That would be {{minutes, minutes}} of work in one stretch. Check the dates, or add each day by itself.',
        nothingToUndo: 'This record has no decision to take back.',
        alreadyAsked:
            'You have already asked about this. Cancel that request first.',
        changeNeedsReason:
            'Give a reason for changing the times that were asked for.',
        unknownPairingCode:
            'This code is wrong, used or expired. Get a new one in Store details.',
    },
    notices: {
        late: {
            title: '{{name}} was {{lateMin, minutes}} late',
            body: '{{shift}}, {{start, moment}}',
        },
        absent: {
            title: '{{name}} has not clocked in',
            body: '{{shift}}, {{start, moment}}',
        },
        recordFlagged: {
            title: 'A record of {{name}} needs a look',
            body: 'It is not paid until you accept it.',
            title_in: 'A clock-in of {{name}} needs a look',
            title_out: 'A clock-out of {{name}} needs a look',
        },
        recordAdded: {
            title: 'The owner added a record at {{time, moment}}',
            body: 'Reason: {{reason}}',
            title_in: 'The owner added a clock-in at {{time, moment}}',
            title_out: 'The owner added a clock-out at {{time, moment}}',
        },
        recordEdited: {
            title: 'Your record was moved from {{from, moment}} to {{time, moment}}',
            body: 'Reason: {{reason}}',
            title_in:
                'Your clock-in was moved from {{from, moment}} to {{time, moment}}',
            title_out:
                'Your clock-out was moved from {{from, moment}} to {{time, moment}}',
        },
        recordAccepted: {
            title: 'Your record of {{time, moment}} was accepted',
            body: 'You can see it in My records.',
            title_in: 'Your clock-in of {{time, moment}} was accepted',
            title_out: 'Your clock-out of {{time, moment}} was accepted',
        },
        recordRejected: {
            title: 'Your record of {{time, moment}} was rejected',
            body: 'Open it to see more, and ask the owner if this is a mistake.',
            title_in: 'Your clock-in of {{time, moment}} was rejected',
            title_out: 'Your clock-out of {{time, moment}} was rejected',
        },
        decisionUndone: {
            title: 'The decision on your record of {{time, moment}} was taken back',
            title_in:
                'The decision on your clock-in of {{time, moment}} was taken back',
            title_out:
                'The decision on your clock-out of {{time, moment}} was taken back',
            body: 'The record is as it was before.',
        },
        correctionAsked: {
            title: '{{name}} asks to correct their record of {{time, moment}}',
            body: 'Reason: {{reason}}',
        },
        correctionAccepted: {
            title: 'Your correction for {{time, moment}} was accepted',
            body: 'You can see it in My records.',
        },
        correctionChanged: {
            title: 'Your correction for {{time, moment}} was accepted with other times',
            body: 'Reason: {{reason}}',
        },
        correctionRejected: {
            title: 'Your correction for {{time, moment}} was rejected',
            body: 'Your record stays as it was. {{reason}}',
        },
        workAdded: {
            title: 'The owner recorded {{shifts}} of your shifts in {{month, month}} as worked',
            body: 'Reason: {{reason}}',
        },
    },
    words: {
        status: {
            accepted: 'Accepted',
            flagged: 'Needs review',
            rejected: 'Not recorded',
            acceptedByOwner: 'Accepted by owner',
            rejectedByOwner: 'Rejected by owner',
        },
        cause: {
            mock_location: 'The location was faked',
            no_fix: 'The phone found no location',
            low_accuracy: 'The location was too rough',
            no_clock_in: 'Clocked out with no clock-in',
            forgot_clock_out: 'Forgot to clock out, and gave the time later',
            overlong: 'Clocked out long after the work should have ended',
            outside: 'Not at store',
            qr_off: 'QR clock-in is off for this store',
            qr_expired: 'The QR code had expired',
            qr_unknown: "The QR code was replaced, or is not this store's",
            poster_unconfirmed: 'Poster scanned with no confirmed location',
            browser: 'Location from a browser, where a fake cannot be detected',
            shared_phone: 'Pressed on a colleague’s phone',
            location_withheld: 'The location was withheld',
            new_phone: 'Pressed on a new phone',
            live_far: 'Live code scanned away from the store',
        },
        unscheduled: 'Unscheduled',
        csv: {
            fileName: 'attendance',
            date: 'Work day',
            store: 'Store',
            name: 'Name',
            shift: 'Shift',
            in: 'Clock-in',
            inStatus: 'Clock-in status',
            out: 'Clock-out',
            outStatus: 'Clock-out status',
            breakMin: 'Break (min)',
            workedMin: 'Paid (min)',
            lateMin: 'Late (min)',
            notes: 'Notes',
            absent: 'Absent',
            firstRecorded: 'First recorded {{time, moment}}',
        },
        display: {
            title: 'Counter display',
            ask: 'Type the code from Store details in the owner’s app.',
            code: 'Pairing code',
            pair: 'Pair',
            scan: 'Press Scan QR on Home in the app.',
            waiting:
                'Waiting for the connection. Use the button in the app meanwhile.',
            ended: 'This display was ended. Pair it again to use it.',
        },
    },
}

export const ko: typeof en = {
    errors: {
        notEmployedToday:
            '첫 근무일부터 마지막 근무일까지만 출퇴근을 기록할 수 있어요.',
        chooseStore: '근무하는 매장이 여러 곳이에요. 매장을 골라 주세요.',
        alreadyClockedIn:
            '{{since, moment}}부터 근무 중이에요. 먼저 퇴근해 주세요.',
        clockedInElsewhere:
            '다른 매장에서 근무 중이에요. 그 매장에서 먼저 퇴근해 주세요.',
        notClockedIn: '지금은 근무 중이 아니에요.',
        qrIsOff: '이 매장은 QR 출퇴근이 꺼져 있어요.',
        timeInFuture: '아직 오지 않은 시각이에요.',
        outBeforeIn: '퇴근이 출근({{start, moment}})보다 앞서요.',
        sessionsOverlap: '같은 직원의 다른 근무와 시간이 겹쳐요.',
        secondOpenSession:
            '이 직원은 그 뒤에 다시 출근했어요. 이 근무의 퇴근 시각을 넣으면 되살릴 수 있어요.',
        outsideEmployment:
            '{{date, fullDay}}은 이 직원의 재직 기간이 아니에요.',
        outNeedsIn:
            '출근 기록이 없는 퇴근이에요. 출근 시각을 넣거나 불인정해 주세요.',
        recordRejected: '불인정된 기록은 수정할 수 없어요.',
        attemptRejected:
            '근무로 기록되지 않은 시도예요. 근무를 직접 추가해 주세요.',
        nothingMissing: '이 근무에는 출근과 퇴근이 모두 있어요.',
        reasonNeeded: '정상 기록을 불인정하는 사유를 입력해 주세요.',
        sessionTooLong:
            '쉬지 않고 {{minutes, minutes}} 일한 기록이 돼요. 날짜를 확인하거나 하루씩 따로 추가해 주세요.',
        nothingToUndo: '이 기록에는 되돌릴 결정이 없어요.',
        alreadyAsked: '이미 정정을 요청했어요. 그 요청을 먼저 취소해 주세요.',
        changeNeedsReason: '요청과 다른 시각으로 고치는 사유를 입력해 주세요.',
        unknownPairingCode:
            '틀렸거나 이미 썼거나 만료된 코드예요. 매장 정보에서 새 코드를 받아 주세요.',
    },
    notices: {
        late: {
            title: '{{name}} 님이 {{lateMin, minutes}} 지각했어요',
            body: '{{shift}}, {{start, moment}}',
        },
        absent: {
            title: '{{name}} 님이 출근하지 않았어요',
            body: '{{shift}}, {{start, moment}}',
        },
        recordFlagged: {
            title: '{{name}} 님의 기록을 확인해 주세요',
            body: '인정하기 전에는 급여에 들어가지 않아요.',
            title_in: '{{name}} 님의 출근 기록을 확인해 주세요',
            title_out: '{{name}} 님의 퇴근 기록을 확인해 주세요',
        },
        recordAdded: {
            title: '사장님이 {{time, moment}} 기록을 추가했어요',
            body: '사유: {{reason}}',
            title_in: '사장님이 {{time, moment}} 출근 기록을 추가했어요',
            title_out: '사장님이 {{time, moment}} 퇴근 기록을 추가했어요',
        },
        recordEdited: {
            title: '기록이 수정되었어요: {{from, moment}} → {{time, moment}}',
            body: '사유: {{reason}}',
            title_in:
                '출근 시각이 바뀌었어요: {{from, moment}} → {{time, moment}}',
            title_out:
                '퇴근 시각이 바뀌었어요: {{from, moment}} → {{time, moment}}',
        },
        recordAccepted: {
            title: '{{time, moment}} 기록이 인정되었어요',
            body: '내 출퇴근 기록에서 볼 수 있어요.',
            title_in: '{{time, moment}} 출근 기록이 인정되었어요',
            title_out: '{{time, moment}} 퇴근 기록이 인정되었어요',
        },
        recordRejected: {
            title: '{{time, moment}} 기록이 불인정되었어요',
            body: '자세한 내용을 확인하고, 착오라면 사장님께 문의해 주세요.',
            title_in: '{{time, moment}} 출근 기록이 불인정되었어요',
            title_out: '{{time, moment}} 퇴근 기록이 불인정되었어요',
        },
        decisionUndone: {
            title: '{{time, moment}} 기록에 대한 결정이 취소되었어요',
            title_in: '{{time, moment}} 출근 기록에 대한 결정이 취소되었어요',
            title_out: '{{time, moment}} 퇴근 기록에 대한 결정이 취소되었어요',
            body: '기록이 이전 상태로 돌아갔어요.',
        },
        correctionAsked: {
            title: '{{name}} 님이 {{time, moment}} 기록 정정을 요청했어요',
            body: '사유: {{reason}}',
        },
        correctionAccepted: {
            title: '{{time, moment}} 기록 정정이 인정되었어요',
            body: '내 출퇴근 기록에서 볼 수 있어요.',
        },
        correctionChanged: {
            title: '{{time, moment}} 기록 정정이 다른 시각으로 인정되었어요',
            body: '사유: {{reason}}',
        },
        correctionRejected: {
            title: '{{time, moment}} 기록 정정 요청이 거절되었어요',
            body: '기록은 그대로예요. {{reason}}',
        },
        workAdded: {
            title: '사장님이 {{month, month}} 근무 {{shifts}}건을 일정대로 기록했어요',
            body: '사유: {{reason}}',
        },
    },
    words: {
        status: {
            accepted: '정상',
            flagged: '확인 필요',
            rejected: '기록 안 됨',
            acceptedByOwner: '사장님 인정',
            rejectedByOwner: '사장님 불인정',
        },
        cause: {
            mock_location: '조작된 위치예요',
            no_fix: '휴대폰이 위치를 찾지 못했어요',
            low_accuracy: '위치가 부정확해요',
            no_clock_in: '출근 없이 퇴근했어요',
            forgot_clock_out: '퇴근을 잊어 나중에 시각을 입력했어요',
            overlong: '근무가 끝나고 한참 뒤에 퇴근했어요',
            outside: '매장 밖이에요',
            qr_off: '이 매장은 QR 출퇴근이 꺼져 있어요',
            qr_expired: '만료된 QR 코드예요',
            qr_unknown: '교체되었거나 이 매장의 것이 아닌 QR 코드예요',
            poster_unconfirmed: '위치 확인 없이 부착용 QR을 찍었어요',
            browser: '브라우저에서 찍어 위치 조작 여부를 알 수 없어요',
            shared_phone: '동료의 휴대폰으로 찍었어요',
            location_withheld: '위치를 제공하지 않았어요',
            new_phone: '처음 쓰는 휴대폰으로 찍었어요',
            live_far: '매장 밖에서 실시간 QR을 찍었어요',
        },
        unscheduled: '일정 외 근무',
        csv: {
            fileName: '출퇴근기록',
            date: '근무일',
            store: '매장',
            name: '이름',
            shift: '근무',
            in: '출근',
            inStatus: '출근 상태',
            out: '퇴근',
            outStatus: '퇴근 상태',
            breakMin: '휴게(분)',
            workedMin: '유급 근무(분)',
            lateMin: '지각(분)',
            notes: '비고',
            absent: '결근',
            firstRecorded: '최초 기록 {{time, moment}}',
        },
        display: {
            title: '카운터 화면',
            ask: '사장님 앱의 매장 정보에 나온 연결 코드를 입력해 주세요.',
            code: '연결 코드',
            pair: '연결',
            scan: '앱 홈에서 QR 스캔을 눌러 주세요.',
            waiting:
                '연결을 기다리고 있어요. 그동안은 앱의 버튼을 이용해 주세요.',
            ended: '연결이 해제된 화면이에요. 다시 쓰려면 새로 연결해 주세요.',
        },
    },
}
