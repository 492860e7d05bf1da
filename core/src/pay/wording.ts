// Puts a statement's working into words, for the screen and the PDF alike.
import type {
    Line,
    LineRow,
    Part,
    Statement,
    StatementSession,
} from '../contract/payStatement'
import { formats } from '../i18n/format'
import type { Language } from '../i18n/language'
import { translatorFor } from '../i18n/translator'
import { DAYS_IN_PAID_WEEK } from '../staff/agreedWeek'
import { groupBizRegNo } from '../stores/bizRegNo'
import { dayOf } from '../time/seoul'
import { sumOf } from '../utils/lists'
import { stillToPay } from './paidSoFar'

export interface Detail {
    readonly label: string
    readonly value: string
    /** A week that earned nothing. */
    readonly muted?: boolean
}

export interface WordedLine {
    readonly name: string
    /** The formula, or why there is none. */
    readonly working: string
    readonly amount: string
}

/** Without its sign. It reads from left to right on a calculator, with time in hours. */
function product(part: Part, language: Language): string {
    const [t, format] = [translatorFor(language), formats[language]]
    const won = format.won(Math.abs(part.won))
    switch (part.type) {
        case 'work':
            return [
                `${format.minutes(part.minutes)} × ${won}`,
                part.perHours > 1 && `÷ ${part.perHours}`,
                part.premium && '× 0.5',
                part.percent !== undefined && `× ${part.percent}%`,
            ]
                .filter(Boolean)
                .join(' ')
        case 'paidDay':
            return [
                format.minutes(part.minutes),
                part.weeks > 1 && `÷ ${t('pay.weeks', { weeks: part.weeks })}`,
                `÷ ${DAYS_IN_PAID_WEEK} × ${won}`,
                part.perHours !== undefined && `÷ ${part.perHours}`,
                part.count > 1 && `× ${t('pay.times', { times: part.count })}`,
            ]
                .filter(Boolean)
                .join(' ')
        case 'salary':
            return part.days === part.monthDays
                ? won
                : `${won} × ${part.days} ÷ ${t('pay.days', { days: part.monthDays })}`
        case 'sum':
            return won
    }
}

/** One product to a line. */
export const formulaOf = (parts: readonly Part[], language: Language): string =>
    parts
        .map((part) => `${part.won < 0 ? '−' : '+'} ${product(part, language)}`)
        .join('\n')
        .replace(/^\+ /, '')

type Setting = Pick<Statement, 'salaried' | 'fivePlusStaff'>

function whyNothing(
    { kind, rows }: Line,
    { salaried, fivePlusStaff }: Setting,
): 'inSalary' | 'noWeek' | 'noHours' | 'underFive' {
    if (kind === 'weeklyHolidayPay')
        return salaried && rows.length === 0 ? 'inSalary' : 'noWeek'
    return kind === 'basePay' || fivePlusStaff ? 'noHours' : 'underFive'
}

export function wordLine(
    line: Line,
    setting: Setting,
    language: Language,
): WordedLine {
    const t = translatorFor(language)
    const formula =
        line.kind === 'own'
            ? t('pay.rules.own')
            : formulaOf(line.parts, language)
    return {
        name: line.name ?? t(`pay.lines.${line.kind}`),
        working: formula || t(`pay.nothing.${whyNothing(line, setting)}`),
        amount: formats[language].won(line.amount),
    }
}

const isWeeklyByLaw = ({ kind }: Line): boolean =>
    kind === 'weeklyHolidayShortfall' || kind === 'weeklyHolidayExcess'

/** The lines as they are printed: the law's weekly holiday pay stands directly under that line, with their sum. */
export function printedLines(
    { lines, format }: Statement,
    language: Language,
): (Line | WordedLine)[] {
    const byLaw = format === 1 ? undefined : lines.find(isWeeklyByLaw)
    if (!byLaw) return lines
    return lines.flatMap((line): (Line | WordedLine)[] => {
        if (line.kind !== 'weeklyHolidayPay')
            return line === byLaw ? [] : [line]
        const sum = formats[language].won(line.amount + byLaw.amount)
        // In the middle column, so that the amounts still add up to gross.
        return [
            line,
            byLaw,
            {
                name: translatorFor(language)('pay.statement.weeklySum'),
                working: sum,
                amount: '',
            },
        ]
    })
}

function sessionDetail(session: StatementSession, language: Language): Detail {
    const format = formats[language]
    const { graceMin = 0 } = session
    const grace =
        graceMin > 0 &&
        translatorFor(language)('pay.lessGrace', { minutes: graceMin })
    const rest =
        session.breakMin > 0 &&
        translatorFor(language)('pay.lessBreak', { minutes: session.breakMin })
    return {
        label: [
            `${format.day(session.day)} ${format.span(session)}`,
            rest,
            grace,
        ]
            .filter(Boolean)
            .join(' · '),
        value: format.minutes(session.workedMin),
    }
}

function rowDetail(
    kind: Line['kind'],
    { date, minutes, unpaid, missedOn = date, week = false }: LineRow,
    language: Language,
): Detail {
    const [t, format] = [translatorFor(language), formats[language]]
    if (kind === 'paidHoliday')
        return {
            label: format.day(date),
            value: t('pay.usualWeek', { minutes }),
        }
    if (!week && !kind.startsWith('weeklyHoliday'))
        return { label: format.day(date), value: format.minutes(minutes) }
    const label = format.week(date)
    const why = unpaid && t(`pay.unpaid.${unpaid}`, { missedOn })
    if (kind === 'weeklyHolidayPay')
        return {
            label,
            value: why ?? t('pay.scheduledWeek', { minutes }),
            muted: why !== undefined,
        }
    // A week that earns nothing still counts in the average, so its hours are shown too.
    return {
        label,
        value: [t('pay.agreedWeek', { minutes }), why]
            .filter(Boolean)
            .join(' · '),
        muted: why !== undefined,
    }
}

/** The days or weeks that a line opens to. */
export const detailsOf = (
    line: Line,
    { sessions }: Pick<Statement, 'sessions'>,
    language: Language,
): Detail[] =>
    line.kind === 'basePay'
        ? sessions.map((session) => sessionDetail(session, language))
        : line.rows.map((row) => rowDetail(line.kind, row, language))

export const titleOf = (
    { month, earlier }: Statement,
    language: Language,
): string =>
    translatorFor(language)(
        earlier ? 'pay.statement.correctedTitle' : 'pay.statement.title',
        { month },
    )

/** Who, where and when. */
export function particularsOf(
    { worker, store, payDate, workedMin, sessions }: Statement,
    language: Language,
): Detail[] {
    const t = translatorFor(language)
    const count = new Set(sessions.map((session) => session.day)).size
    return [
        { label: t('pay.statement.name'), value: worker.name },
        {
            label: t('pay.statement.staffNumber'),
            value: String(worker.staffNumber),
        },
        { label: t('pay.statement.store'), value: store.name },
        {
            label: t('pay.statement.bizRegNo'),
            value: groupBizRegNo(store.bizRegNo),
        },
        {
            label: t('pay.statement.payDate'),
            value: formats[language].fullDay(payDate),
        },
        {
            label: t('pay.statement.worked'),
            value: t('pay.statement.workedDays', { count, minutes: workedMin }),
        },
    ]
}

/** For a correction: the earlier net, what had been paid, and what is left to pay. */
export function differenceOf(
    { earlier, net, paidSoFar }: Statement,
    language: Language,
): Detail[] {
    if (!earlier) return []
    const [t, format] = [translatorFor(language), formats[language]]
    const toPay = stillToPay({ net, paidSoFar: paidSoFar ?? earlier.net })
    return [
        {
            label: t('pay.statement.earlierNet', {
                date: dayOf(earlier.sentAt),
            }),
            value: format.won(earlier.net),
        },
        ...(paidSoFar === undefined
            ? []
            : [
                  {
                      label: t('pay.statement.paidSoFar'),
                      value: format.won(paidSoFar),
                  },
              ]),
        {
            label: t(
                toPay < 0 ? 'pay.statement.overpaid' : 'pay.statement.toPay',
            ),
            value: format.won(Math.abs(toPay)),
        },
    ]
}

/** The small print: the store's grace with the minutes that it left out, tax-free pay, and the rounding. */
export function footnotesOf(
    { graces = [], sessions, taxFree = 0, deductionItems }: Statement,
    language: Language,
): string[] {
    const t = translatorFor(language)
    return [
        ...graces.map((grace, index) =>
            t(
                index === 0 ? 'pay.statement.grace' : 'pay.statement.graceFrom',
                grace,
            ),
        ),
        graces.length > 0 &&
            t('pay.statement.graceTotal', {
                minutes: sumOf(sessions, ({ graceMin = 0 }) => graceMin),
            }),
        taxFree > 0 && t('pay.statement.taxFree', { taxFree }),
        t('pay.statement.rounding'),
        deductionItems.some(({ formula }) => formula) && t('pay.statement.cut'),
    ].filter((note) => note !== false)
}
