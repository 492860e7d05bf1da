export const en = {
    errors: {
        stubAlreadySent:
            'This stub has been sent and cannot change. Start a correction instead.',
        stubNotSent:
            'This stub has not been sent, so it can still be changed as it is.',
        stubSuperseded:
            'A correction has replaced this stub. Open the newer one.',
        stubNotReady: 'This stub cannot be sent yet: {{causes}}.',
        notACorrection:
            'Only a correction can be discarded. Everyone employed in a month has a stub for it.',
        netBelowZero:
            'This would take {{amount, won}} more than the pay. Net pay cannot be below zero.',
        findingChanged: 'That amount has just changed. Look at it again.',
        differenceChanged: 'The difference has just changed. Look at it again.',
        payDateTooEarly: 'The pay date cannot be before {{first, fullDay}}.',
        shiftNotMissed:
            'Only an ended shift of this stub with no paid work can be an absence.',
    },
    notices: {
        stubSent: {
            title: 'Your pay stub for {{month, month}} is here',
            body: 'The pay date is {{payDate, fullDay}}.',
        },
        stubCorrected: {
            title: 'Your pay stub for {{month, month}} was corrected',
            body: 'Open it to see the difference.',
        },
    },
    words: {
        blockers: {
            earlierStubOutOfDate: 'last month’s out-of-date stub',
            unreviewedRecord: 'a clock record to review',
            overdueSession: 'a missing clock-out',
            missedShift: 'a shift with no work',
            unansweredFinding: 'the legal check',
            holidaysUnknown: 'holidays to confirm',
            negativeNet: 'more taken off than is paid',
            figuresChanged: 'figures that changed since you saw them',
        },
        csv: {
            fileName: 'payroll',
            month: 'Month',
            store: 'Store',
            staffNumber: 'Staff number',
            name: 'Name',
            state: 'State',
            payDate: 'Pay date',
            workedMin: 'Minutes worked',
            otherPay: 'Other lines',
            gross: 'Gross',
            deductions: 'Deductions',
            net: 'Net',
            earlierNet: 'Earlier net',
            difference: 'Difference to pay',
            states: {
                draft: 'Draft',
                sent: 'Sent',
                outOfDate: 'Sent, out of date',
            },
        },
    },
}

export const ko: typeof en = {
    errors: {
        stubAlreadySent:
            '이미 보낸 명세서는 바꿀 수 없어요. 정정 명세서를 만들어 주세요.',
        stubNotSent: '아직 보내지 않은 명세서라 그대로 고칠 수 있어요.',
        stubSuperseded:
            '정정 명세서로 대체된 명세서예요. 새 명세서를 열어 주세요.',
        stubNotReady: '아직 보낼 수 없어요: {{causes}}',
        notACorrection:
            '정정 초안만 취소할 수 있어요. 그 달에 재직한 직원은 모두 명세서가 있어야 해요.',
        netBelowZero:
            '지급액보다 {{amount, won}}을 더 빼게 돼요. 실수령액은 0원보다 적을 수 없어요.',
        findingChanged: '방금 금액이 바뀌었어요. 다시 확인해 주세요.',
        differenceChanged: '방금 차액이 바뀌었어요. 다시 확인해 주세요.',
        payDateTooEarly: '지급일은 {{first, fullDay}}보다 앞설 수 없어요.',
        shiftNotMissed:
            '이 명세서의 끝난 근무 중 인정된 기록이 없는 근무만 결근으로 처리할 수 있어요.',
    },
    notices: {
        stubSent: {
            title: '{{month, month}} 급여명세서가 도착했어요',
            body: '지급일은 {{payDate, fullDay}}이에요.',
        },
        stubCorrected: {
            title: '{{month, month}} 급여명세서가 정정되었어요',
            body: '열어서 차액을 확인해 주세요.',
        },
    },
    words: {
        blockers: {
            earlierStubOutOfDate: '지난달 명세서 변동',
            unreviewedRecord: '확인할 출퇴근 기록',
            overdueSession: '빠진 퇴근 기록',
            missedShift: '기록 없는 근무',
            unansweredFinding: '법정 수당 점검',
            holidaysUnknown: '공휴일 확인',
            negativeNet: '지급액보다 큰 차감액',
            figuresChanged: '확인한 뒤 바뀐 금액',
        },
        csv: {
            fileName: '급여대장',
            month: '귀속 월',
            store: '매장',
            staffNumber: '사번',
            name: '성명',
            state: '상태',
            payDate: '지급일',
            workedMin: '근무 시간(분)',
            otherPay: '그 밖의 항목',
            gross: '지급 합계',
            deductions: '공제 합계',
            net: '실수령액',
            earlierNet: '정정 전 실수령액',
            difference: '지급할 차액',
            states: {
                draft: '초안',
                sent: '보냄',
                outOfDate: '보냄(이후 변동)',
            },
        },
    },
}
