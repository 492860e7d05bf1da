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

/** Reads `2027.3.8`, `2027/03/08`, `20270308` and `2027년 3월 8일`. The year leads, so none is ambiguous. */
function readDay(typed: string): string {
    const plain = typed.normalize('NFKC').replace(/\s/g, '')
    const [, year, month, day] =
        /^(\d{4})[-./년](\d\d?)[-./월](\d\d?)[.일]?$/.exec(plain) ??
        /^(\d{4})(\d\d)(\d\d)$/.exec(plain) ??
        []
    return year ? `${year}-${twoDigits(month)}-${twoDigits(day)}` : typed
}

/** Reads `9`, `930`, `9:30` and `24:00`, on the 24-hour clock. */
function readTime(typed: string): string {
    const plain = typed.normalize('NFKC').trim()
    const [, hour, minute] = /^(\d\d??)(?::?(\d\d))?$/.exec(plain) ?? []
    if (!hour) return typed
    const time = `${twoDigits(hour)}:${twoDigits(minute)}`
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

/** Drops the spaces and hyphens with which people group a code. */
const ungrouped = (value: string): string =>
    value.normalize('NFKC').replace(/[\s\p{Pd}]/gu, '')

/** Text that is no number is returned as it is, for the rule to refuse. */
function readNumber(typed: number | string): unknown {
    if (typeof typed === 'number') return typed
    const plain = typed
        .normalize('NFKC')
        .replace('−', '-')
        .replace(/[₩원]/g, '')
        .trim()
    if (plain === '') return undefined
    // "10,32" could be a slip for two different amounts, so it is not guessed at.
    const isNumber = /^[+-]?(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/.test(plain)
    return isNumber ? Number(plain.replaceAll(',', '')) : typed
}

export type TypedNumber = z.ZodType<number, number | string>

/** A number, or the text of one. */
export const typedNumber = (rule: z.ZodNumber): TypedNumber =>
    z.union([z.number(), z.string()]).transform(readNumber).pipe(rule)

export const wholeNumber = (min: number, max: number): TypedNumber =>
    typedNumber(z.number().min(min).max(max).int())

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

export const InviteCode = z
    .string()
    .overwrite((value) => ungrouped(value).toUpperCase())
    .refine((value) => /^[A-Z\d]{8}$/.test(value), problem('inviteCode'))
