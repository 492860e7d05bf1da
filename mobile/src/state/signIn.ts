import { secretStorage } from '@/services/secretStorage'
import { persistedStore } from './persisted'

export const useSignIn = persistedStore<{ readonly token: string | null }>(
    'signIn',
    { token: null },
    secretStorage,
)
