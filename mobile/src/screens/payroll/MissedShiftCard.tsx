import type { StubReview } from '@staff/core/contract/payroll'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card, Text } from 'react-native-paper'
import { useWrite } from '@/api/useWrite'
import { layout } from '@/components/layout'
import { AddSessionDialog } from '../attendance/AddSessionDialog'
import { ShiftDialog } from '@/screens/shifts/ShiftDialog'
import { ShiftRow } from '@/screens/shifts/ShiftRow'
import { DialogButton } from '@/components/DialogButton'
import { TaskButton } from '@/components/TaskButton'

interface MissedShiftCardProps {
    readonly stub: StubReview
    readonly shift: StubReview['missedShifts'][number]
}

/** An ended shift with no paid work, and the four things that it can have been. */
export function MissedShiftCard({
    stub,
    shift,
}: MissedShiftCardProps): ReactNode {
    const { t } = useTranslation()
    const confirmAbsences = useWrite('confirmAbsences')
    const look = shift.absent
        ? {}
        : ({ mode: 'outlined', style: styles.answer } as const)
    return (
        <Card mode="outlined" style={layout.card}>
            <View style={styles.content}>
                <ShiftRow flush shift={shift} />
                {!shift.absent && (
                    <Text variant="bodyMedium">
                        {t('payroll.settle.missed')}
                    </Text>
                )}
                <View style={layout.wrap}>
                    {!shift.absent && (
                        <TaskButton
                            {...look}
                            label={t('payroll.settle.absent')}
                            work={() =>
                                confirmAbsences({
                                    stubId: stub.id,
                                    shiftIds: [shift.id],
                                })
                            }
                        />
                    )}
                    <DialogButton {...look} label={t('payroll.settle.worked')}>
                        {(onClose) => (
                            <AddSessionDialog
                                membershipId={stub.membershipId}
                                name={stub.statement.worker.name}
                                when={shift}
                                onClose={onClose}
                            />
                        )}
                    </DialogButton>
                    <DialogButton {...look} label={t('payroll.settle.swapped')}>
                        {(onClose) => (
                            <ShiftDialog
                                shift={shift}
                                change="reassign"
                                onClose={onClose}
                            />
                        )}
                    </DialogButton>
                    <DialogButton
                        {...look}
                        label={t('payroll.settle.cancelled')}
                    >
                        {(onClose) => (
                            <ShiftDialog
                                shift={shift}
                                change="remove"
                                onClose={onClose}
                            />
                        )}
                    </DialogButton>
                </View>
            </View>
        </Card>
    )
}

const styles = StyleSheet.create({
    answer: { flexBasis: '40%', flexGrow: 1 },
    content: {
        paddingHorizontal: 16,
        paddingTop: 4,
        paddingBottom: 12,
        gap: 8,
    },
})
