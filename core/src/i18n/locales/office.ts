export const en = { errors: {}, notices: {} }

export const ko: typeof en = { errors: {}, notices: {} }
