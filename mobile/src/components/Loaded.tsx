import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { isLost, isRefusal, messageOf } from '@/api/apiError'
import { Button } from './Button'
import { Callout } from './Callout'
import { EmptyState } from './EmptyState'
import { layout } from './layout'

interface LoadedProps<Data> {
    readonly query: UseQueryResult<Data>
    readonly children: (data: Data) => ReactNode
}

/** A read's loading and error states. What was loaded before stays on screen unless it is now refused. */
export function Loaded<Data>({
    query: { data, error, refetch },
    children,
}: LoadedProps<Data>): ReactNode {
    const { t } = useTranslation()

    const retry = { label: t('common.retry'), onPress: () => void refetch() }

    if (isRefusal(error))
        return <EmptyState icon="alert-circle-outline" text={error.message} />
    if (data === undefined) {
        return error ? (
            <EmptyState
                icon="cloud-alert-outline"
                text={messageOf(error)}
                action={retry}
            />
        ) : (
            <ActivityIndicator
                accessibilityLabel={t('common.loading')}
                style={styles.spinner}
            />
        )
    }
    return (
        <>
            {error && !isLost(error) && (
                <View style={layout.padded}>
                    <Callout tone="error" text={messageOf(error)}>
                        <Button onPress={retry.onPress}>{retry.label}</Button>
                    </Callout>
                </View>
            )}
            {children(data)}
        </>
    )
}

const styles = StyleSheet.create({ spinner: { padding: 32 } })
