import type { Member } from '@staff/core/contract/staff'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { AppDialog } from '@/components/AppDialog'
import { Chips } from '@/components/Chips'
import { PickerButton } from '@/components/form/PickerButton'
import { layout } from '@/components/layout'
import type { Period, PeriodUnit } from '@/state/usePeriod'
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
    const [choosing, setChoosing] = useState<'unit' | 'member' | null>(null)
    function close(): void {
        setChoosing(null)
    }
    return (
        <View style={[layout.row, styles.filters]}>
            <Button
                icon="account-outline"
                mode={member ? 'contained-tonal' : 'outlined'}
                style={layout.grow}
                onPress={() => {
                    setChoosing('member')
                }}
            >
                {member?.listedName ?? t('attendance.everyone')}
            </Button>
            <Button
                icon="menu-down"
                mode="outlined"
                contentStyle={styles.arrowLast}
                onPress={() => {
                    setChoosing('unit')
                }}
            >
                {t(`attendance.unit.${period.unit}`)}
            </Button>
            <PickerButton
                mode="date"
                label={t('common.pickDate')}
                value={period.first}
                onPick={(day) => {
                    period.show(day || null)
                }}
            />
            {choosing === 'unit' && (
                <AppDialog
                    title={t('attendance.howLong')}
                    onClose={close}
                    actions={
                        <Button onPress={close}>{t('common.cancel')}</Button>
                    }
                >
                    <Chips
                        choices={UNITS.map((value) => ({
                            value,
                            label: t(`attendance.unit.${value}`),
                        }))}
                        selected={[period.unit]}
                        onPress={(unit) => {
                            close()
                            onUnit(unit)
                        }}
                    />
                </AppDialog>
            )}
            {choosing === 'member' && (
                <MemberDialog
                    title={t('attendance.whoseRecords')}
                    members={members}
                    chosen={member}
                    onChoose={({ id }) => {
                        onMember(id)
                    }}
                    onClose={close}
                >
                    {member && (
                        <Button
                            mode="contained-tonal"
                            onPress={() => {
                                close()
                                onMember(undefined)
                            }}
                        >
                            {t('attendance.everyone')}
                        </Button>
                    )}
                </MemberDialog>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    filters: { paddingLeft: 16, paddingRight: 4 },
    arrowLast: { flexDirection: 'row-reverse' },
})
