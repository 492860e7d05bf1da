export const en = {
    states: { pending: 'Asking to join', active: 'On the staff', left: 'Left' },
    empty: 'Nobody has joined yet. Invite your staff, and their requests appear here.',
    waiting: 'Waiting for approval',
    since: 'Hired {{joinedAt, fullDay}}',
    leavesOn: 'Last day {{leftAt, fullDay}}',
    leftOn: 'Left {{leftAt, fullDay}}',
    healthCertExpired: 'Health certificate expired',

    invite: 'Invite staff',
    codeOf: 'Store code of {{store}}',
    howJoiningWorks:
        'Staff open the link, or type the code in the app, and ask to join. They see nothing of the store’s records until you set their wage and take them on.',
    invitation:
        'Join {{store}} on Part Time Staff.\n{{link}}\nStore code: {{code}}',
    shareLink: 'Share the link',
    copied: 'Invitation copied. Paste it into a chat.',
    fromContacts: 'Text someone in Contacts',
    contacts: {
        refused:
            'Contacts are not allowed. Allow them in the phone’s settings, or share the link instead.',
        noNumber:
            'That contact has no phone number. Pick another, or share the link instead.',
        noSms: 'This device cannot send texts. Share the link instead.',
    },
    renewCode: 'Get a new code',
    renewTitle: 'Get a new store code?',
    renewText:
        'The present code and the links that you have sent stop working. Those who have joined, or asked to, stay.',
    renew: 'Replace code',

    joinRequest: 'Request to join',
    askedToJoin: '{{name}} asked to join {{storeName}}.',
    legalName: 'Legal name',
    legalNameHint: 'Printed on pay stubs, so not a nickname.',
    joinedAt: 'Hire date',
    joinedAtHint:
        'Their real first workday, even if it was long ago. Records begin on it.',
    fixedWeekdays: 'Fixed workdays',
    activate: 'Take on',
    activated: '{{name}} is on the staff',
    decline: 'Decline',
    declineTitle: 'Decline {{name}}?',
    declineText:
        'They are told, and can ask again while the store code stays the same.',

    employment: 'Employment',
    editEmployment: 'Edit employment',
    state: 'Status',
    staffNumber: 'Staff number',
    leftAt: 'Last day',
    none: 'None',
    documents: 'Documents',
    end: 'End employment',
    endText:
        '{{name}} can clock in through this day. Their shifts after it are deleted; their records and pay stubs stay.',
    setLastDay: 'Set last day',
    changeLastDay: 'Change last day',
    resume: 'Take back last day',
    resumeText:
        'The employment goes on with no break. Shifts that were deleted do not come back.',
    keepOn: 'Keep on staff',
    rejoinHint:
        'To work here again, they join with the store code. They keep their staff number.',
    workedHere: 'They worked here until {{workedUntil, fullDay}}.',
    duties: 'Duties',
    dutiesHint: 'Optional. It goes in the wage ledger.',
    earlier: 'Worked here before',
    paidLeave: 'Paid leave used',
    paidLeaveDays: 'Days this year: {{thisYear}}; in all: {{total}}',
    accountDeleted: 'Account deleted',
    accountDeletedText:
        'They deleted their account, so they cannot clock in or be notified. Set their last day, and give them their stubs as PDFs.',
    remove: 'They never started',
    removeTitle: 'Remove {{name}}?',
    removeText:
        'They leave the staff list, with their shifts and documents, and are told.',
}

export const ko: typeof en = {
    states: { pending: '직원 등록 요청', active: '재직 중', left: '퇴사' },
    empty: '아직 직원이 없어요. 직원을 초대하면 등록 요청이 여기에 나타나요.',
    waiting: '승인을 기다리고 있어요',
    since: '{{joinedAt, fullDay}} 입사',
    leavesOn: '{{leftAt, fullDay}}까지 근무',
    leftOn: '{{leftAt, fullDay}} 퇴사',
    healthCertExpired: '보건증 만료',

    invite: '직원 초대',
    codeOf: '{{store}} 매장 코드',
    howJoiningWorks:
        '직원이 링크를 열거나 앱에 코드를 입력해 직원 등록을 요청해요. 사장님이 급여를 정하고 승인하기 전에는 매장 기록을 볼 수 없어요.',
    invitation:
        '{{store}}에서 알바 관리 앱으로 초대했어요.\n{{link}}\n매장 코드: {{code}}',
    shareLink: '링크 공유',
    copied: '초대 문구를 복사했어요. 채팅방에 붙여 넣어 주세요.',
    fromContacts: '연락처에서 골라 문자 보내기',
    contacts: {
        refused:
            '연락처 권한이 없어요. 휴대폰 설정에서 허용하거나 링크를 공유해 주세요.',
        noNumber:
            '전화번호가 없는 연락처예요. 다른 사람을 고르거나 링크를 공유해 주세요.',
        noSms: '이 기기에서는 문자를 보낼 수 없어요. 링크를 공유해 주세요.',
    },
    renewCode: '코드 새로 만들기',
    renewTitle: '매장 코드를 새로 만들까요?',
    renewText:
        '지금 코드와 이미 보낸 링크는 쓸 수 없게 돼요. 등록했거나 등록을 요청한 직원은 그대로예요.',
    renew: '새로 만들기',

    joinRequest: '직원 등록 요청',
    askedToJoin: '{{name}} 님이 {{storeName}}에 직원 등록을 요청했어요.',
    legalName: '실명',
    legalNameHint: '급여명세서에 들어가니 별명이 아닌 실명을 써 주세요.',
    joinedAt: '입사일',
    joinedAtHint:
        '오래전이어도 실제 첫 근무일을 입력해 주세요. 이날부터 기록해요.',
    fixedWeekdays: '고정 근무 요일',
    activate: '직원으로 등록',
    activated: '{{name}} 님을 직원으로 등록했어요',
    decline: '거절',
    declineTitle: '{{name}} 님의 요청을 거절할까요?',
    declineText:
        '거절했다고 알려 줘요. 매장 코드가 그대로면 다시 요청할 수 있어요.',

    employment: '근무 정보',
    editEmployment: '근무 정보 수정',
    state: '상태',
    staffNumber: '사번',
    leftAt: '마지막 근무일',
    none: '없음',
    documents: '서류',
    end: '퇴사 처리',
    endText:
        '{{name}} 님은 이날까지 출근할 수 있어요. 그 뒤의 근무 일정은 삭제되고, 근무 기록과 급여명세서는 남아요.',
    setLastDay: '퇴사일 저장',
    changeLastDay: '마지막 근무일 변경',
    resume: '퇴사 취소',
    resumeText:
        '끊김 없이 계속 재직한 것으로 돼요. 삭제된 근무 일정은 돌아오지 않아요.',
    keepOn: '계속 근무',
    rejoinHint:
        '다시 일하려면 직원이 매장 코드로 등록을 요청하면 돼요. 사번은 그대로예요.',
    workedHere: '{{workedUntil, fullDay}}까지 이 매장에서 일했던 직원이에요.',
    duties: '담당 업무',
    dutiesHint: '비워 둬도 돼요. 임금대장에 들어가요.',
    earlier: '이전 근무',
    paidLeave: '쓴 유급 휴가',
    paidLeaveDays: '올해 {{thisYear}}일, 전체 {{total}}일',
    accountDeleted: '계정 삭제됨',
    accountDeletedText:
        '계정을 삭제한 직원이라 출근할 수도 알림을 받을 수도 없어요. 퇴사 처리하고 명세서는 PDF로 전해 주세요.',
    remove: '출근 전 채용 취소',
    removeTitle: '{{name}} 님의 채용을 취소할까요?',
    removeText:
        '직원 목록에서 빠지고 근무 일정과 서류도 삭제돼요. 본인에게 알림이 가요.',
}
