export const textContact = null
