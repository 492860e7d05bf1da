import { z } from 'zod'
import { User } from './account'
import { text } from './fields'
import { Done, type RouteTable } from './route'

const withProviderToken = {
    method: 'POST',
    access: 'public',
    // Twenty staff can share one address on the store's Wi-Fi.
    perMinute: 120,
    input: z.object({ token: text(2000) }),
    reply: z.object({ sessionToken: z.string(), user: User }),
} as const

export const signInRoutes = {
    signInOptions: {
        method: 'GET',
        path: '/auth/options',
        access: 'public',
        summary: 'How this server signs people in',
        reply: z.object({ local: z.boolean() }),
    },
    signInWithKakao: {
        ...withProviderToken,
        path: '/auth/kakao',
        summary: 'Sign in with a Kakao access token',
    },
    signInWithNaver: {
        ...withProviderToken,
        path: '/auth/naver',
        summary: 'Sign in with a Naver access token',
    },
    signOut: {
        method: 'POST',
        path: '/auth/sign-out',
        access: 'signedIn',
        summary: 'End this sign-in',
        reply: Done,
    },
} as const satisfies RouteTable
