import type { RecordInContext } from '@staff/core/contract/attendance'
import type { OwnerHome } from '@staff/core/contract/home'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { List, Text } from 'react-native-paper'
import { useTask } from '@/api/useTask'
import { useWrite } from '@/api/useWrite'
import { layout } from '@/components/layout'
import { SectionTitle } from '@/components/SectionTitle'
import { WriteButton } from '@/components/WriteButton'
import { useSharedWords } from '@/i18n/language'
import { report } from '@/state/snackbar'
import { openRecord } from '../attendance/recordLook'
import { ReviewCard } from '../attendance/ReviewCard'
import { useStoreLabel } from './ownerStores'
import { Paged } from './Paged'

interface QueueProps {
    readonly queue: OwnerHome['flagged']
}

/** A call is about one store. */
const idsByStore = (records: readonly RecordInContext[]): string[][] =>
    [...new Set(records.map(({ storeId }) => storeId))].map((storeId) =>
        records
            .filter((record) => record.storeId === storeId)
            .map(({ id }) => id),
    )

export function FlaggedRecords({ queue: { records } }: QueueProps): ReactNode {
    const { t } = useTranslation()
    const storeLabel = useStoreLabel()
    const acceptAll = useWrite('acceptPoorReception')
    const task = useTask()
    if (records.length === 0) return null
    const poor = records.filter((record) => record.poorReception)

    async function acceptPoor(): Promise<void> {
        let count = 0
        for (const recordIds of idsByStore(poor))
            count += (await acceptAll({ recordIds })).accepted
        report(t('home.acceptedAll', { count }))
    }

    return (
        <>
            <SectionTitle title={t('home.flagged')} />
            {poor.length > 1 && (
                <View style={[layout.padded, layout.row]}>
                    <Text variant="bodyMedium" style={layout.grow}>
                        {t('home.poorReception', { records: poor.length })}
                    </Text>
                    <WriteButton
                        mode="contained-tonal"
                        loading={task.pending}
                        onPress={() => {
                            task.start(acceptPoor)
                        }}
                    >
                        {t('home.acceptAll')}
                    </WriteButton>
                </View>
            )}
            <Paged items={records} first={2}>
                {(record) => (
                    <ReviewCard
                        key={record.id}
                        record={record}
                        storeName={storeLabel(record.storeId)}
                    />
                )}
            </Paged>
        </>
    )
}

export function MarkedRecords({ queue: { records } }: QueueProps): ReactNode {
    const { t } = useTranslation()
    const words = useSharedWords()
    const storeLabel = useStoreLabel()
    const clearMarks = useWrite('clearMarks')
    const task = useTask()
    if (records.length === 0) return null

    async function clear(): Promise<void> {
        for (const recordIds of idsByStore(records))
            await clearMarks({ recordIds })
    }

    return (
        <>
            <SectionTitle title={t('home.marked')}>
                <WriteButton
                    compact
                    loading={task.pending}
                    onPress={() => {
                        task.start(clear)
                    }}
                >
                    {t('home.clearMarks')}
                </WriteButton>
            </SectionTitle>
            <Paged items={records} first={2}>
                {({ id, name, kind, time, mark, storeId }) => (
                    <List.Item
                        key={id}
                        role="button"
                        title={t('attendance.recordOf', {
                            name,
                            kind: t(`attendance.kind.${kind}`),
                            time,
                        })}
                        titleNumberOfLines={2}
                        description={[
                            storeLabel(storeId),
                            mark && words(`clock.cause.${mark}`),
                        ]
                            .filter(Boolean)
                            .join(' · ')}
                        onPress={() => {
                            openRecord({ id })
                        }}
                    />
                )}
            </Paged>
        </>
    )
}
