import type { LogShift } from '@staff/core/contract/attendance'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card, Text, useTheme } from 'react-native-paper'
import { layout } from '@/components/layout'
import { WriteButton } from '@/components/WriteButton'
import { useFormats } from '@/i18n/language'
import type { SessionToAdd } from './WorkDialogs'

interface AbsenceCardProps {
    readonly absence: LogShift
    readonly isOwn: boolean
    readonly onAdd: (session: SessionToAdd) => void
}

export function AbsenceCard({
    absence,
    isOwn,
    onAdd,
}: AbsenceCardProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const { colors } = useTheme()
    const { membershipId, name, shift } = absence
    const work = `${shift.name} ${format.span(shift)}`
    return (
        <Card mode="outlined" style={styles.card}>
            <View style={[layout.row, styles.content]}>
                <View style={layout.grow}>
                    <Text variant="titleSmall">
                        {isOwn ? work : `${name} · ${work}`}
                    </Text>
                    <Text variant="labelLarge" style={{ color: colors.error }}>
                        {t('attendance.shiftStatus.absent')}
                    </Text>
                </View>
                <WriteButton
                    compact
                    onPress={() => {
                        onAdd({ membershipId, name, when: shift })
                    }}
                >
                    {t(isOwn ? 'corrections.iWorked' : 'attendance.didWork')}
                </WriteButton>
            </View>
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { marginHorizontal: 16, marginVertical: 4 },
    content: { paddingLeft: 16, paddingRight: 8, paddingVertical: 12 },
})
