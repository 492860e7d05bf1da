// What Kakao and Naver have in common.
import { SECOND } from '@staff/core/time/seoul'
import { parse } from 'lossless-json'
import { z } from 'zod'

// Two calls in a row still fit in the app's ten seconds.
const TIMEOUT = 4 * SECOND

const Code = z.string().max(40).optional().catch(undefined)
const Codes = z.object({
    error: Code,
    error_code: Code,
    code: Code,
    resultcode: Code,
})
type Codes = z.infer<typeof Codes>

/** It holds no token, so it can be logged. */
export class ProviderFailure extends Error {
    constructor(
        readonly kind: 'refused' | 'down',
        /** The provider's status and its own codes, by which its documents name a mistake in its console. */
        readonly answer?: Codes & { readonly status: number },
    ) {
        super(`The sign-in provider ${kind === 'down' ? 'is down' : 'refused'}`)
    }
}

export interface Grant {
    readonly code: string
    readonly state: string
    readonly redirectUri: string
}

export const Tokens = z.object({
    access_token: z.string(),
    refresh_token: z.string(),
})
export type Tokens = z.infer<typeof Tokens>

export interface Profile {
    /** The provider's id for the user. */
    readonly subject: string
    readonly name?: string | null
}

/** Each call rejects with a ProviderFailure. */
export interface ProviderApi {
    readonly clientId: string
    readonly authorizeUrl: string
    readonly exchange: (grant: Grant) => Promise<Tokens>
    readonly identify: (token: string) => Promise<Profile>
    readonly unlink: (unlinkWith: string) => Promise<unknown>
}

interface Question<Answer> {
    readonly url: string
    readonly authorization?: string
    /** Makes it a POST. */
    readonly form?: Record<string, string>
    readonly answer: z.ZodType<Answer>
    /** The bodies that mean "no". Whatever else goes wrong is an outage. */
    readonly refusal: z.ZodType
}

async function send({
    url,
    authorization,
    form,
}: Question<unknown>): Promise<{ status: number; body: unknown }> {
    const response = await fetch(url, {
        method: form ? 'POST' : 'GET',
        headers: {
            'content-type': 'application/x-www-form-urlencoded;charset=utf-8',
            ...(authorization && { authorization }),
        },
        body: form && new URLSearchParams(form).toString(),
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT),
    })
    // Numbers stay text: Kakao's ids reach 19 digits, which a double would round.
    const body = parse((await response.text()) || '{}', null, String)
    return { status: response.status, body }
}

export async function ask<Answer>(question: Question<Answer>): Promise<Answer> {
    const reply = await send(question).catch(() => undefined)
    if (!reply) throw new ProviderFailure('down')
    const answer = question.answer.safeParse(reply.body)
    if (reply.status === 200 && answer.success) return answer.data
    const isRefusal =
        reply.status < 500 && question.refusal.safeParse(reply.body).success
    throw new ProviderFailure(isRefusal ? 'refused' : 'down', {
        status: reply.status,
        ...Codes.safeParse(reply.body).data,
    })
}

/** A token that no header could carry is refused here, and not mistaken for an outage. */
export function bearer(token: string): string {
    if (!/^[!-~]+$/.test(token)) throw new ProviderFailure('refused')
    return `Bearer ${token}`
}

const TEMPORARY = ['server_error', 'temporarily_unavailable']

export const OAuthRefusal = z.object({
    error: z.string().refine((error) => !TEMPORARY.includes(error)),
})
