import type { RecordInContext } from '@staff/core/contract/attendance'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card, Text } from 'react-native-paper'
import { IconButton } from '@/components/IconButton'
import { layout } from '@/components/layout'
import { useFormats } from '@/i18n/language'
import { RecordActions } from './RecordActions'
import { RecordFacts } from './RecordFacts'
import { openRecord } from './recordLook'

interface ReviewCardProps {
    readonly record: RecordInContext
    /** For a list that mixes stores. */
    readonly storeName?: string
    readonly withCause?: boolean
}

/** One flagged or marked record, with Accept and Reject. */
export function ReviewCard({
    record,
    storeName,
    withCause,
}: ReviewCardProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const { name, kind, time } = record
    const what = [t(`attendance.kind.${kind}`), format.moment(time)].join(' ')
    return (
        <Card mode="outlined" style={layout.card}>
            <View style={styles.content}>
                <View style={layout.row}>
                    <View style={layout.grow}>
                        <Text variant="titleMedium">{name}</Text>
                        <Text variant="bodyMedium">
                            {[what, storeName].filter(Boolean).join(' · ')}
                        </Text>
                    </View>
                    <IconButton
                        icon="chevron-right"
                        accessibilityLabel={t('attendance.openRecord', {
                            name,
                        })}
                        style={styles.open}
                        onPress={() => {
                            openRecord(record)
                        }}
                    />
                </View>
                <RecordFacts record={record} withCause={withCause} />
                <RecordActions brief record={record} />
            </View>
        </Card>
    )
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: 16, paddingVertical: 12, gap: 10 },
    open: { margin: 0, marginRight: -8 },
})
