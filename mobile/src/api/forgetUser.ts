import { forgetSharedFiles } from '@/services/files'
import { useSignIn } from '@/state/signIn'
import { useSnackbar } from '@/state/snackbar'
import { useWorkspace } from '@/state/workspace'
import { queryClient, queryPersister } from './queryClient'

/** Returns to Welcome, and leaves nothing of the user on the device. */
export async function forgetUser(): Promise<void> {
    useSignIn.setState({ token: null })
    useWorkspace.setState(useWorkspace.getInitialState())
    useSnackbar.setState({ current: null })
    queryClient.clear()
    await queryPersister.removeClient()
    forgetSharedFiles()
}
