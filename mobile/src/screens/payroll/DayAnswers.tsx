import { Reason } from '@staff/core/contract/attendance'
import type { SlotAnswer } from '@staff/core/contract/payDraft'
import type { StubReview } from '@staff/core/contract/payStub'
import type { Interval } from '@staff/core/time/interval'
import type { Instant } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { z } from 'zod'
import { useApiForm } from '@/api/useApiForm'
import { useWrite } from '@/api/useWrite'
import { DialogButton } from '@/components/DialogButton'
import { FormDialog } from '@/components/form/FormDialog'
import { TextField } from '@/components/form/TextField'
import { layout } from '@/components/layout'
import { TaskButton } from '@/components/TaskButton'
import { AddSessionDialog } from '@/screens/attendance/WorkDialogs'

const ReasonInput = z.object({ reason: Reason })

interface DaysProps {
    readonly stub: StubReview
    /** The shifts or agreed days that an answer is for. */
    readonly starts: Instant[]
}

function AllWorkedDialog({
    stub,
    starts,
    onClose,
}: DaysProps & { readonly onClose: () => void }): ReactNode {
    const { t } = useTranslation()
    const addWork = useWrite('addWorkAsPlanned')
    const form = useApiForm(ReasonInput, { reason: '' }, async ({ reason }) => {
        await addWork({ stubId: stub.id, starts, reason })
        onClose()
    })
    return (
        <FormDialog
            title={t('payroll.settle.all.worked')}
            form={form}
            onClose={onClose}
        >
            <Text variant="bodyMedium">
                {t('payroll.settle.allWorkedText', { days: starts.length })}
            </Text>
            <TextField
                control={form.control}
                name="reason"
                label={t('attendance.reason')}
                hint={t('attendance.reasonHint')}
            />
        </FormDialog>
    )
}

export type DayAnswer = SlotAnswer | 'worked' | 'paidLeave' | 'closed'

interface DayAnswersProps extends Pick<DaysProps, 'stub'> {
    readonly slots: readonly Interval[]
    readonly answers: readonly DayAnswer[]
    /** More ways to answer for a single shift. */
    readonly children?: ReactNode
}

/** The buttons that answer for one day, or for a whole list of them. */
export function DayAnswers({
    stub,
    slots,
    answers,
    children,
}: DayAnswersProps): ReactNode {
    const { t } = useTranslation()
    const answerSlots = useWrite('answerSlots')
    const releaseSlots = useWrite('releaseSlots')
    const starts = slots.map(({ start }) => start)
    const only = slots.length === 1 ? slots[0] : undefined

    function button(answer: DayAnswer): ReactNode {
        const look = {
            label: t(
                only
                    ? `payroll.settle.one.${answer}`
                    : `payroll.settle.all.${answer}`,
            ),
            mode: 'outlined',
            style: layout.spread,
        } as const
        if (answer === 'worked')
            return (
                <DialogButton key={answer} {...look}>
                    {(onClose) =>
                        only ? (
                            <AddSessionDialog
                                membershipId={stub.membershipId}
                                name={stub.statement.worker.name}
                                when={only}
                                onClose={onClose}
                            />
                        ) : (
                            <AllWorkedDialog
                                stub={stub}
                                starts={starts}
                                onClose={onClose}
                            />
                        )
                    }
                </DialogButton>
            )
        const work = (): Promise<unknown> =>
            answer === 'paidLeave' || answer === 'closed'
                ? releaseSlots({ stubId: stub.id, starts, cause: answer })
                : answerSlots({ stubId: stub.id, starts, answer })
        return <TaskButton key={answer} {...look} work={work} />
    }

    return (
        <View style={layout.wrap}>
            {answers.map(button)}
            {children}
        </View>
    )
}
