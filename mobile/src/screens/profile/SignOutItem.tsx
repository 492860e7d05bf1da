import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { List, Text } from 'react-native-paper'
import { Button } from '@/components/Button'
import { call } from '@/api/client'
import { forgetUser } from '@/api/forgetUser'
import { useTask } from '@/api/useTask'
import { AppDialog } from '@/components/AppDialog'

/** The device forgets the user at once, whether or not the server can be told. */
function signOut(): Promise<void> {
    call('signOut', {}).catch(() => undefined)
    return forgetUser()
}

export function SignOutItem(): ReactNode {
    const { t } = useTranslation()
    const task = useTask()
    const [asking, setAsking] = useState(false)
    const close = (): void => {
        setAsking(false)
    }
    return (
        <>
            <List.Item
                role="button"
                title={t('profile.signOut')}
                left={(props) => <List.Icon {...props} icon="logout" />}
                onPress={() => {
                    setAsking(true)
                }}
            />
            {asking && (
                <AppDialog
                    title={t('profile.signOutTitle')}
                    onClose={close}
                    actions={
                        <>
                            <Button onPress={close}>
                                {t('common.cancel')}
                            </Button>
                            <Button
                                mode="contained"
                                onPress={() => {
                                    task.start(signOut)
                                }}
                            >
                                {t('profile.signOut')}
                            </Button>
                        </>
                    }
                >
                    <Text variant="bodyMedium">{t('profile.signOutText')}</Text>
                </AppDialog>
            )}
        </>
    )
}
