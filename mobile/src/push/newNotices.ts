import type { Notice } from '@staff/core/contract/inbox'
import { call } from '@/api/client'
import { useDelivery } from '@/state/delivery'
import { useSignIn } from '@/state/signIn'

/**
 * The unread notices not yet announced here, oldest first. Ids are compared, and no cursor
 * is kept, since a notice that commits late can sort before one that was already seen.
 */
export async function fetchNewNotices(): Promise<Notice[]> {
    const { token } = useSignIn.getState()
    if (token === null) return []
    const unread = await call('unreadNotices', {})
    if (token !== useSignIn.getState().token) return []
    const { announced } = useDelivery.getState()
    const fresh = unread.filter(({ id }) => !announced?.includes(id)).reverse()
    if (fresh.length > 0 || !announced)
        useDelivery.setState({ announced: unread.map(({ id }) => id) })
    // What was waiting before this sign-in is no news; the bell counts it.
    return announced ? fresh : []
}
