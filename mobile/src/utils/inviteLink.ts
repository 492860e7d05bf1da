import { InviteCode } from '@staff/core/contract/fields'
import { serverUrl } from '@/services/serverUrl'

/** The server's landing page for a store code. It opens the app where that is installed. */
export const inviteLink = (code: string): string => `${serverUrl}/join/${code}`

/** The store code in one of our own links; null for any other text. */
export function codeInLink(link: string): string | null {
    const prefix = inviteLink('')
    const text = link.trim()
    if (!text.startsWith(prefix)) return null
    return InviteCode.safeParse(text.slice(prefix.length)).data ?? null
}
