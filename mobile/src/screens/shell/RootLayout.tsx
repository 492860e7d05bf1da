import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { SnackbarHost } from '@/components/SnackbarHost'
import { AppProviders } from '@/context/AppProviders'
import { useSignIn } from '@/state/signIn'
import '@/state/heldInvite'

export function RootLayout(): ReactNode {
    const signedIn = useSignIn((state) => state.token !== null)
    return (
        <AppProviders>
            <Stack screenOptions={{ headerShown: false }}>
                <Stack.Protected guard={signedIn}>
                    <Stack.Screen name="(signed-in)" />
                </Stack.Protected>
                <Stack.Protected guard={!signedIn}>
                    <Stack.Screen name="welcome" />
                </Stack.Protected>
            </Stack>
            <SnackbarHost />
        </AppProviders>
    )
}
