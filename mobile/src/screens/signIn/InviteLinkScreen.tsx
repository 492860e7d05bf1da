import { InviteCode } from '@staff/core/contract/fields'
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useHeldInvite } from '@/state/heldInvite'
import { useSignIn } from '@/state/signIn'
import { report } from '@/state/snackbar'

/** Where an invitation link lands. It holds the code, and moves on to Join or to sign-in. */
export function InviteLinkScreen(): null {
    const { t } = useTranslation()
    const code = InviteCode.safeParse(useLocalSearchParams().code).data
    const signedIn = useSignIn((state) => state.token !== null)
    useFocusEffect(() => {
        if (code) useHeldInvite.setState({ code })
        else report(t('invite.broken'))
        // A plain redirect would stack a second copy of the screens that are already open.
        router.dismissTo(signedIn ? '/join-store' : '/welcome')
    })
    return null
}
