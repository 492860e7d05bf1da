import { router } from 'expo-router'

/** A page opened from a link or a reload has nothing behind it. */
export function goBack(): void {
    if (router.canGoBack()) router.back()
    else router.replace('/')
}

/** Leaves every open screen for the home of the user's role. */
export function goHome(): void {
    if (router.canDismiss()) router.dismissAll()
    router.replace('/')
}
