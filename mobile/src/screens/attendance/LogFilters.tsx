import type { Member } from '@staff/core/contract/staff'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button, IconButton, SegmentedButtons } from 'react-native-paper'
import { PickerButton } from '@/components/form/PickerButton'
import { layout } from '@/components/layout'
import type { Period, PeriodUnit } from '@/utils/usePeriod'
import { MemberDialog } from './MemberDialog'

const UNITS = ['day', 'week', 'month'] as const

interface LogFiltersProps {
    readonly period: Period
    readonly onUnit: (unit: PeriodUnit) => void
    readonly members: readonly Member[]
    readonly member: Member | undefined
    readonly onMember: (membershipId: string | undefined) => void
}

export function LogFilters({
    period,
    onUnit,
    members,
    member,
    onMember,
}: LogFiltersProps): ReactNode {
    const { t } = useTranslation()
    const [choosing, setChoosing] = useState(false)
    return (
        <View style={styles.filters}>
            <View style={layout.row}>
                <SegmentedButtons
                    value={period.unit}
                    onValueChange={onUnit}
                    style={layout.grow}
                    buttons={UNITS.map((value) => ({
                        value,
                        label: t(`attendance.unit.${value}`),
                    }))}
                />
                <PickerButton
                    mode="date"
                    label={t('common.pickDate')}
                    value={period.first}
                    onPick={(day) => {
                        period.show(day || null)
                    }}
                />
            </View>
            <View style={[layout.row, styles.who]}>
                <Button
                    icon="account-filter-outline"
                    mode={member ? 'contained-tonal' : 'outlined'}
                    style={layout.grow}
                    onPress={() => {
                        setChoosing(true)
                    }}
                >
                    {member?.name ?? t('attendance.everyone')}
                </Button>
                <IconButton
                    icon="filter-remove-outline"
                    accessibilityLabel={t('attendance.showEveryone')}
                    disabled={!member}
                    style={styles.clear}
                    onPress={() => {
                        onMember(undefined)
                    }}
                />
            </View>
            {choosing && (
                <MemberDialog
                    title={t('attendance.whoseRecords')}
                    members={members}
                    chosen={member}
                    onChoose={({ id }) => {
                        onMember(id)
                    }}
                    onClose={() => {
                        setChoosing(false)
                    }}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    filters: { paddingLeft: 16, paddingRight: 4 },
    who: { paddingBottom: 4 },
    clear: { marginVertical: 2 },
})
