import { secretStorage } from '@/services/secretStorage'
import { persistedStore } from './persisted'

/** The secret of a sign-in under way. It is stored, since the app may be closed behind the browser. */
export const useBrowserFlow = persistedStore<{
    readonly secret: string | null
}>('browserFlow', { secret: null }, secretStorage)
