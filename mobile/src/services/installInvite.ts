import { InviteCode } from '@staff/core/contract/fields'
import { getInstallReferrerAsync } from 'expo-application'
import { getStringAsync } from 'expo-clipboard'
import { Platform } from 'react-native'
import { codeInLink } from './inviteLink'

/** The landing page passes the code through Google Play as the referrer, and on iOS copies the link. */
export async function readInstallInvite(): Promise<string | null> {
    if (Platform.OS === 'ios') return codeInLink(await getStringAsync())
    const referrer = new URLSearchParams(await getInstallReferrerAsync())
    return InviteCode.safeParse(referrer.get('storeCode')).data ?? null
}
