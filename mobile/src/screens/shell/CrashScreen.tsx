import { Surface } from 'react-native-paper'
import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { queryClient, queryPersister } from '@/api/queryClient'
import { EmptyState } from '@/components/EmptyState'
import { Themed } from '@/context/Themed'
import { i18n } from '@/i18n/i18n'

/** What was stored for offline use may be the cause, so the way out loads everything afresh. */
export function CrashScreen({
    retry,
}: Readonly<ErrorBoundaryProps>): ReactNode {
    async function startAgain(): Promise<void> {
        queryClient.clear()
        await queryPersister.removeClient()
        await retry()
    }
    return (
        <Themed>
            <Surface elevation={0} style={styles.page}>
                <EmptyState
                    icon="alert-circle-outline"
                    text={i18n.t('failure.crashed')}
                    action={{
                        label: i18n.t('failure.startAgain'),
                        onPress: () => void startAgain(),
                    }}
                />
            </Surface>
        </Themed>
    )
}

const styles = StyleSheet.create({
    page: { flex: 1, justifyContent: 'center' },
})
