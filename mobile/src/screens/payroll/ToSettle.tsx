import type { RecordInContext } from '@staff/core/contract/attendance'
import type { StubReview } from '@staff/core/contract/payroll'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from 'react-native-paper'
import { useWrite } from '@/api/useWrite'
import { Callout } from '@/components/Callout'
import { layout } from '@/components/layout'
import { SectionTitle } from '@/components/SectionTitle'
import { RecordActions } from '../attendance/RecordActions'
import { ReviewCard } from '../attendance/ReviewCard'
import { MissedShiftCard } from './MissedShiftCard'
import { openStub } from './stubLook'
import { TaskButton } from '@/components/TaskButton'

interface MarksProps {
    readonly records: readonly RecordInContext[]
}

function Marks({ records }: MarksProps): ReactNode {
    const { t } = useTranslation()
    const clearMarks = useWrite('clearMarks')
    const [isOpen, setOpen] = useState(false)
    return (
        <>
            <View style={layout.padded}>
                <Callout
                    tone="warning"
                    text={t('payroll.settle.marks', { count: records.length })}
                >
                    {!isOpen && (
                        <Button
                            onPress={() => {
                                setOpen(true)
                            }}
                        >
                            {t('payroll.settle.showMarks')}
                        </Button>
                    )}
                    <TaskButton
                        label={t('payroll.settle.clearMarks')}
                        work={() =>
                            clearMarks({
                                recordIds: records.map(({ id }) => id),
                            })
                        }
                    />
                </Callout>
            </View>
            {isOpen &&
                records.map((record) => (
                    <ReviewCard key={record.id} record={record} />
                ))}
        </>
    )
}

interface StubProps {
    readonly stub: StubReview
}

function Questions({ stub }: StubProps): ReactNode {
    const { t } = useTranslation()
    const adjust = useWrite('adjustDraft')
    const { id: stubId, waitsFor, staleEarlierStubId } = stub
    const callouts = [
        staleEarlierStubId !== null && (
            <Callout
                key="earlier"
                tone="warning"
                text={t('payroll.settle.earlierStub')}
            >
                <Button
                    onPress={() => {
                        openStub(staleEarlierStubId)
                    }}
                >
                    {t('payroll.settle.openEarlier')}
                </Button>
            </Callout>
        ),
        ...stub.openIns
            .filter((record) => record.status !== 'flagged')
            .map((record) => (
                <Callout
                    key={record.id}
                    tone="warning"
                    text={t('payroll.settle.openSession', {
                        time: record.time,
                    })}
                >
                    <RecordActions brief record={record} />
                </Callout>
            )),
        waitsFor.includes('holidaysUnknown') && (
            <Callout
                key="holidays"
                tone="warning"
                text={t('payroll.settle.holidays', {
                    year: stub.month.slice(0, 4),
                })}
            >
                <TaskButton
                    label={t('payroll.settle.confirmHolidays')}
                    work={() => adjust({ stubId, holidaysConfirmed: true })}
                />
            </Callout>
        ),
        waitsFor.includes('negativeNet') && (
            <Callout
                key="net"
                tone="error"
                text={t('payroll.settle.negativeNet')}
            />
        ),
    ].filter(Boolean)
    return callouts.length > 0 && <View style={layout.padded}>{callouts}</View>
}

/** Everything but the legal check that holds a draft up, each with the means to settle it. */
export function ToSettle({ stub }: StubProps): ReactNode {
    const { t } = useTranslation()
    const confirmAbsences = useWrite('confirmAbsences')
    if (stub.waitsFor.every((blocker) => blocker === 'unansweredFinding'))
        return null
    const flagged = stub.records.filter(({ status }) => status === 'flagged')
    const marked = stub.records.filter(({ status }) => status !== 'flagged')
    const missed = stub.missedShifts.filter(({ absent }) => !absent)
    return (
        <>
            <SectionTitle title={t('payroll.settle.title')}>
                {missed.length > 1 && (
                    <TaskButton
                        label={t('payroll.settle.allAbsent')}
                        work={() =>
                            confirmAbsences({
                                stubId: stub.id,
                                shiftIds: missed.map(({ id }) => id),
                            })
                        }
                    />
                )}
            </SectionTitle>
            <Questions stub={stub} />
            {flagged.map((record) => (
                <ReviewCard key={record.id} record={record} />
            ))}
            {marked.length > 0 && <Marks records={marked} />}
            {missed.map((shift) => (
                <MissedShiftCard key={shift.id} stub={stub} shift={shift} />
            ))}
        </>
    )
}
