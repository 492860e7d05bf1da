import { isRejected } from '@staff/core/attendance/sessions'
import { causeOf } from '@staff/core/attendance/verdict'
import type { ClockRecord } from '@staff/core/contract/attendance'
import { dayOf, type Day } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'
import { layout } from '@/components/layout'
import { useFormats, useSharedWords } from '@/i18n/language'
import { KIND_ICONS, openRecord, STATUS_TONES } from './recordLook'

interface RecordRowProps {
    readonly record: ClockRecord
    /** The work day; a record of another day shows its date. */
    readonly date: Day
}

export function RecordRow({ record, date }: RecordRowProps): ReactNode {
    const { t } = useTranslation()
    const words = useSharedWords()
    const format = useFormats()
    const { colors } = useTheme()
    const { kind, time, status, editReason } = record
    const counts = !isRejected(status)
    const kindColor = kind === 'in' ? colors.primary : colors.error
    const cause = causeOf(record)
    const when = dayOf(time) === date ? format.time(time) : format.moment(time)
    const note = [
        status !== 'accepted' && words(`clock.status.${status}`),
        editReason ?? (cause && words(`clock.cause.${cause}`)),
    ]
        .filter(Boolean)
        .join(' · ')
    return (
        <TouchableRipple
            role="button"
            onPress={() => {
                openRecord(record)
            }}
        >
            <View style={[layout.row, styles.row]}>
                <Icon
                    source={counts ? KIND_ICONS[kind] : 'cancel'}
                    size={22}
                    color={counts ? kindColor : colors.outline}
                />
                <View style={layout.grow}>
                    <Text variant="bodyLarge" style={layout.figure}>
                        {t(`attendance.kind.${kind}`)} {when}
                    </Text>
                    {note !== '' && (
                        <Text
                            variant="bodySmall"
                            style={{ color: colors[STATUS_TONES[status]] }}
                        >
                            {note}
                        </Text>
                    )}
                </View>
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    row: { minHeight: 48, gap: 12, paddingLeft: 16, paddingVertical: 8 },
})
