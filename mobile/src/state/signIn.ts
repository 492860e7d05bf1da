import { queryClient, queryPersister } from '@/api/queryClient'
import { forgetSharedFiles } from '@/services/files'
import { secretStorage } from '@/services/secretStorage'
import { persistedStore } from './persisted'
import { useWorkspace } from './workspace'

export const useSignIn = persistedStore<{ readonly token: string | null }>(
    'signIn',
    { token: null },
    secretStorage,
)

/** Returns to Welcome, and leaves nothing of the user on the device. */
export async function forgetUser(): Promise<void> {
    useSignIn.setState({ token: null })
    useWorkspace.setState(useWorkspace.getInitialState())
    queryClient.clear()
    await queryPersister.removeClient()
    forgetSharedFiles()
}
