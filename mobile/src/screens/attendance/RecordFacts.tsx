import { causeOf } from '@staff/core/attendance/verdict'
import type { RecordInContext } from '@staff/core/contract/attendance'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, useTheme } from 'react-native-paper'
import { layout } from '@/components/layout'
import { useFormats, useSharedWords } from '@/i18n/language'
import { KIND_ICONS } from './recordLook'

interface RecordFactsProps {
    readonly record: RecordInContext
    /** Off under a heading that names it. */
    readonly withCause?: boolean
}

/** Why a record is doubted, where it was made, its shift and the other half of its session. */
export function RecordFacts({
    record,
    withCause = true,
}: RecordFactsProps): ReactNode {
    const { t } = useTranslation()
    const words = useSharedWords()
    const format = useFormats()
    const { colors } = useTheme()
    const { kind, shift, partner, distanceM, accuracyM } = record
    const cause = causeOf(record)
    const otherKind = kind === 'in' ? 'out' : 'in'
    const place = [
        distanceM !== null &&
            t('attendance.distance', { metres: Math.round(distanceM) }),
        accuracyM !== null &&
            t('attendance.accuracy', { metres: Math.ceil(accuracyM) }),
    ].filter(Boolean)
    const { sharedWith, sameCauseCount } = record
    const facts = {
        cellphone:
            sharedWith !== null &&
            t('attendance.sharedWith', { name: sharedWith }),
        repeat:
            sameCauseCount > 1 &&
            t('attendance.sameCause', { times: sameCauseCount }),
        'map-marker-outline': place.join(' · '),
        'calendar-outline': shift
            ? `${shift.name} ${format.span(shift)}`
            : words('clock.unscheduled'),
        [KIND_ICONS[otherKind]]: partner
            ? t('attendance.partner', {
                  kind: t(`attendance.kind.${otherKind}`),
                  time: partner.time,
                  status: words(`clock.status.${partner.status}`),
              })
            : t(`attendance.noPartner.${kind}`),
    }
    const lines = Object.entries(facts).filter(
        ([icon, text]) =>
            text && (record.status !== 'rejected' || icon.startsWith('map')),
    )
    return (
        <View style={styles.facts}>
            {cause && withCause && (
                <View style={layout.row}>
                    <Icon
                        source="flag-outline"
                        size={18}
                        color={colors.tertiary}
                    />
                    <Text
                        variant="titleSmall"
                        style={[layout.grow, { color: colors.tertiary }]}
                    >
                        {words(`clock.cause.${cause}`)}
                    </Text>
                </View>
            )}
            {lines.map(([icon, text]) => (
                <View key={icon} style={layout.row}>
                    <Icon
                        source={icon}
                        size={18}
                        color={colors.onSurfaceVariant}
                    />
                    <Text variant="bodyMedium" style={layout.grow}>
                        {text}
                    </Text>
                </View>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({ facts: { gap: 4 } })
