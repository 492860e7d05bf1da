import type { z } from 'zod'
import type { SharedWords } from './locales/index'
import type { Translate } from './translator'

export type Problem = keyof SharedWords['problems']

type Issue = z.core.$ZodRawIssue

function describeType(
    issue: z.core.$ZodRawIssue<z.core.$ZodIssueInvalidType>,
): Problem {
    if (issue.expected === 'int') return 'wholeNumber'
    return issue.expected === 'number' ? 'number' : 'invalid'
}

function describeFormat(format: string): Problem {
    return format === 'date' || format === 'time' ? format : 'invalid'
}

function describeLimit(
    issue: Issue & { code: 'too_small' | 'too_big' },
    t: Translate,
): string {
    const isNumber = issue.origin !== 'string' && issue.origin !== 'array'
    if (issue.code === 'too_small') {
        const limit = Number(issue.minimum)
        return t(isNumber ? 'problems.tooSmall' : 'problems.tooShort', {
            limit,
        })
    }
    const limit = Number(issue.maximum)
    if (isNumber) return t('problems.tooBig', { limit })
    return t(
        issue.origin === 'string' ? 'problems.tooLong' : 'problems.tooMany',
        { limit },
    )
}

/** Zod's error map: the same words beside a form's field and in the server's reply. */
export function describeIssue(issue: Issue, t: Translate): string {
    if (
        issue.input === undefined ||
        issue.input === null ||
        issue.input === ''
    ) {
        return t('problems.required')
    }
    switch (issue.code) {
        case 'custom':
            return t(
                `problems.${(issue.params?.problem ?? 'invalid') as Problem}`,
            )
        case 'invalid_type':
            return t(`problems.${describeType(issue)}`)
        case 'invalid_format':
            return t(`problems.${describeFormat(issue.format)}`)
        case 'invalid_value':
            return t('problems.oneOf', { choices: issue.values.join(', ') })
        case 'too_small':
        case 'too_big':
            return describeLimit(issue, t)
        default:
            return t('problems.invalid')
    }
}
