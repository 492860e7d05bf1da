import { router } from 'expo-router'
import { useEffect } from 'react'
import { readInstallInvite } from '@/services/installInvite'
import { useHeldInvite } from '@/state/heldInvite'
import { useInstall } from '@/state/install'
import { useSignIn } from '@/state/signIn'

async function holdInstallInvite(): Promise<void> {
    if (useInstall.getState().launched) return
    useInstall.setState({ launched: true })
    // The app was opened by the link itself, so the paste prompt can be spared.
    if (useHeldInvite.getState().code) return
    const code = await readInstallInvite()
    if (!code || useHeldInvite.getState().code) return
    useHeldInvite.setState({ code })
    // An iPhone's keychain keeps a sign-in across a reinstall.
    if (useSignIn.getState().token) router.navigate('/join-store')
}

/** On the first launch only, picks up the invitation that led to the install. */
export function useInviteFromInstall(): void {
    useEffect(() => {
        // With no Play Store, or the paste refused, the code can still be typed.
        holdInstallInvite().catch(() => undefined)
    }, [])
}
