import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { SnackbarHost } from '@/components/SnackbarHost'
import { AppProviders } from '@/context/AppProviders'
import { useSignIn } from '@/state/signIn'
import { useSilenceAtSignOut } from '../inbox/useSilenceAtSignOut'
import { useInviteFromInstall } from '@/screens/signIn/useInviteFromInstall'
import { UpdatePrompt } from '../update/UpdatePrompt'

/** Mounts once the stored state is back. */
function RootStack(): ReactNode {
    const signedIn = useSignIn((state) => state.token !== null)
    useInviteFromInstall()
    useSilenceAtSignOut(signedIn)
    return (
        <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={signedIn}>
                <Stack.Screen name="(signed-in)" />
            </Stack.Protected>
            <Stack.Protected guard={!signedIn}>
                <Stack.Screen name="welcome" />
            </Stack.Protected>
        </Stack>
    )
}

export function RootLayout(): ReactNode {
    return (
        <AppProviders>
            <RootStack />
            <UpdatePrompt />
            <SnackbarHost />
        </AppProviders>
    )
}
