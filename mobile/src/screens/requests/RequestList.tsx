import type { ShiftRequest } from '@staff/core/contract/requests'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card, Divider } from 'react-native-paper'
import { Button } from '@/components/Button'
import { useRead } from '@/api/useRead'
import { EmptyState } from '@/components/EmptyState'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { SectionTitle } from '@/components/SectionTitle'
import { RequestSummary } from './RequestSummary'

interface RequestListProps {
    /** One member's requests; or one store's, or with no id those of all the owner's stores. */
    readonly of: { membershipId: string } | { storeId?: string }
    readonly emptyText: string
    readonly askerOf?: (request: ShiftRequest) => string
    /** The buttons of a pending request. */
    readonly actionsFor: (request: ShiftRequest) => ReactNode
    readonly before?: string
}

/** A page of requests, which draws the next page under itself when asked. */
export function RequestList(props: RequestListProps): ReactNode {
    const { of, emptyText, askerOf, actionsFor, before } = props
    const { t } = useTranslation()
    const query = useRead(
        'membershipId' in of ? 'memberRequests' : 'listRequests',
        { ...of, before },
    )
    const [showsMore, setShowsMore] = useState(false)

    const card = (request: ShiftRequest): ReactNode => (
        <Card key={request.id} style={layout.card}>
            <View style={styles.card}>
                <RequestSummary request={request} asker={askerOf?.(request)} />
                <View style={[layout.wrap, styles.actions]}>
                    {actionsFor(request)}
                </View>
            </View>
        </Card>
    )
    const row = (request: ShiftRequest): ReactNode => (
        <View key={request.id} style={layout.padded}>
            <RequestSummary request={request} asker={askerOf?.(request)} />
            <Divider />
        </View>
    )
    const nextPage = (last?: ShiftRequest): ReactNode =>
        showsMore ? (
            <RequestList {...props} before={last?.id} />
        ) : (
            <Button
                onPress={() => {
                    setShowsMore(true)
                }}
            >
                {t('common.showMore')}
            </Button>
        )

    return (
        <Loaded query={query}>
            {({ pending, earlier, more }) => (
                <>
                    {pending.length + earlier.length === 0 && (
                        <EmptyState icon="swap-horizontal" text={emptyText} />
                    )}
                    {pending.length > 0 && (
                        <SectionTitle title={t('requests.pending')} />
                    )}
                    {pending.map(card)}
                    {earlier.length > 0 && before === undefined && (
                        <SectionTitle title={t('requests.earlier')} />
                    )}
                    {earlier.map(row)}
                    {more && nextPage(earlier.at(-1))}
                </>
            )}
        </Loaded>
    )
}

const styles = StyleSheet.create({
    card: { padding: 16, paddingBottom: 12, gap: 8 },
    actions: { justifyContent: 'flex-end' },
})
