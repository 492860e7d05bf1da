import type { ReturnTo } from '@staff/core/contract/signIn'

export const returnTo: ReturnTo = 'web'

/** Leaves the page, since a pop-up would be blocked. The answer comes as a new load of Welcome. */
export function openSignInPage(url: string): Promise<URLSearchParams> {
    location.assign(url)
    return Promise.resolve(new URLSearchParams())
}
