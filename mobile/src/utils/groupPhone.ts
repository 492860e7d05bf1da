/** Puts the hyphens back into a Korean number. Any other is shown as it is stored. */
export const groupPhone = (digits: string): string =>
    digits.replace(/^(02|0\d\d)(\d{3,4})(\d{4})$/, '$1-$2-$3')
