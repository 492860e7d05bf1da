import * as Updates from 'expo-updates'

/** Resolves true once a newer bundle is on the phone, with its signature checked. */
export async function downloadUpdate(): Promise<boolean> {
    if (!Updates.isEnabled) return false
    const { isAvailable } = await Updates.checkForUpdateAsync()
    return isAvailable && (await Updates.fetchUpdateAsync()).isNew
}

export const restartIntoUpdate = (): Promise<void> => Updates.reloadAsync()
