import type { AskedSlot } from '@staff/core/contract/payDraft'
import type { StubReview } from '@staff/core/contract/payStub'
import type { Shift } from '@staff/core/contract/schedule'
import { byStart, type Interval } from '@staff/core/time/interval'
import type { Day } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card, Divider, Text } from 'react-native-paper'
import { useWrite } from '@/api/useWrite'
import { DialogButton } from '@/components/DialogButton'
import { layout } from '@/components/layout'
import { Paged } from '@/components/Paged'
import { SectionTitle } from '@/components/SectionTitle'
import { TaskButton } from '@/components/TaskButton'
import { useFormats } from '@/i18n/language'
import { ShiftDialog } from '@/screens/shifts/ShiftDialog'
import { DayAnswers, type DayAnswer } from './DayAnswers'

interface StubProps {
    readonly stub: StubReview
}

interface QuestionProps<Slot> extends StubProps {
    readonly question: string
    readonly slots: readonly Slot[]
    readonly answers: readonly DayAnswer[]
    readonly describe: (slot: Slot) => string
    readonly more?: (slot: Slot) => ReactNode
}

/** One question about several days: answered for all of them at once, or day by day. */
function Question<Slot extends Interval>({
    stub,
    question,
    slots,
    answers,
    describe,
    more,
}: QuestionProps<Slot>): ReactNode {
    const { t } = useTranslation()
    if (slots.length === 0) return null
    return (
        <Card mode="outlined" style={layout.card}>
            <View style={styles.content}>
                <Text variant="titleSmall">{question}</Text>
                <Paged items={slots} first={3}>
                    {(slot) => (
                        <View
                            key={slot.start}
                            role="group"
                            aria-label={describe(slot)}
                            style={layout.column}
                        >
                            <Text variant="bodyLarge" style={layout.figure}>
                                {describe(slot)}
                            </Text>
                            <DayAnswers
                                stub={stub}
                                slots={[slot]}
                                answers={answers}
                            >
                                {more?.(slot)}
                            </DayAnswers>
                            {slots.length > 1 && <Divider />}
                        </View>
                    )}
                </Paged>
                {slots.length > 1 && (
                    <>
                        <Text variant="labelLarge">
                            {t('payroll.settle.forAll', { days: slots.length })}
                        </Text>
                        <DayAnswers
                            stub={stub}
                            slots={slots}
                            answers={answers}
                        />
                    </>
                )}
            </View>
        </Card>
    )
}

const isOpen = ({ answer }: AskedSlot): boolean => answer === null

/** The shifts and agreed days that were not worked as planned, and that nobody has explained. */
export function DayQuestions({ stub }: StubProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const when = (slot: Interval & { date: Day }): string =>
        `${format.day(slot.date)} ${format.span(slot)}`
    const changes = (shift: Shift): ReactNode =>
        (['reassign', 'remove'] as const).map((change) => (
            <DialogButton
                key={change}
                mode="outlined"
                style={layout.spread}
                label={t(`payroll.settle.one.${change}`)}
            >
                {(onClose) => (
                    <ShiftDialog
                        shift={shift}
                        change={change}
                        onClose={onClose}
                    />
                )}
            </DialogButton>
        ))
    return (
        <>
            <Question
                stub={stub}
                question={t('payroll.settle.missed')}
                slots={stub.missedShifts.filter(({ absent }) => !absent)}
                answers={['absent', 'worked', 'paidLeave', 'closed']}
                describe={(shift) => `${when(shift)} · ${shift.name}`}
                more={changes}
            />
            <Question
                stub={stub}
                question={t('payroll.settle.emptyAgreed')}
                slots={stub.emptyAgreedDays.filter(isOpen)}
                answers={['absent', 'worked', 'notDue', 'paidLeave', 'closed']}
                describe={when}
            />
            <Question
                stub={stub}
                question={t('payroll.settle.leftEarly')}
                slots={stub.earlyLeaves.filter(isOpen)}
                answers={['ownChoice', 'sentHome']}
                describe={(slot) =>
                    `${when(slot)} · ${t('payroll.settle.leftAt', { leftAt: slot.leftAt })}`
                }
            />
        </>
    )
}

/** The answers that were given, each of which can be taken back. */
export function AnsweredDays({ stub }: StubProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const answerSlots = useWrite('answerSlots')
    const answered = [
        ...stub.missedShifts
            .filter(({ absent }) => absent)
            .map((shift) => ({ ...shift, answer: 'absent' as const })),
        ...stub.emptyAgreedDays,
        ...stub.earlyLeaves,
    ].flatMap(({ date, start, end, answer }) =>
        answer ? { date, start, end, answer } : [],
    )
    if (answered.length === 0) return null
    answered.sort(byStart)
    return (
        <>
            <SectionTitle title={t('payroll.settle.answered')} />
            {answered.map(({ date, start, end, answer }) => (
                <View key={start} style={[layout.row, styles.answered]}>
                    <Text variant="bodyMedium" style={layout.grow}>
                        {[
                            `${format.day(date)} ${format.span({ start, end })}`,
                            t(`payroll.settle.one.${answer}`),
                        ].join(' · ')}
                    </Text>
                    <TaskButton
                        label={t('common.undo')}
                        work={() =>
                            answerSlots({
                                stubId: stub.id,
                                starts: [start],
                                answer: null,
                            })
                        }
                    />
                </View>
            ))}
        </>
    )
}

const styles = StyleSheet.create({
    content: { padding: 16, gap: 10 },
    answered: { paddingLeft: 16, paddingRight: 8 },
})
