import type { SharedWords } from '@staff/core/i18n/locales/index'
import type { Params } from '@staff/core/i18n/translator'

export type ErrorCode = keyof SharedWords['errors']

interface Extras {
    /** The input field to show the message beside. */
    readonly field?: string
    /** Data that the app can act on. It is not filtered, so give only what the caller may read. */
    readonly details?: unknown
    /** The call goes through when it is sent again with `confirmed: true`. */
    readonly confirmable?: true
}

/** An expected failure. Throwing one rolls the write back and answers `{code, message}`. */
export class Refusal extends Error {
    constructor(
        readonly status: number,
        readonly code: ErrorCode,
        readonly params: Params = {},
        readonly extras: Extras = {},
    ) {
        super(code)
    }
}

export const notFound = (): Refusal => new Refusal(404, 'notFound')

export function refuseAtLimit(count: number, limit: number): void {
    if (count >= limit) throw new Refusal(409, 'limitReached', { limit })
}
