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
        correctionReady: 'Correction ready to send',
        waiting: 'To settle: {{causes}}',
        sent: 'Sent {{sentAt, moment}}',
        superseded: 'Replaced by a correction',
        changed: 'Out of date',
        outOfDate: 'Out of date by {{difference, won}}',
    },
    send: {
        one: 'Send stub',
        all_one: 'Send the ready stub',
        all_other: 'Send {{count}} ready stubs',
        title_one: 'Send this stub?',
        title_other: 'Send {{count}} stubs?',
        text: 'Staff are notified at once. A sent stub cannot change, but you can correct it.',
        confirm: 'Send',
        payOn: 'Pay on {{payDate, day}}',
        lowWage: 'Below the minimum wage, by {{shortfall, won}} this month',
        early: 'This month is not over. Later work will need a correction.',
        done_one: 'Stub sent',
        done_other: '{{count}} stubs sent',
        changed:
            '{{count}} sent. The figures of the others changed, so look at them again.',
    },
    settle: {
        title: 'Settle before sending',
        earlierStub:
            'Last month’s stub is out of date, so a week could be paid twice. Correct it or mark it settled first.',
        openEarlier: 'Open last month’s stub',
        marks_one:
            'One record counts as accepted, but its location was not confirmed.',
        marks_other:
            '{{count}} records count as accepted, but their locations were not confirmed.',
        showMarks: 'Show them',
        clearMarks: 'Mark as seen',
        openSession:
            'Still clocked in since {{time, moment}}. Add the clock-out, or wait for it.',
        missed: 'No paid work is recorded. What happened?',
        absent: 'Absent',
        allAbsent: 'All were absences',
        worked: 'Worked',
        swapped: 'Swapped',
        cancelled: 'Cancelled',
        absences: 'Absences',
        holidays:
            'The app has no public holidays for {{year}}, so holiday pay may be missing. Add a line for any that is owed.',
        confirmHolidays: 'I have checked',
        negativeNet:
            'More is taken off than is paid. Remove a minus line or lower the deductions.',
    },
    legal: {
        title: 'Legal check',
        intro: 'Depending on the contract, the law may owe these too. None counts until you add it.',
        clear: 'It found nothing to add.',
        addAll: 'Add all',
        add: 'Add to stub',
        takeOff: 'Take it off',
        dismiss: 'Dismiss',
        undo: 'Undo',
        added: 'On the stub',
        dismissed: 'Dismissed',
        lowWage:
            'The pay is below the minimum wage of {{minimum, won}} an hour. The shortfall this month is {{shortfall, won}}.',
        fullTime: 'A salary is compared with full-time work, 209 hours.',
        toppedUp:
            '{{shortfall, won}} is added to reach the minimum wage of {{minimum, won}} an hour.',
        addShortfall: 'Add the shortfall',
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
    },
    line: {
        add: 'Add a line',
        name: 'What it is for',
        nameHint: 'Such as a bonus, a meal allowance or an advance',
        direction: 'Pay more or less',
        more: 'Pay more',
        less: 'Pay less',
        amount: 'Amount',
        remove: 'Remove {{name}}',
        removeTitle: 'Remove this line?',
    },
    realDeductions: {
        open: 'Enter real amounts',
        title: 'Real deductions',
        hint: 'These replace the flat deduction. Leave them all blank to bring it back.',
        otherName: 'Name of the other deduction',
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
        draft: 'This correction replaces the earlier stub once you send it.',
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
    },
}

export const ko: typeof en = {
    gross: '지급액',
    deductions: '공제',
    net: '실수령액',
    estimate: {
        title: '이번 달 예상 급여',
        takeHome: '예상 실수령액',
        progress: '지금까지 {{earned, won}} · 앞으로 {{toCome, won}}',
        nothing: '이번 달에는 아직 근무나 일정이 없어요',
        awaiting: '사장님이 확인하면 {{awaitingMin, minutes}}이 더 반영돼요',
    },
    totals: {
        title: '이번 달 누계',
        wageCost: '인건비',
        netSales: '순매출',
        share: '인건비율',
    },
    empty: '이 달에 재직한 직원이 없어요. 다른 달을 고르거나 직원을 등록해 주세요.',
    goToStaff: '직원 관리로 가기',
    progress: '보냄 {{sent}} · 준비됨 {{ready}} · 확인 필요 {{waiting}}',
    allSent: '명세서를 모두 보냈어요',
    states: {
        ready: '보낼 준비 완료',
        correctionReady: '정정 명세서 준비 완료',
        waiting: '확인 필요: {{causes}}',
        sent: '{{sentAt, moment}} 보냄',
        superseded: '정정 명세서로 대체됨',
        changed: '보낸 뒤 변동',
        outOfDate: '보낸 뒤 변동, 차액 {{difference, won}}',
    },
    send: {
        one: '명세서 보내기',
        all_one: '준비된 명세서 1건 보내기',
        all_other: '준비된 명세서 {{count}}건 보내기',
        title_one: '명세서를 보낼까요?',
        title_other: '명세서 {{count}}건을 보낼까요?',
        text: '직원에게 바로 알림이 가요. 보낸 명세서는 바꿀 수 없고 정정만 할 수 있어요.',
        confirm: '보내기',
        payOn: '지급일 {{payDate, day}}',
        lowWage: '최저임금 미달, 이 달 부족액 {{shortfall, won}}',
        early: '아직 끝나지 않은 달이에요. 이후 근무는 정정으로 반영해야 해요.',
        done_one: '명세서를 보냈어요',
        done_other: '명세서 {{count}}건을 보냈어요',
        changed:
            '{{count}}건을 보냈어요. 나머지는 금액이 바뀌었으니 다시 확인해 주세요.',
    },
    settle: {
        title: '보내기 전에 확인할 일',
        earlierStub:
            '지난달 명세서를 보낸 뒤 내용이 바뀌어, 같은 주가 두 번 지급될 수 있어요. 먼저 정정하거나 따로 정산했다고 표시해 주세요.',
        openEarlier: '지난달 명세서 열기',
        marks_one: '인정되었지만 위치가 확인되지 않은 기록이 1건 있어요.',
        marks_other:
            '인정되었지만 위치가 확인되지 않은 기록이 {{count}}건 있어요.',
        showMarks: '기록 보기',
        clearMarks: '확인했어요',
        openSession:
            '{{time, moment}}부터 출근 상태예요. 퇴근 기록을 추가하거나 퇴근을 기다려 주세요.',
        missed: '인정된 근무 기록이 없어요. 어떻게 된 근무인가요?',
        absent: '결근',
        allAbsent: '모두 결근 처리',
        worked: '근무함',
        swapped: '대타',
        cancelled: '취소됨',
        absences: '결근',
        holidays:
            '{{year}}년 공휴일 정보가 없어 휴일 수당이 빠졌을 수 있어요. 줄 금액이 있다면 항목을 추가해 주세요.',
        confirmHolidays: '확인했어요',
        negativeNet:
            '지급액보다 빼는 금액이 더 커요. 차감 항목을 지우거나 공제액을 줄여 주세요.',
    },
    legal: {
        title: '법정 수당 점검',
        intro: '근로계약에 따라 더 줘야 할 수 있는 금액이에요. 추가하기 전에는 반영되지 않아요.',
        clear: '추가할 항목이 없어요.',
        addAll: '모두 추가',
        add: '명세서에 추가',
        takeOff: '차감하기',
        dismiss: '해당 없음',
        undo: '되돌리기',
        added: '명세서에 반영됨',
        dismissed: '해당 없음으로 처리함',
        lowWage:
            '최저임금(시급 {{minimum, won}})보다 적어요. 이 달 부족액은 {{shortfall, won}}이에요.',
        fullTime: '월급은 풀타임(209시간) 기준으로 비교해요.',
        toppedUp:
            '최저임금(시급 {{minimum, won}})에 맞춰 {{shortfall, won}}을 더했어요.',
        addShortfall: '부족액 추가',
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
    },
    line: {
        add: '항목 추가',
        name: '항목 이름',
        nameHint: '상여금, 식대, 가불금 등',
        direction: '더하기 또는 빼기',
        more: '더 주기',
        less: '빼기',
        amount: '금액',
        remove: '{{name}} 삭제',
        removeTitle: '이 항목을 삭제할까요?',
    },
    realDeductions: {
        open: '실제 금액 입력',
        title: '실제 공제액',
        hint: '정률 공제 대신 이 금액을 써요. 모두 비우면 정률 공제로 돌아가요.',
        otherName: '기타 공제 이름',
    },
    payDate: { change: '지급일 변경', hint: '비워 두면 매장의 급여일을 써요.' },
    correction: {
        start: '정정하기',
        open: '정정 명세서 열기',
        underWay:
            '정정 초안이 있어요. 그 초안을 보내기 전까지는 이 명세서가 유효해요.',
        draft: '이 정정 명세서를 보내면 이전 명세서를 대체해요.',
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
    },
}
