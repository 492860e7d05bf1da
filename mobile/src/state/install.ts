import { randomUUID } from 'expo-crypto'
import { secretStorage } from '@/services/secretStorage'
import { persistedStore } from './persisted'

/** Unlike the id, this does not outlast a reinstall on an iPhone. */
export const useInstall = persistedStore('install', { launched: false })

export const useInstallId = persistedStore<{ readonly id: string | null }>(
    'installId',
    { id: null },
    secretStorage,
)

/** Tells this phone from a colleague's. It is made at random, is no hardware id, and outlasts a sign-out. */
export function installId(): string {
    const kept = useInstallId.getState().id
    if (kept) return kept
    const id = randomUUID()
    useInstallId.setState({ id })
    return id
}
