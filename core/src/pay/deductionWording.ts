// Puts deductions into words, for the screen and the PDF alike.
import type { Deduction, DeductionFormula } from '../contract/payStatement'
import { formats } from '../i18n/format'
import type { Language } from '../i18n/language'
import { translatorFor } from '../i18n/translator'
import type { WordedLine } from './wording'

function workingOf(formula: DeductionFormula, language: Language): string {
    const [t, format] = [translatorFor(language), formats[language]]
    switch (formula.type) {
        case 'share': {
            const { base, times, per, limit } = formula
            const factor = per === 1 ? String(times) : `${times} ÷ ${per}`
            const product = [
                format.won(base),
                per === 100 ? `${times}%` : factor,
            ].join(' × ')
            return limit
                ? t(`pay.formula.${limit}AtLimit`, { product })
                : product
        }
        case 'table':
            return [
                t('pay.formula.table', formula),
                formula.forChildren > 0 && t('pay.formula.children', formula),
                formula.percent !== 100 && `× ${formula.percent}%`,
            ]
                .filter(Boolean)
                .join('\n')
        default:
            return t(`pay.formula.${formula.type}`)
    }
}

function wordDeduction(
    { kind, name, perMille, incomeTax, formula, amount }: Deduction,
    gross: number,
    language: Language,
): WordedLine[] {
    const [t, format] = [translatorFor(language), formats[language]]
    const ofGross = (percent: number): string =>
        `${format.won(gross)} × ${percent}%`
    if (incomeTax !== undefined)
        return [
            {
                name: t('pay.deductions.businessIncomeTax'),
                working: ofGross(3),
                amount: format.won(incomeTax),
            },
            {
                name: t('pay.deductions.localIncomeTax'),
                working: `${ofGross(3.3)} − ${format.won(incomeTax)}`,
                amount: format.won(amount - incomeTax),
            },
        ]
    const flat = perMille === undefined ? '' : ofGross(perMille / 10)
    const other = kind === 'advance' ? t('pay.deductions.advance') : flat
    return [
        {
            name: name ?? t(`pay.deductions.${kind}`),
            working: formula ? workingOf(formula, language) : other,
            amount: format.won(amount),
        },
    ]
}

export const wordDeductions = (
    items: readonly Deduction[],
    gross: number,
    language: Language,
): WordedLine[] => items.flatMap((item) => wordDeduction(item, gross, language))
