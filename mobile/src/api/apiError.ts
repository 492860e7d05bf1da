import type { ErrorReply } from '@staff/core/contract/route'
import { i18n } from '@/i18n/i18n'

/** `refused` is our server's own no. The others say nothing of the request itself, so it can be sent again. */
export type FailureKind = 'refused' | 'server' | 'timeout' | 'offline'

export class ApiError extends Error {
    constructor(
        readonly kind: FailureKind,
        readonly reply?: ErrorReply,
    ) {
        super(reply?.message ?? i18n.t(`failure.${kind}`))
    }
}

export const isRefusal = (error: unknown): error is ApiError =>
    error instanceof ApiError && error.kind === 'refused'

/** The call got no answer at all. */
export const isLost = (error: unknown): boolean =>
    error instanceof ApiError &&
    (error.kind === 'offline' || error.kind === 'timeout')

/** Words that can be shown as they are, whatever went wrong. */
export const messageOf = (error: unknown): string =>
    error instanceof ApiError ? error.message : i18n.t('failure.device')
