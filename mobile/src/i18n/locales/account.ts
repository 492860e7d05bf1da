export const en = {
    delete: 'Delete account',
    question: 'Delete your account?',
    whatGoes:
        'Your sign-in, phone number and notifications are removed. This cannot be undone.',
    asEmployee:
        'Your saved locations and personal documents go too. By law the store keeps your name, contract, work records and pay stubs, but you can no longer open them. Save the stubs that you need first.',
    asOwner:
        'Your stores close and their sales are deleted. Former staff keep their records and pay stubs. You must keep labour records for three years, so export attendance and payroll first.',
    confirm: 'Delete for good',
    deleted: 'Your account has been deleted.',
}

export const ko: typeof en = {
    delete: '계정 삭제',
    question: '계정을 삭제할까요?',
    whatGoes: '로그인 정보, 전화번호, 알림이 삭제돼요. 되돌릴 수 없어요.',
    asEmployee:
        '저장된 위치와 개인 서류도 삭제돼요. 이름, 근로계약서, 근무 기록, 급여명세서는 법에 따라 매장에 남지만 더는 열어 볼 수 없어요. 필요한 명세서는 먼저 저장해 주세요.',
    asOwner:
        '매장이 닫히고 매출 기록이 삭제돼요. 퇴사한 직원은 근무 기록과 급여명세서를 계속 볼 수 있어요. 근로 기록은 3년간 보관해야 하니 출퇴근과 급여 자료를 먼저 내보내 주세요.',
    confirm: '영구 삭제',
    deleted: '계정을 삭제했어요.',
}
