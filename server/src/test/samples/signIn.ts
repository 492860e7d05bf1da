import type { accountRoutes } from '@staff/core/contract/account'
import type { changeRoutes } from '@staff/core/contract/changes'
import type { inboxRoutes } from '@staff/core/contract/inbox'
import type { signInRoutes } from '@staff/core/contract/signIn'
import { newId } from '../../db/values'
import type { Samples } from './sample'

export const signInSamples: Samples<
    typeof signInRoutes &
        typeof accountRoutes &
        typeof inboxRoutes &
        typeof changeRoutes
> = {
    signInOptions: () => ({ input: {} }),
    // These two need a provider, so local mode answers them with 401.
    startBrowserSignIn: () => ({
        input: { provider: 'kakao', returnTo: 'app' },
    }),
    redeemTicket: () => ({ input: { ticket: 'sample', secret: 'sample' } }),
    signInWithKakao: () => ({ input: { token: 'Newcomer' } }),
    signInWithNaver: () => ({ input: { token: 'Newcomer' } }),
    signOut: () => ({ input: {} }),
    me: () => ({ input: {} }),
    updateMe: () => ({
        input: {
            displayName: 'Renamed',
            phone: '010-0000-0000',
            pushToken: 'sample',
        },
    }),
    deleteAccount: () => ({ input: {} }),
    unreadNotices: () => ({ input: {} }),
    inbox: () => ({ input: { before: newId() } }),
    markInboxRead: () => ({ input: { upTo: newId() } }),
    markNoticeRead: () => ({ input: { notice: newId() } }),
    changes: () => ({ input: {} }),
}
