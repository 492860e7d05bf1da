import { z } from 'zod'
import { Provider, User } from './account'
import { text } from './fields'
import { Done, type RouteTable } from './route'

/** The phone app's URL scheme, by which a browser hands a sign-in or an invitation to it. */
export const APP_SCHEME = 'parttimestaff'

/** Where the system's browser returns to the phone app, with `ticket`, `failed` or neither. */
export const APP_RETURN_URL = `${APP_SCHEME}://welcome`

/** Twenty staff can share one address on the store's Wi-Fi. */
export const SIGN_IN_CALLS_A_MINUTE = 120

const signInStep = {
    method: 'POST',
    access: 'public',
    perMinute: SIGN_IN_CALLS_A_MINUTE,
} as const

const withProviderToken = {
    ...signInStep,
    input: z.object({ token: text(2000) }),
    reply: z.object({ sessionToken: z.string(), user: User }),
} as const

export const ReturnTo = z.enum(['app', 'web'])
export type ReturnTo = z.infer<typeof ReturnTo>

export const signInRoutes = {
    signInOptions: {
        method: 'GET',
        path: '/auth/options',
        access: 'public',
        summary: 'How this server signs people in',
        reply: z.object({ local: z.boolean(), providers: z.array(Provider) }),
    },
    startBrowserSignIn: {
        ...signInStep,
        path: '/auth/start',
        summary:
            "The provider's page to open, and a secret to keep for the ticket",
        input: z.object({ provider: Provider, returnTo: ReturnTo }),
        reply: z.object({ url: z.string(), secret: z.string() }),
    },
    redeemTicket: {
        ...signInStep,
        path: '/auth/ticket',
        summary: "Trade the browser's one-time ticket for the provider's token",
        input: z.object({ ticket: text(100), secret: text(100) }),
        reply: z.object({ provider: Provider, token: z.string() }),
    },
    signInWithKakao: {
        ...withProviderToken,
        path: '/auth/kakao',
        summary: 'Sign in with a Kakao access token',
    },
    signInWithNaver: {
        ...withProviderToken,
        path: '/auth/naver',
        summary: 'Sign in with a Naver access token from /auth/ticket',
    },
    signOut: {
        method: 'POST',
        path: '/auth/sign-out',
        access: 'signedIn',
        summary: 'End this sign-in',
        reply: Done,
    },
} as const satisfies RouteTable
