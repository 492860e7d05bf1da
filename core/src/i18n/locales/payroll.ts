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
            'That answer does not fit this shift or day any more. Look at the stub again.',
        payDateTooLate:
            'The pay date cannot be after {{last, fullDay}}. Check the year.',
        notFlatInsurance:
            'Only a stub on the flat insurance rate can be switched.',
        noSeverance:
            'Only a leaver with a year’s service can be owed severance.',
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
            monthNotBegun: 'a month that has not begun',
            correctionRequest: 'a worker’s correction request',
            emptyAgreedDay: 'an agreed day with no work',
            leftEarly: 'an early clock-out',
            agreedWeekOutgrown: 'hours far from the agreed week',
            otherStores: 'hours at another store',
            severance: 'severance',
            ratesUnknown: 'rates to confirm',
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
            duties: 'Duties',
            joinedAt: 'Hire date',
            leftAt: 'Last day',
            payType: 'Pay type',
            wage: 'Wage or salary',
            deductionType: 'Deduction type',
            workedDays: 'Days worked',
            workedHours: 'Hours worked',
            overtimeHours: 'Overtime hours',
            nightHours: 'Night hours',
            holidayHours: 'Holiday hours',
            taxable: 'Taxable pay',
            taxFree: 'Tax-free pay',
            paidSoFar: 'Paid so far',
            stillToPay: 'Still to pay',
            payTypes: {
                hourly: 'Hourly',
                monthly: 'Monthly',
            },
            deductionTypes: {
                none: 'No deduction',
                withholding3_3: 'Business income, 3.3%',
                insurance: 'Employee, flat 9.4%',
                itemised: 'Employee, itemised',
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
            '지급 총액보다 {{amount, won}}을 더 빼게 돼요. 실수령액은 0원보다 적을 수 없어요.',
        findingChanged: '방금 금액이 바뀌었어요. 다시 확인해 주세요.',
        differenceChanged: '방금 차액이 바뀌었어요. 다시 확인해 주세요.',
        payDateTooEarly: '지급일은 {{first, fullDay}}보다 앞설 수 없어요.',
        shiftNotMissed:
            '이 근무에는 더 이상 맞지 않는 답이에요. 명세서를 다시 확인해 주세요.',
        payDateTooLate:
            '지급일은 {{last, fullDay}}보다 늦을 수 없어요. 연도를 확인해 주세요.',
        notFlatInsurance: '4대 보험 정률 공제를 쓰는 명세서만 바꿀 수 있어요.',
        noSeverance: '퇴직금은 1년 이상 일하고 퇴사하는 직원에게만 해당돼요.',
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
            unreviewedRecord: '처리하지 않은 출퇴근 기록',
            overdueSession: '빠진 퇴근 기록',
            missedShift: '기록 없는 근무',
            unansweredFinding: '법정 수당 점검',
            holidaysUnknown: '올해 공휴일',
            negativeNet: '지급 총액보다 큰 차감액',
            figuresChanged: '확인한 뒤 바뀐 금액',
            monthNotBegun: '아직 시작되지 않은 달',
            correctionRequest: '직원의 기록 정정 요청',
            emptyAgreedDay: '기록 없는 계약 근무일',
            leftEarly: '일찍 퇴근한 날',
            agreedWeekOutgrown: '계약과 다른 근무 시간',
            otherStores: '다른 매장 근무 시간',
            severance: '퇴직금',
            ratesUnknown: '올해 보험료율',
        },
        csv: {
            fileName: '임금대장',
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
            duties: '담당 업무',
            joinedAt: '입사일',
            leftAt: '퇴사일',
            payType: '급여 형태',
            wage: '시급·월급',
            deductionType: '소득·공제 구분',
            workedDays: '근로일수',
            workedHours: '근로시간',
            overtimeHours: '연장근로시간',
            nightHours: '야간근로시간',
            holidayHours: '휴일근로시간',
            taxable: '과세 금액',
            taxFree: '비과세 금액',
            paidSoFar: '기지급액',
            stillToPay: '남은 지급액',
            payTypes: {
                hourly: '시급제',
                monthly: '월급제',
            },
            deductionTypes: {
                none: '공제 없음',
                withholding3_3: '사업소득 3.3%',
                insurance: '근로소득(정률 9.4%)',
                itemised: '근로소득(4대 보험·소득세)',
            },
        },
    },
}
