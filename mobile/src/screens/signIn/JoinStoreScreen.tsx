import type { ReplyOf } from '@staff/core/contract/routes'
import { JoinInput } from '@staff/core/contract/staff'
import { useNavigation } from 'expo-router'
import { useEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { call } from '@/api/client'
import { useApiForm } from '@/api/useApiForm'
import { useWrite } from '@/api/useWrite'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { FormNotice } from '@/components/form/FormNotice'
import { SubmitButton } from '@/components/form/SubmitButton'
import { TextField } from '@/components/form/TextField'
import { layout } from '@/components/layout'
import { Screen } from '@/components/Screen'
import { useHeldInvite } from '@/state/heldInvite'
import { report } from '@/state/snackbar'
import { useWorkspace } from '@/state/workspace'
import { goHome } from '@/utils/goBack'

function releaseInvite(): void {
    useHeldInvite.setState({ code: null })
}

export function JoinStoreScreen(): ReactNode {
    const { t } = useTranslation()
    const navigation = useNavigation()
    const heldCode = useHeldInvite((invite) => invite.code)
    const join = useWrite('joinStore')
    const [found, setFound] = useState<
        (ReplyOf<'findInvitation'> & { code: string }) | null
    >(null)
    const form = useApiForm(
        JoinInput,
        { code: heldCode ?? '' },
        async ({ code }) => {
            setFound({ ...(await call('findInvitation', { code })), code })
        },
    )
    const { setValue } = form
    // Another link can be opened while this screen is up.
    useEffect(() => {
        if (heldCode) setValue('code', heldCode)
    }, [heldCode, setValue])
    // Only on leaving: closing the app or an expired sign-in must not lose the code.
    useEffect(
        () => navigation.addListener('beforeRemove', releaseInvite),
        [navigation],
    )

    async function askToJoin(code: string): Promise<void> {
        await join({ code })
        releaseInvite()
        useWorkspace.setState({ role: 'employee' })
        report(t('start.joined'))
        goHome()
    }

    return (
        <Screen title={t('start.joinTitle')}>
            <View style={layout.padded}>
                <TextField
                    control={form.control}
                    name="code"
                    label={t('start.code')}
                    hint={t('start.joinHint')}
                    autoCapitalize="characters"
                    autoCorrect={false}
                    onSubmitEditing={form.submit}
                />
                <FormNotice form={form} />
                <SubmitButton form={form} label={t('start.findStore')} />
            </View>
            {found && (
                <ConfirmDialog
                    title={found.storeName}
                    text={`${found.address}\n\n${t('start.isThisIt')}`}
                    confirmLabel={t('start.join')}
                    onConfirm={() => askToJoin(found.code)}
                    onClose={() => {
                        setFound(null)
                    }}
                />
            )}
        </Screen>
    )
}
