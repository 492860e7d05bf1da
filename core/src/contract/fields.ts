// Field rules, declared once for the app's forms and the server. They take
// values as people type them: "10,320원", full-width digits, stray spaces.
import { z } from 'zod'
import type { Problem } from '../i18n/problems'

/** Options for `refine` that name the message of a failure. */
export const problem = (
    name: Problem,
    path?: string,
): { params: { problem: Problem }; path?: string[] } => ({
    params: { problem: name },
    ...(path && { path: [path] }),
})

export const Id = z.uuid()

// Wide enough for any real record; narrow enough to catch a mistyped year.
const inRange = (text: string): boolean => text >= '1990' && text < '2100'

const twoDigits = (digits = ''): string => digits.padStart(2, '0')

/** Without the invisible marks that a chat app wraps around what is copied from it. */
const plainForm = (typed: string): string =>
    typed
        .normalize('NFKC')
        .replace(/\p{Cf}/gu, '')
        .trim()

const unspaced = (typed: string): string => plainForm(typed).replace(/\s/g, '')

/** Reads `2027.3.8`, `2027.03.08(월)`, `20270308` and `2027년 3월 8일`. The year leads, so none is ambiguous. */
function readDay(typed: string): string {
    const plain = unspaced(typed).replace(
        /(\(\p{L}{1,9}\)|[월화수목금토일]요일)$/u,
        '',
    )
    const [, year, month, day] =
        /^(\d{4})[-./년](\d\d?)[-./월](\d\d?)[.일]?$/.exec(plain) ??
        /^(\d{4})(\d\d)(\d\d)$/.exec(plain) ??
        []
    return year ? `${year}-${twoDigits(month)}-${twoDigits(day)}` : typed
}

const HALF_DAY = /오전|오후|[ap]m/i

/** Reads `9`, `930`, `9:30`, `24:00`, `9시 30분`, `9시 반`, `오후 6:00` and `6 PM`. */

function readTime(typed: string): string {
    const [half = ''] = HALF_DAY.exec(typed) ?? []
    const plain = unspaced(typed)
        .replace(HALF_DAY, '')
        .replace(/시반$/, '시30분')
    const [, digits, minute] =
        /^(\d\d??)(?::?(\d\d))?$/.exec(plain) ??
        /^(\d\d?)시(?:(\d\d?)분?)?$/.exec(plain) ??
        []
    if (!digits) return typed
    const isAfternoon = /오후|p/i.test(half)
    let hour = Number(digits)
    if (half && hour === 12) hour = 0
    if (isAfternoon && hour < 12) hour += 12
    const time = `${twoDigits(String(hour))}:${twoDigits(minute)}`
    return time === '24:00' ? '00:00' : time
}

export const DayField = z
    .string()
    .overwrite(readDay)
    .pipe(z.iso.date().refine(inRange, problem('year')))
export const MonthField = z
    .string()
    .refine(
        (text) => /^\d{4}-(0[1-9]|1[0-2])$/.test(text) && inRange(text),
        problem('month'),
    )
export const TimeField = z
    .string()
    .overwrite(readTime)
    .pipe(z.iso.time({ precision: -1 }))
export const InstantField = z
    .int()
    .min(Date.UTC(1990, 0))
    .max(Date.UTC(2100, 0))
export const Weekday = z.int().min(0).max(6)

// PostgreSQL cannot store NUL, and half a surrogate pair is not text.
const isStorable = (value: string): boolean => !/[\0\p{Cs}]/u.test(value)

/** Trimmed, with Hangul composed: macOS pastes it as separate jamo. */
export const text = (max: number, min = 1): z.ZodString =>
    z
        .string()
        .trim()
        .normalize('NFC')
        .min(min)
        .max(max)
        .refine(isStorable, problem('characters'))

/** What a person, a store or a line is called: one line, with something to see in it. */
export const nameField = (max: number): z.ZodString =>
    text(max)
        .refine(
            (value) => !/[\p{Cc}\p{Zl}\p{Zp}]/u.test(value),
            problem('oneLine'),
        )
        .refine(
            (value) =>
                value === '' ||
                /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u.test(value),
            problem('invisible'),
        )

/** Drops the spaces and hyphens with which people group a code. */
const ungrouped = (value: string): string =>
    unspaced(value).replace(/\p{Pd}/gu, '')

const MYRIADS = { 억: 100_000_000, 만: 10_000, 천: 1000 }

/** Reads `1만`, `1.2만`, `1만 5천` and `250만`. */
function readMyriads(plain: string): number | undefined {
    let rest = plain.replace(/[\s,]/g, '')
    let total = 0
    for (const [word, size] of Object.entries(MYRIADS)) {
        const [count = '', after] = rest.split(word, 2)
        if (after === undefined) continue
        if (!/^(\d+(\.\d\d?)?)?$/.test(count)) return undefined
        total += Math.round(Number(count || 1) * size)
        rest = rest.slice(count.length + 1)
    }
    return total > 0 && /^\d{0,4}$/.test(rest)
        ? total + Number(rest)
        : undefined
}

/** Text that is no number is returned as it is, for the rule to refuse. */
function readNumber(typed: number | string): unknown {
    if (typeof typed === 'number') return typed
    const plain = plainForm(typed)
        .replace('−', '-')
        .replace(/[₩원]|(?:[분일명m%]$)/g, '')
        .trim()
    if (plain === '') return undefined
    // "10,32" could be a slip for two different amounts, so it is not guessed at.
    const isNumber = /^[+-]?(\d+|\d{1,3}([, ]\d{3})+)(\.\d+)?$/.test(plain)
    return isNumber
        ? Number(plain.replace(/[, ]/g, ''))
        : (readMyriads(plain) ?? typed)
}

export type TypedNumber = z.ZodType<number, number | string>

/** A number, or the text of one. */
export const typedNumber = (rule: z.ZodNumber): TypedNumber =>
    z.union([z.number(), z.string()]).transform(readNumber).pipe(rule)

/** "12.000" is twelve to some and twelve thousand to others. */
const hasNoAmbiguousDot = (typed: number | string): boolean =>
    typeof typed === 'number' || !/\d\.\d{3}(?!\d)/.test(plainForm(typed))

export const wholeNumber = (min: number, max: number): TypedNumber =>
    z
        .union([z.number(), z.string()])
        .refine(hasNoAmbiguousDot, problem('ambiguousDot'))
        .transform(readNumber)
        .pipe(z.number().min(min).max(max).int())

/** The two numbers of a point as a map app copies it: `37.5665, 126.978`. */
export function readPoint(typed: string): [lat: string, lng: string] | null {
    const [, lat, lng] =
        /^\(?(-?\d+\.\d+)[\s,]+(-?\d+\.\d+)\)?$/.exec(plainForm(typed)) ?? []
    return lat && lng ? [lat, lng] : null
}

/** One number of a point, typed alone or taken from the pair. */
export const coordinate = (index: 0 | 1, limit: number): TypedNumber =>
    z
        .union([z.number(), z.string()])
        .transform((typed) =>
            readNumber(readPoint(String(typed))?.[index] ?? typed),
        )
        .pipe(z.number().min(-limit).max(limit))

type Clearable<Out, In> = z.ZodType<Out | null, In | '' | null>

/** Lets a field be null or empty, both of which mean null. */
export const clearable = <Out, In>(
    field: z.ZodType<Out, In>,
): Clearable<Out, In> =>
    z.preprocess(
        (value: In | '' | null) =>
            typeof value === 'string' && value.trim() === '' ? null : value,
        field.nullable(),
    )

/** As `clearable`, and leaving the field out means null too. */
export const orBlank = <Out, In>(
    field: z.ZodType<Out, In>,
): z.ZodDefault<Clearable<Out, In>> => clearable(field).default(null)

export const BizRegNo = z
    .string()
    .overwrite(ungrouped)
    .refine((value) => /^\d{10}$/.test(value), problem('bizRegNo'))

export const Phone = z
    .string()
    .overwrite((value) => ungrouped(value).replace(/[().]/g, ''))
    .refine((value) => /^\+?\d{8,15}$/.test(value), problem('phone'))

/** The code itself, or an invitation that holds its link. */
export const InviteCode = z
    .string()
    .overwrite((value) => /\/join\/([a-z\d]{8})\b/i.exec(value)?.[1] ?? value)
    .overwrite((value) => ungrouped(value).toUpperCase())
    .refine((value) => /^[A-Z\d]{8}$/.test(value), problem('inviteCode'))
