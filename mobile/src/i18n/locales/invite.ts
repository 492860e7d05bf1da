export const en = {
    held: 'You have an invitation. Sign in to join the store.',
    broken: 'This link holds no store code. Ask the owner to send it again.',
}

export const ko: typeof en = {
    held: '매장 초대를 받았어요. 로그인하면 바로 직원 등록을 요청할 수 있어요.',
    broken: '링크에 매장 코드가 없어요. 사장님께 다시 보내 달라고 해 주세요.',
}
