import { persistedStore } from './persisted'

/** The store code of an opened invitation, held across sign-in and restarts until it is used. */
export const useHeldInvite = persistedStore<{ readonly code: string | null }>(
    'invite',
    { code: null },
)
