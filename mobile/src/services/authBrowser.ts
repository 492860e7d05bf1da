import { APP_RETURN_URL, type ReturnTo } from '@staff/core/contract/signIn'
import { openAuthSessionAsync } from 'expo-web-browser'

export const returnTo: ReturnTo = 'app'

/** Resolves with the query that the browser came back with; an empty one if it was closed. */
export async function openSignInPage(url: string): Promise<URLSearchParams> {
    const result = await openAuthSessionAsync(url, APP_RETURN_URL)
    return new URLSearchParams(
        result.type === 'success' ? new URL(result.url).search : '',
    )
}
