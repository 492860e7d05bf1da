import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { List, useTheme } from 'react-native-paper'
import { call } from '@/api/client'
import { forgetUser } from '@/api/forgetUser'
import { Callout } from '@/components/Callout'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useMe } from '@/context/me'
import { report } from '@/state/snackbar'

export function DeleteAccountItem(): ReactNode {
    const { t } = useTranslation()
    const { error: color } = useTheme().colors
    const { stores, memberships } = useMe()
    const [asking, setAsking] = useState(false)

    async function deleteAccount(): Promise<void> {
        await call('deleteAccount', {})
        await forgetUser()
        report(t('account.deleted'))
    }

    return (
        <>
            <List.Item
                title={t('account.delete')}
                titleStyle={{ color }}
                accessibilityRole="button"
                accessibilityLabel={t('account.delete')}
                left={({ style }) => (
                    <List.Icon
                        icon="account-remove-outline"
                        color={color}
                        style={style}
                    />
                )}
                onPress={() => {
                    setAsking(true)
                }}
            />
            {asking && (
                <ConfirmDialog
                    title={t('account.question')}
                    text={t('account.whatGoes')}
                    confirmLabel={t('account.confirm')}
                    onConfirm={deleteAccount}
                    onClose={() => {
                        setAsking(false)
                    }}
                >
                    {memberships.length > 0 && (
                        <Callout
                            tone="warning"
                            text={t('account.asEmployee')}
                        />
                    )}
                    {stores.length > 0 && (
                        <Callout tone="warning" text={t('account.asOwner')} />
                    )}
                </ConfirmDialog>
            )}
        </>
    )
}
