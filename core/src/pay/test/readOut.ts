function asFraction(text: string): [bigint, bigint] {
    const [, hours, minutes] =
        /^(?:(\d+)(?:h|시간) ?)?(?:(\d+)[m분])?$/.exec(text) ?? []
    if (hours ?? minutes)
        return [BigInt(Number(hours ?? 0) * 60 + Number(minutes ?? 0)), 60n]
    if (text === '0.5') return [1n, 2n]
    return [BigInt(text.replace(/\D/g, '')), text.endsWith('%') ? 100n : 1n]
}

/** Reads a printed formula as a person with an exact calculator would. It rounds toward zero, unless told to round down. */
export function readOut(formula: string, roundsDown: boolean): number {
    let [top, bottom] = [0n, 1n]
    for (const [, sign, product = ''] of `+ ${formula}`
        .replaceAll(',', '')
        .matchAll(/([+−]) ([^+−]+)/g)) {
        let [a, b] = [sign === '+' ? 1n : -1n, 1n]
        for (const [, operator, factor = ''] of `× ${product}`.matchAll(
            /([×÷]) ([^×÷]+)/g,
        )) {
            const [c, d] = asFraction(factor.trim())
            a *= operator === '×' ? c : d
            b *= operator === '×' ? d : c
        }
        top = top * b + a * bottom
        bottom *= b
    }
    return Number(top / bottom) - Number(roundsDown && top % bottom < 0n)
}
