import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card, Text } from 'react-native-paper'
import { useTask } from '@/api/useTask'
import { useWrite } from '@/api/useWrite'
import { Button } from '@/components/Button'
import { Callout } from '@/components/Callout'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { layout } from '@/components/layout'
import { Screen } from '@/components/Screen'
import { WriteButton } from '@/components/WriteButton'
import { useStoreAtOpening } from '@/context/me'
import { textContact } from '@/services/contacts'
import { inviteLink } from '@/services/inviteLink'
import { shareText } from '@/services/shareText'
import { report } from '@/state/snackbar'

export function InviteScreen(): ReactNode {
    const { t } = useTranslation()
    const { id: storeId, name, inviteCode: code } = useStoreAtOpening()
    const renew = useWrite('renewInviteCode')
    const task = useTask()
    const [renewing, setRenewing] = useState(false)
    const [obstacle, setObstacle] = useState<string | null>(null)
    const link = inviteLink(code)
    const message = t('staff.invitation', { store: name, link, code })

    async function shareLink(): Promise<void> {
        if ((await shareText(message)) === 'copied') report(t('staff.copied'))
    }

    async function inviteContact(): Promise<void> {
        const outcome = (await textContact?.(message)) ?? 'cancelled'
        setObstacle(
            outcome === 'composed' || outcome === 'cancelled'
                ? null
                : t(`staff.contacts.${outcome}`),
        )
    }

    return (
        <Screen
            title={t('staff.invite')}
            footer={
                <>
                    {obstacle !== null && (
                        <Callout tone="warning" text={obstacle} />
                    )}
                    {textContact && (
                        <Button
                            mode="outlined"
                            icon="contacts-outline"
                            disabled={task.pending}
                            onPress={() => {
                                task.start(inviteContact)
                            }}
                        >
                            {t('staff.fromContacts')}
                        </Button>
                    )}
                    <Button
                        mode="contained"
                        icon="share-variant-outline"
                        onPress={() => {
                            task.start(shareLink)
                        }}
                    >
                        {t('staff.shareLink')}
                    </Button>
                </>
            }
        >
            <View style={layout.padded}>
                <Card>
                    <Card.Content style={layout.column}>
                        <Text variant="titleSmall" style={layout.centered}>
                            {t('staff.codeOf', { store: name })}
                        </Text>
                        <Text
                            selectable
                            variant="headlineLarge"
                            style={[layout.centered, layout.figure]}
                        >
                            {code}
                        </Text>
                        <Text
                            selectable
                            variant="bodySmall"
                            style={layout.centered}
                        >
                            {link}
                        </Text>
                    </Card.Content>
                </Card>
                <Text variant="bodyMedium">{t('staff.howJoiningWorks')}</Text>
                <WriteButton
                    icon="refresh"
                    onPress={() => {
                        setRenewing(true)
                    }}
                >
                    {t('staff.renewCode')}
                </WriteButton>
            </View>
            {renewing && (
                <ConfirmDialog
                    title={t('staff.renewTitle')}
                    text={t('staff.renewText')}
                    confirmLabel={t('staff.renew')}
                    onConfirm={() => renew({ storeId })}
                    onClose={() => {
                        setRenewing(false)
                    }}
                />
            )}
        </Screen>
    )
}
