export const en = {
    title: 'Pay stub',
    list: 'Pay stubs',
    none: 'No stubs yet. When the owner sends one, you are notified and it appears here.',
    notHired: 'Your pay appears here once the owner has taken you on.',
    paidOn: 'Pay date {{payDate, day}}',
    corrected: 'Corrected',
    replaced: 'Replaced by a correction',
    particulars: 'Details',
    savePdf: 'Export PDF',
    pdfIn: { ko: 'PDF in Korean', en: 'PDF in English' },
}

export const ko: typeof en = {
    title: '급여명세서',
    list: '급여명세서',
    none: '아직 명세서가 없어요. 사장님이 보내면 알림과 함께 여기에 나타나요.',
    notHired: '사장님이 직원으로 등록하면 여기에서 급여를 볼 수 있어요.',
    paidOn: '지급일 {{payDate, day}}',
    corrected: '정정됨',
    replaced: '정정 명세서로 대체됨',
    particulars: '기본 정보',
    savePdf: 'PDF 내보내기',
    pdfIn: { ko: '한국어 PDF', en: '영문 PDF' },
}
