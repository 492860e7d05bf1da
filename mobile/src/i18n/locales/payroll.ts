export const en = {
    gross: 'Gross',
    deductions: 'Deductions',
    net: 'Net',
    estimate: {
        title: 'Estimated pay this month',
        takeHome: 'Take-home',
        progress: '{{earned, won}} earned · {{toCome, won}} to come',
        nothing: 'No work or shifts yet this month',
        awaiting:
            '{{awaitingMin, minutes}} more will count once the owner has reviewed it',
        lastMonth: '{{month, month}}, until its stub arrives',
        showDeductions: 'Show the deductions',
        hideDeductions: 'Hide the deductions',
    },
    totals: {
        title: 'This month so far',
        wageCost: 'Wage cost',
        netSales: 'Net sales',
        share: 'Share of sales',
    },
    empty: 'Nobody was employed in this month. Pick another month, or take staff on.',
    goToStaff: 'Go to Staff',
    progress: '{{sent}} sent · {{ready}} ready · {{waiting}} to settle',
    allSent: 'Every stub has been sent',
    states: {
        ready: 'Ready to send',
        waiting: 'To settle: {{causes}}',
        sent: 'Sent {{sentAt, moment}}',
        superseded: 'Replaced by a correction',
        changed: 'Out of date',
        outOfDate: 'Out of date by {{difference, won}}',
        correction: 'Correction, {{toPay, won}} to pay',
        monthNotOver: 'The month is not over',
    },
    send: {
        one: 'Send stub',
        all_one: 'Send the ready stub',
        all_other: 'Send {{count}} ready stubs',
        title_one: 'Send this stub?',
        title_other: 'Send {{count}} stubs?',
        text: 'A sent stub cannot change, but you can correct it.',
        confirm: 'Send',
        payOn: 'Pay on {{payDate, day}}',
        lowWage: 'Below the minimum wage, by {{shortfall, won}} this month',
        early: 'This month is not over. Later work will need a correction.',
        done_one: 'Stub sent',
        done_other: '{{count}} stubs sent',
        changed:
            '{{count}} sent. The figures of the others changed, so look at them again.',
        notified: 'Staff are notified at once.',
        correction:
            'Correction: {{net, won}} net, less {{paidSoFar, won}} paid so far',
        accountDeleted: 'Their account is deleted, so give them the PDF.',
    },
    settle: {
        title: 'Settle before sending',
        earlierStub:
            'Last month’s stub is out of date, so a week could be paid twice. Correct it or mark it settled first.',
        openEarlier: 'Open last month’s stub',
        openSession:
            'Still clocked in since {{time, moment}}. Add the clock-out, or wait for it.',
        missed: 'No paid work is recorded for this shift. What happened?',
        holidays:
            'The app has no public holidays for {{year}}, so holiday pay may be missing. Add a line for any that is owed.',
        confirmHolidays: 'I have checked',
        negativeNet:
            'More is taken off than is paid. Remove a minus line or lower the deductions.',
        emptyAgreed: 'An agreed day has no work and no shift. What happened?',
        leftEarly:
            'They left an hour or more early. If you sent them home, 70% is owed for the rest.',
        leftAt: 'left at {{leftAt, time}}',
        forAll: 'The same answer for all {{days}}',
        answered: 'Days that you explained',
        allWorkedText:
            '{{days}} days are recorded as worked, at their planned times.',
        one: {
            absent: 'Absent',
            worked: 'Worked',
            paidLeave: 'Paid leave',
            closed: 'Store closed',
            notDue: 'Not due',
            ownChoice: 'Their own choice',
            sentHome: 'Sent home',
            reassign: 'Swapped',
            remove: 'Cancelled',
        },
        all: {
            absent: 'All were absences',
            worked: 'All worked as scheduled',
            paidLeave: 'All paid leave',
            closed: 'Closed on all',
            notDue: 'None was due',
            ownChoice: 'All their own choice',
            sentHome: 'Sent home each time',
        },
        monthNotBegun: 'This month has not begun, so its stub cannot be sent.',
        outgrown:
            'The hours worked are far from the agreed week. Has it changed?',
        outgrownWeek:
            '{{first, week}}: {{workedMin, minutes}} worked, {{comparedMin, minutes}} agreed',
        updateWeek: 'Update the agreed week',
        weekHolds: 'Only this month',
        otherStores:
            'With their hours at {{names}}, a week passes 15 or 40 hours. If the stores are one business, more may be owed.',
        otherStoresWeek:
            '{{first, week}}: {{workedMin, minutes}} here, {{comparedMin, minutes}} there',
        separate: 'Separate businesses',
        rates: 'The app has no insurance rates for {{year}}, so it uses the latest. Check them against the bill.',
        confirmRates: 'Use these rates',
    },
    legal: {
        title: 'Legal check',
        intro: 'Depending on the contract, the law may owe these too. An open one counts only once you add it.',
        clear: 'Its rules found nothing to add.',
        addAll: 'Add all',
        add: 'Add to stub',
        takeOff: 'Take it off',
        dismiss: 'Dismiss',
        added: 'On the stub',
        dismissed: 'Dismissed',
        lowWage:
            'The pay is below the minimum wage of {{minimum, won}} an hour. The shortfall this month is {{shortfall, won}}.',
        toppedUp:
            '{{shortfall, won}} is added to reach the minimum wage of {{minimum, won}} an hour.',
        addShortfall: 'Add the shortfall',
        notCovered:
            'Not checked: leave that has built up, pay in place of notice, probation wages, and the rules for minors.',
        remove: 'Take off',
        salaryHours: 'The salary is compared at {{salaryHours}} hours a month.',
        addForAll_one: 'Add what the law owes one person',
        addForAll_other: 'Add what the law owes {{count}} people',
    },
    notes: {
        title: 'Worth a look',
        longSession:
            'Work on {{date, day}} was {{minutes, minutes}} longer than its shift.',
        seeRecords: 'See the records',
        monthNotOver:
            'This month runs until {{date, day}}. Later work will need a correction.',
        weekNotOver:
            'The last week runs until {{date, day}}, so this stub can still change.',
        beforeApp:
            'The store began to use the app on {{date, shortDay}}. Add a line for any earlier work that is not recorded.',
        payByThen: 'Pay by then',
        earlierWork: 'Work before {{date, shortDay}}',
        leaverDeadline:
            'A leaver must be paid within 14 days, by {{date, day}}.',
        flatRate:
            'The flat 9.4% is only an estimate. With each insurance and income tax, take-home pay is {{itemisedNet, won}}, not {{net, won}}.',
        itemise: 'Switch to itemised',
        earlierRates:
            'Some of the figures for {{year}} are not known yet, so the latest are used.',
    },
    line: {
        add: 'Add a line',
        name: 'What it is for',
        nameHint: 'Such as a bonus, a meal allowance or an advance',
        direction: 'Kind of line',
        more: 'Pay more',
        less: 'Pay less',
        amount: 'Amount',
        remove: 'Remove {{name}}',
        removeTitle: 'Remove this line?',
        meal: 'Meal allowance',
        advance: 'Taken from net',
        hints: {
            more: 'Added to gross, and taxed.',
            meal: 'Added to gross, and free of tax up to 200,000 won a month.',
            less: 'Taken off gross, which lowers the tax too.',
            advance:
                'For an advance already paid. Gross and tax stay the same.',
        },
    },
    realDeductions: {
        open: 'Enter billed amounts',
        title: 'Billed amounts',
        hint: 'These replace the flat deduction. Leave them all blank to bring it back.',
        otherName: 'Name of the other deduction',
        itemisedHint:
            'Enter only what was billed differently. A blank one stays calculated.',
        calculated: 'Calculated: {{amount, won}}',
    },
    payDate: {
        change: 'Change pay date',
        hint: 'Leave it blank for the store’s payday.',
    },
    correction: {
        start: 'Correct',
        open: 'Open the correction',
        underWay:
            'A correction is being drafted. This stub holds until that is sent.',
        draft: 'This correction replaces the earlier stub once you send it. {{paidSoFar, won}} has been paid so far, which leaves {{toPay, won}}.',
        openEarlier: 'Open the earlier stub',
        discard: 'Discard correction',
        discardTitle: 'Discard this correction?',
        discardText: 'The stub that was sent stays in force.',
        more: 'Something changed after this stub was sent. It now comes to {{difference, won}} more.',
        less: 'Something changed after this stub was sent. It now comes to {{difference, won}} less.',
        same: 'The hours or the legal check changed after this stub was sent. Its net is the same so far.',
        settled: 'Settled elsewhere',
        settleTitle: 'Settled elsewhere?',
        settleText:
            'The stub stays as it was sent, and this difference is no longer shown. The worker is not told.',
        changePaid: 'Change what was paid',
        paidHint:
            'All that you have paid for this month. Leave it blank to go by the pay dates.',
    },
    ledger: {
        title: 'Wage ledger',
        text: 'A CSV file for Excel or your accountant. A year holds the stubs that were sent.',
        month: 'Export {{month, month}}',
        year: 'Export all of {{year}}',
    },
}

export const ko: typeof en = {
    gross: '지급 총액(세전)',
    deductions: '공제',
    net: '실수령액',
    estimate: {
        title: '이번 달 예상 급여',
        takeHome: '예상 실수령액',
        progress: '지금까지 {{earned, won}} · 앞으로 {{toCome, won}}',
        nothing: '이번 달에는 아직 근무나 일정이 없어요',
        awaiting: '사장님이 확인하면 {{awaitingMin, minutes}}이 더 반영돼요',
        lastMonth: '{{month, month}} 예상 급여 (명세서 도착 전)',
        showDeductions: '공제 내역 보기',
        hideDeductions: '공제 내역 접기',
    },
    totals: {
        title: '이번 달 현재까지',
        wageCost: '인건비',
        netSales: '순매출',
        share: '매출 대비',
    },
    empty: '이 달에 재직한 직원이 없어요. 다른 달을 고르거나 직원을 등록해 주세요.',
    goToStaff: '직원 관리로 가기',
    progress: '보냄 {{sent}} · 준비됨 {{ready}} · 처리할 일 {{waiting}}',
    allSent: '명세서를 모두 보냈어요',
    states: {
        ready: '보낼 준비 완료',
        waiting: '먼저 처리: {{causes}}',
        sent: '{{sentAt, moment}} 보냄',
        superseded: '정정 명세서로 대체됨',
        changed: '보낸 뒤 내용이 바뀜',
        outOfDate: '보낸 뒤 내용이 바뀜, 차액 {{difference, won}}',
        correction: '정정, 남은 지급액 {{toPay, won}}',
        monthNotOver: '아직 끝나지 않은 달',
    },
    send: {
        one: '명세서 보내기',
        all_one: '준비된 명세서 1건 보내기',
        all_other: '준비된 명세서 {{count}}건 보내기',
        title_one: '명세서를 보낼까요?',
        title_other: '명세서 {{count}}건을 보낼까요?',
        text: '보낸 명세서는 바꿀 수 없고 정정만 할 수 있어요.',
        confirm: '보내기',
        payOn: '지급일 {{payDate, day}}',
        lowWage: '최저임금 미달, 이 달 부족액 {{shortfall, won}}',
        early: '아직 끝나지 않은 달이에요. 이후 근무는 정정으로 반영해야 해요.',
        done_one: '명세서를 보냈어요',
        done_other: '명세서 {{count}}건을 보냈어요',
        changed:
            '{{count}}건을 보냈어요. 나머지는 금액이 바뀌었으니 다시 확인해 주세요.',
        notified: '직원에게 바로 알림이 가요.',
        correction:
            '정정: 실수령액 {{net, won}} − 이미 지급한 {{paidSoFar, won}}',
        accountDeleted: '계정을 삭제한 직원이에요. PDF로 따로 전해 주세요.',
    },
    settle: {
        title: '보내기 전에 확인할 일',
        earlierStub:
            '지난달 명세서를 보낸 뒤 내용이 바뀌어, 같은 주가 두 번 지급될 수 있어요. 먼저 정정하거나 따로 정산했다고 표시해 주세요.',
        openEarlier: '지난달 명세서 열기',
        openSession:
            '{{time, moment}}부터 출근 상태예요. 퇴근 기록을 추가하거나 퇴근을 기다려 주세요.',
        missed: '근무표에는 있는데 인정된 기록이 없어요. 어떻게 된 근무인가요?',
        holidays:
            '{{year}}년 공휴일 정보가 없어 휴일 수당이 빠졌을 수 있어요. 줄 금액이 있다면 항목을 추가해 주세요.',
        confirmHolidays: '확인했어요',
        negativeNet:
            '지급 총액보다 빼는 금액이 더 커요. 차감 항목을 지우거나 공제액을 줄여 주세요.',
        emptyAgreed:
            '계약상 근무일인데 근무표에도 기록에도 없어요. 어떻게 된 날인가요?',
        leftEarly:
            '1시간 이상 일찍 퇴근했어요. 매장 사정으로 보냈다면 남은 시간의 70%를 줘야 해요.',
        leftAt: '{{leftAt, time}} 퇴근',
        forAll: '{{days}}건 한 번에 처리',
        answered: '처리한 날',
        allWorkedText: '{{days}}건을 예정된 시간대로 근무한 것으로 기록해요.',
        one: {
            absent: '결근',
            worked: '근무함',
            paidLeave: '유급 휴가',
            closed: '매장 휴업',
            notDue: '근무일 아님',
            ownChoice: '본인 사정',
            sentHome: '매장 사정',
            reassign: '대타',
            remove: '취소됨',
        },
        all: {
            absent: '모두 결근',
            worked: '모두 예정대로 근무함',
            paidLeave: '모두 유급 휴가',
            closed: '모두 매장 휴업',
            notDue: '모두 근무일 아님',
            ownChoice: '모두 본인 사정',
            sentHome: '모두 매장 사정',
        },
        monthNotBegun: '아직 시작되지 않은 달이라 명세서를 보낼 수 없어요.',
        outgrown:
            '실제 근무 시간이 계약 근무 시간과 많이 달라요. 계약이 바뀌었나요?',
        outgrownWeek:
            '{{first, week}}: 근무 {{workedMin, minutes}}, 계약 {{comparedMin, minutes}}',
        updateWeek: '계약 시간 바꾸기',
        weekHolds: '이번 달만 그래요',
        otherStores:
            '{{names}} 근무까지 합치면 주 15시간이나 40시간을 넘어요. 같은 사업장이라면 수당을 더 줘야 할 수 있어요.',
        otherStoresWeek:
            '{{first, week}}: 이 매장 {{workedMin, minutes}}, 다른 매장 {{comparedMin, minutes}}',
        separate: '별개 사업장이에요',
        rates: '{{year}}년 보험료율 정보가 없어 가장 최근 요율로 계산했어요. 고지서와 맞는지 확인해 주세요.',
        confirmRates: '이 요율로 계산',
    },
    legal: {
        title: '법정 수당 점검',
        intro: '근로계약에 따라 더 주거나 뺄 수 있는 금액이에요. 정하지 않은 항목은 아직 반영되지 않았어요.',
        clear: '점검 항목에서는 더할 금액을 찾지 못했어요.',
        addAll: '모두 추가',
        add: '명세서에 추가',
        takeOff: '차감하기',
        dismiss: '해당 없음',
        added: '명세서에 반영됨',
        dismissed: '해당 없음으로 처리함',
        lowWage:
            '최저임금(시급 {{minimum, won}})보다 적어요. 이 달 부족액은 {{shortfall, won}}이에요.',
        toppedUp:
            '최저임금(시급 {{minimum, won}})에 맞춰 {{shortfall, won}}을 더했어요.',
        addShortfall: '부족액 추가',
        notCovered:
            '연차 발생·미사용 수당, 해고예고수당, 수습 감액, 연소자 규정은 점검하지 않아요.',
        remove: '빼기',
        salaryHours: '월급은 월 {{salaryHours}}시간 기준으로 비교해요.',
        addForAll_one: '법정 수당 한 번에 추가 ({{count}}명)',
        addForAll_other: '법정 수당 한 번에 추가 ({{count}}명)',
    },
    notes: {
        title: '참고할 점',
        longSession:
            '{{date, day}} 근무가 일정보다 {{minutes, minutes}} 길어요.',
        seeRecords: '기록 보기',
        monthNotOver:
            '이 달은 {{date, day}}에 끝나요. 보낸 뒤의 근무는 정정으로 반영해야 해요.',
        weekNotOver:
            '마지막 주가 {{date, day}}에 끝나요. 그때까지는 금액이 바뀔 수 있어요.',
        beforeApp:
            '{{date, shortDay}}부터 앱을 썼어요. 기록에 없는 그 전 근무가 있다면 항목으로 추가해 주세요.',
        payByThen: '그날을 지급일로',
        earlierWork: '{{date, shortDay}} 전 근무분',
        leaverDeadline:
            '퇴사자 급여는 14일 이내인 {{date, day}}까지 지급해야 해요.',
        flatRate:
            '9.4% 일괄 공제는 어림값이에요. 4대 보험과 소득세를 항목별로 계산하면 실수령액은 {{net, won}}이 아니라 {{itemisedNet, won}}이에요.',
        itemise: '항목별 계산으로 바꾸기',
        earlierRates:
            '{{year}}년 기준 금액 중 아직 모르는 것이 있어 가장 최근 값을 썼어요.',
    },
    line: {
        add: '항목 추가',
        name: '항목 이름',
        nameHint: '상여금, 식대, 가불금 등',
        direction: '항목 종류',
        more: '더 주기',
        less: '빼기',
        amount: '금액',
        remove: '{{name}} 삭제',
        removeTitle: '이 항목을 삭제할까요?',
        meal: '식대(비과세)',
        advance: '가불금 공제',
        hints: {
            more: '지급 총액에 더하고, 세금과 보험료도 붙어요.',
            meal: '지급 총액에 더하고, 월 20만 원까지는 비과세예요.',
            less: '지급 총액에서 빼요. 세금과 보험료도 줄어요.',
            advance:
                '미리 준 돈을 실수령액에서만 빼요. 지급 총액과 세금은 그대로예요.',
        },
    },
    realDeductions: {
        open: '고지 금액 입력',
        title: '고지서의 공제액',
        hint: '일괄 공제 대신 이 금액을 써요. 모두 비우면 일괄 공제로 돌아가요.',
        otherName: '기타 공제 이름',
        itemisedHint:
            '고지서와 다른 항목만 입력해 주세요. 비워 둔 항목은 자동으로 계산해요.',
        calculated: '자동 계산 {{amount, won}}',
    },
    payDate: { change: '지급일 변경', hint: '비워 두면 매장의 급여일을 써요.' },
    correction: {
        start: '정정하기',
        open: '정정 명세서 열기',
        underWay:
            '정정 초안이 있어요. 그 초안을 보내기 전까지는 이 명세서가 유효해요.',
        draft: '이 정정 명세서를 보내면 이전 명세서를 대체해요. 이미 지급한 금액은 {{paidSoFar, won}}, 남은 지급액은 {{toPay, won}}이에요.',
        openEarlier: '이전 명세서 열기',
        discard: '정정 취소',
        discardTitle: '정정을 취소할까요?',
        discardText: '이미 보낸 명세서가 그대로 유효해요.',
        more: '명세서를 보낸 뒤 내용이 바뀌었어요. 지금 계산하면 {{difference, won}} 더 많아요.',
        less: '명세서를 보낸 뒤 내용이 바뀌었어요. 지금 계산하면 {{difference, won}} 더 적어요.',
        same: '명세서를 보낸 뒤 근무 시간이나 법정 수당 점검 결과가 바뀌었어요. 실수령액은 아직 같아요.',
        settled: '따로 정산함',
        settleTitle: '따로 정산했나요?',
        settleText:
            '명세서는 보낸 그대로 두고 이 차액은 더 이상 표시하지 않아요. 직원에게는 알리지 않아요.',
        changePaid: '이미 지급한 금액 고치기',
        paidHint:
            '이 달 급여로 실제 보낸 돈의 합계예요. 비워 두면 지급일을 보고 계산해요.',
    },
    ledger: {
        title: '임금대장',
        text: '엑셀로 열거나 세무사에게 보낼 수 있는 CSV 파일이에요. 1년 치에는 보낸 명세서만 들어가요.',
        month: '{{month, month}} 내보내기',
        year: '{{year}}년 전체 내보내기',
    },
}
