import { byCause, hasRoutineMark } from '@staff/core/attendance/review'
import type { RecordInContext } from '@staff/core/contract/attendance'
import { groupBy } from '@staff/core/utils/lists'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, useTheme } from 'react-native-paper'
import { useWrite } from '@/api/useWrite'
import { layout } from '@/components/layout'
import { Paged } from '@/components/Paged'
import { TaskButton } from '@/components/TaskButton'
import { useSharedWords } from '@/i18n/language'
import { report } from '@/state/snackbar'
import { ReviewCard } from './ReviewCard'

interface ReviewGroupsProps {
    readonly records: readonly RecordInContext[]
    /** For a list that mixes stores. */
    readonly storeLabel?: (storeId: string) => string | undefined
}

/** A call is about one store. */
const idsByStore = (records: readonly RecordInContext[]): string[][] =>
    [...groupBy(records, ({ storeId }) => storeId).values()].map((own) =>
        own.map(({ id }) => id),
    )

const isRoutine = (record: RecordInContext): boolean =>
    record.poorReception || hasRoutineMark(record)

function Group({
    title,
    records,
    storeLabel,
    first,
    children,
}: ReviewGroupsProps & {
    readonly title: string
    readonly first: number
    readonly children?: ReactNode
}): ReactNode {
    const { colors } = useTheme()
    return (
        <>
            <View style={[layout.row, styles.heading]}>
                <Icon source="flag-outline" size={18} color={colors.tertiary} />
                <Text
                    variant="labelLarge"
                    style={[layout.grow, { color: colors.tertiary }]}
                >{`${title} (${records.length})`}</Text>
                {children}
            </View>
            <Paged items={records} first={first}>
                {(record) => (
                    <ReviewCard
                        key={record.id}
                        record={record}
                        withCause={children !== undefined}
                        storeName={storeLabel?.(record.storeId)}
                    />
                )}
            </Paged>
        </>
    )
}

/** Records that wait, by cause. Those that honest workers meet every day come last, and are settled together. */
export function ReviewGroups({
    records,
    storeLabel,
}: ReviewGroupsProps): ReactNode {
    const { t } = useTranslation()
    const words = useSharedWords()
    const acceptAll = useWrite('acceptPoorReception')
    const clearMarks = useWrite('clearMarks')
    const poor = records.filter(({ poorReception }) => poorReception)
    const marked = records.filter(hasRoutineMark)

    async function acceptPoor(): Promise<void> {
        let count = 0
        for (const recordIds of idsByStore(poor))
            count += (await acceptAll({ recordIds })).accepted
        report(t('attendance.acceptedAll', { count }))
    }
    async function clear(): Promise<void> {
        for (const recordIds of idsByStore(marked))
            await clearMarks({ recordIds })
    }

    return (
        <>
            {byCause(records.filter((record) => !isRoutine(record))).map(
                ([cause, own]) => (
                    <Group
                        key={cause}
                        title={cause ? words(`clock.cause.${cause}`) : ''}
                        records={own}
                        storeLabel={storeLabel}
                        first={3}
                    />
                ),
            )}
            {poor.length > 0 && (
                <Group
                    title={t('attendance.poorReception')}
                    records={poor}
                    storeLabel={storeLabel}
                    first={2}
                >
                    {poor.length > 1 && (
                        <TaskButton
                            mode="contained-tonal"
                            label={t('attendance.acceptAll')}
                            work={acceptPoor}
                        />
                    )}
                </Group>
            )}
            {marked.length > 0 && (
                <Group
                    title={t('attendance.unconfirmed')}
                    records={marked}
                    storeLabel={storeLabel}
                    first={0}
                >
                    <TaskButton
                        label={t('attendance.clearMarks')}
                        work={clear}
                    />
                </Group>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    heading: { minHeight: 36, paddingHorizontal: 16 },
})
