import type { Blocker } from '@staff/core/contract/payDraft'
import type { StubReview } from '@staff/core/contract/payStub'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useWrite } from '@/api/useWrite'
import { Button } from '@/components/Button'
import { Callout } from '@/components/Callout'
import { DialogButton } from '@/components/DialogButton'
import { layout } from '@/components/layout'
import { TaskButton } from '@/components/TaskButton'
import { RecordActions } from '@/screens/attendance/RecordActions'
import { AgreedWeekButton } from '@/screens/terms/PayDialog'
import { LineDialog } from './DraftDialogs'
import { openStub } from './stubLook'

interface StubProps {
    readonly stub: StubReview
}

function OtherStores({ stub }: StubProps): ReactNode {
    const { t } = useTranslation()
    const adjust = useWrite('adjustDraft')
    const {
        id: stubId,
        otherStores: { names, weeks },
    } = stub
    const text = [
        t('payroll.settle.otherStores', { names: names.join(', ') }),
        ...weeks.map((week) => t('payroll.settle.otherStoresWeek', week)),
    ]
    return (
        <Callout tone="warning" text={text.join('\n')}>
            <DialogButton label={t('payroll.line.add')}>
                {(onClose) => (
                    <LineDialog
                        stub={stub}
                        onAdded={() =>
                            adjust({ stubId, otherStores: 'lineAdded' })
                        }
                        onClose={onClose}
                    />
                )}
            </DialogButton>
            <TaskButton
                label={t('payroll.settle.separate')}
                work={() => adjust({ stubId, otherStores: 'separate' })}
            />
        </Callout>
    )
}

/** What holds a draft up that is about the month as a whole. */
export function MonthQuestions({ stub }: StubProps): ReactNode {
    const { t } = useTranslation()
    const adjust = useWrite('adjustDraft')
    const { id: stubId, waitsFor, staleEarlierStubId } = stub
    const year = stub.month.slice(0, 4)
    const questions: Partial<Record<Blocker, ReactNode>> = {
        monthNotBegun: (
            <Callout tone="info" text={t('payroll.settle.monthNotBegun')} />
        ),
        earlierStubOutOfDate: staleEarlierStubId !== null && (
            <Callout tone="warning" text={t('payroll.settle.earlierStub')}>
                <Button
                    onPress={() => {
                        openStub(staleEarlierStubId)
                    }}
                >
                    {t('payroll.settle.openEarlier')}
                </Button>
            </Callout>
        ),
        overdueSession: stub.openIns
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
        // The days that are still to explain may be why the weeks look short.
        agreedWeekOutgrown: !waitsFor.includes('emptyAgreedDay') && (
            <Callout
                tone="warning"
                text={[
                    t('payroll.settle.outgrown'),
                    ...stub.outgrownWeeks.map((week) =>
                        t('payroll.settle.outgrownWeek', week),
                    ),
                ].join('\n')}
            >
                <AgreedWeekButton
                    membershipId={stub.membershipId}
                    label={t('payroll.settle.updateWeek')}
                />
                <TaskButton
                    label={t('payroll.settle.weekHolds')}
                    work={() => adjust({ stubId, agreedWeekConfirmed: true })}
                />
            </Callout>
        ),
        otherStores: <OtherStores stub={stub} />,
        holidaysUnknown: (
            <Callout
                tone="warning"
                text={t('payroll.settle.holidays', { year })}
            >
                <TaskButton
                    label={t('payroll.settle.confirmHolidays')}
                    work={() => adjust({ stubId, holidaysConfirmed: true })}
                />
            </Callout>
        ),
        ratesUnknown: (
            <Callout tone="warning" text={t('payroll.settle.rates', { year })}>
                <TaskButton
                    label={t('payroll.settle.confirmRates')}
                    work={() => adjust({ stubId, ratesConfirmed: true })}
                />
            </Callout>
        ),
        negativeNet: (
            <Callout tone="error" text={t('payroll.settle.negativeNet')} />
        ),
    }
    return waitsFor.map(
        (blocker) =>
            Boolean(questions[blocker]) && (
                <View key={blocker} style={layout.padded}>
                    {questions[blocker]}
                </View>
            ),
    )
}
