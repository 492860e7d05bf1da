import type { EmployeeHome } from '@staff/core/contract/home'
import type { Shift } from '@staff/core/contract/schedule'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { layout } from '@/components/layout'
import { SectionTitle } from '@/components/SectionTitle'
import { useMe } from '@/context/me'
import { useFormats } from '@/i18n/language'
import { AskToAddDialog } from '@/screens/attendance/WorkDialogs'
import { ShiftRow } from '@/screens/shifts/ShiftRow'
import { StateTag } from './StateTag'

const LOOKS = { onTime: 'done', late: 'late', absent: 'absent' } as const

interface MyWeekProps {
    readonly week: EmployeeHome['week']
}

export function MyWeek({ week }: MyWeekProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const { memberships } = useMe()
    const [missed, setMissed] = useState<Shift>()
    const storeNames = new Map(
        memberships
            .filter(({ state }) => state === 'active')
            .map(({ storeId, storeName }) => [storeId, storeName]),
    )
    return (
        <>
            <SectionTitle title={t('home.thisWeek')} />
            {week.length === 0 && (
                <View style={layout.padded}>
                    <Text variant="bodyMedium">
                        {t('home.noShiftsThisWeek')}
                    </Text>
                </View>
            )}
            {week.map(({ shift, status }) => (
                <View key={shift.id} style={styles.row}>
                    <View style={layout.grow}>
                        <ShiftRow
                            shift={shift}
                            title={[
                                format.day(shift.date),
                                storeNames.size > 1 &&
                                    storeNames.get(shift.storeId),
                                shift.name,
                            ]
                                .filter(Boolean)
                                .join(' · ')}
                            {...(status === 'absent' && {
                                note: t('corrections.workedHint'),
                                onPress: () => {
                                    setMissed(shift)
                                },
                            })}
                        />
                    </View>
                    {status !== 'pending' && (
                        <StateTag
                            look={LOOKS[status]}
                            label={t(`attendance.shiftStatus.${status}`)}
                        />
                    )}
                </View>
            ))}
            {missed && (
                <AskToAddDialog
                    membershipId={missed.membershipId}
                    when={missed}
                    onClose={() => {
                        setMissed(undefined)
                    }}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', paddingRight: 16 },
})
