const WEIGHTS = [1, 3, 7, 1, 3, 7, 1, 3, 5]

/** The tenth digit of a business registration number checks the other nine. */
export function hasValidCheckDigit(bizRegNo: string): boolean {
    const digit = (index: number): number => Number(bizRegNo[index])
    const sum = WEIGHTS.reduce(
        (total, weight, index) => total + weight * digit(index),
        Math.floor((digit(8) * 5) / 10),
    )
    return sum > 0 && (10 - (sum % 10)) % 10 === digit(9)
}

export const groupBizRegNo = (digits: string): string =>
    digits.replace(/^(\d{3})(\d{2})/, '$1-$2-')
