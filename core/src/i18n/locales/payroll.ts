export const en = { errors: {}, notices: {}, words: {} }

export const ko: typeof en = { errors: {}, notices: {}, words: {} }
