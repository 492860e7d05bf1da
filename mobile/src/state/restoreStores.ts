import { useBrowserFlow } from './browserFlow'
import { useDelivery } from './delivery'
import { useHeldInvite } from './heldInvite'
import { useInstall, useInstallId } from './install'
import { usePreferences } from './preferences'
import { useSignIn } from './signIn'
import { useWorkspace } from './workspace'

export async function restoreStores(): Promise<void> {
    for (const store of [
        usePreferences,
        useSignIn,
        useWorkspace,
        useBrowserFlow,
        useHeldInvite,
        useInstall,
        useInstallId,
        useDelivery,
    ])
        await store.persist.rehydrate()
}
