import { InviteCode } from '@staff/core/contract/fields'
import { parse } from 'expo-linking'
import { serverUrl } from './serverUrl'

/** The server's landing page for a store code. It opens the app where that is installed. */
export const inviteLink = (code: string): string => `${serverUrl}/join/${code}`

/** The store code in one of our own links; null for any other text. */
export function codeInLink(link: string): string | null {
    const text = link.trim()
    if (!text.startsWith(inviteLink(''))) return null
    // A chat app may have added a query of its own.
    return InviteCode.safeParse(parse(text).path?.split('/')[1]).data ?? null
}
