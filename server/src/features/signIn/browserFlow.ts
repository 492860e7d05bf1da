// Start, the provider's page, our callback, a ticket back to the app. The ticket travels in
// a URL, so it is worthless without the secret that only the app which started the flow holds.
import { Provider } from '@staff/core/contract/account'
import { text } from '@staff/core/contract/fields'
import {
    APP_RETURN_URL,
    SIGN_IN_CALLS_A_MINUTE,
    type signInRoutes,
} from '@staff/core/contract/signIn'
import { MINUTE } from '@staff/core/time/seoul'
import type { FastifyInstance } from 'fastify'
import { z } from 'zod'
import type { Handler } from '../../http/context'
import { sendErrorPage } from '../../http/htmlPage'
import { perMinute } from '../../http/rateLimit'
import { Refusal } from '../../http/refusal'
import type { Services } from '../../http/services'
import { digest, newSecret } from '../../http/signIns'
import type { Settings } from '../../settings'
import { apiOf, withProvider } from './providers'

/** Long enough to recover a forgotten password on the way. */
export const FLOW_LIFETIME = 15 * MINUTE

const RETURN_URLS = { app: APP_RETURN_URL, web: '/app/welcome' }

const callbackUrl = ({ publicUrl = '' }: Settings, provider: Provider) =>
    `${publicUrl}/auth/${provider}/callback`

export const startBrowserSignIn: Handler<
    typeof signInRoutes.startBrowserSignIn
> = async ({ provider, returnTo }, { database, clock, settings }) => {
    const { authorizeUrl, clientId } = apiOf(settings, provider)
    const state = newSecret()
    const secret = newSecret()
    await database.write((db) =>
        db
            .insertInto('browserFlows')
            .values({
                state,
                provider,
                returnTo,
                secretHash: digest(secret),
                createdAt: clock(),
            })
            .execute(),
    )
    const query = new URLSearchParams({
        response_type: 'code',
        client_id: clientId,
        redirect_uri: callbackUrl(settings, provider),
        state,
    })
    return { url: `${authorizeUrl}?${query.toString()}`, secret }
}

const Callback = z.object({
    state: text(100),
    code: text(2000).optional(),
    error: z.string().optional(),
})

/** Where to send the browser next; nowhere when the state is not that of a waiting flow. */
async function acceptCallback(
    { database, clock }: Services,
    provider: Provider,
    { state, code, error }: z.infer<typeof Callback>,
): Promise<string | undefined> {
    const ticket = newSecret()
    const flow = await database.write((db) =>
        db
            .updateTable('browserFlows')
            .set({ ticketHash: digest(ticket), code })
            .where('state', '=', state)
            .where('provider', '=', provider)
            .where('ticketHash', 'is', null)
            .where('createdAt', '>', clock() - FLOW_LIFETIME)
            .returning('returnTo')
            .executeTakeFirst(),
    )
    if (!flow) return undefined
    const url = RETURN_URLS[flow.returnTo]
    if (code) return `${url}?ticket=${ticket}`
    // Both providers say access_denied when the user cancels.
    return error === 'access_denied' ? url : `${url}?failed=1`
}

export function registerCallbacks(
    pages: FastifyInstance,
    services: Services,
): void {
    for (const provider of Provider.options) {
        pages.get(
            `/auth/${provider}/callback`,
            {
                ...perMinute(SIGN_IN_CALLS_A_MINUTE, services.settings),
                exposeHeadRoute: false,
            },
            async (request, reply) => {
                const query = Callback.safeParse(request.query).data
                const next =
                    query && (await acceptCallback(services, provider, query))
                return next
                    ? reply.header('cache-control', 'no-store').redirect(next)
                    : sendErrorPage(reply.status(400), 'signInExpired')
            },
        )
    }
}

export const redeemTicket: Handler<typeof signInRoutes.redeemTicket> = async (
    { ticket, secret },
    context,
) => {
    const { database, clock, settings } = context
    const flow = await database.write((db) =>
        db
            .deleteFrom('browserFlows')
            .where('secretHash', '=', digest(secret))
            .where('ticketHash', '=', digest(ticket))
            .where('createdAt', '>', clock() - FLOW_LIFETIME)
            .returningAll()
            .executeTakeFirst(),
    )
    if (!flow?.code) throw new Refusal(401, 'signInExpired')
    const { provider, code, state } = flow
    const redirectUri = callbackUrl(settings, provider)
    const tokens = await withProvider(context, provider, (api) =>
        api.exchange({ code, state, redirectUri }),
    )
    if (provider === 'naver') {
        const fresh = { refreshToken: tokens.refresh_token, createdAt: clock() }
        await database.write((db) =>
            db
                .insertInto('exchangedTokens')
                .values({ tokenHash: digest(tokens.access_token), ...fresh })
                // Naver hands out the same token again while it is valid.
                .onConflict((same) =>
                    same.column('tokenHash').doUpdateSet(fresh),
                )
                .execute(),
        )
    }
    return { provider, token: tokens.access_token }
}
