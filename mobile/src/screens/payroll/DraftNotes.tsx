import type { DraftNote } from '@staff/core/contract/payDraft'
import type { StubReview } from '@staff/core/contract/payStub'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useWrite } from '@/api/useWrite'
import { Button } from '@/components/Button'
import { Callout } from '@/components/Callout'
import { DialogButton } from '@/components/DialogButton'
import { layout } from '@/components/layout'
import { SectionTitle } from '@/components/SectionTitle'
import { TaskButton } from '@/components/TaskButton'
import { AgreedWeekButton } from '@/screens/terms/PayDialog'
import { linkTo } from '@/state/useLinkedDay'
import { LineDialog } from './DraftDialogs'

interface DraftNotesProps {
    readonly stub: StubReview
}

interface NoteProps extends DraftNotesProps {
    readonly note: DraftNote
}

function Note({ stub, note }: NoteProps): ReactNode {
    const { t } = useTranslation()
    const adjust = useWrite('adjustDraft')
    const { kind, date } = note
    const actions: Partial<Record<DraftNote['kind'], ReactNode>> = {
        longSession: (
            <Button
                onPress={() => {
                    router.navigate({
                        pathname: '/owner/attendance',
                        params: linkTo({
                            date,
                            membershipId: stub.membershipId,
                        }),
                    })
                }}
            >
                {t('payroll.notes.seeRecords')}
            </Button>
        ),
        beforeApp: (
            <DialogButton label={t('payroll.line.add')}>
                {(onClose) => (
                    <LineDialog
                        stub={stub}
                        name={t('payroll.notes.earlierWork', { date })}
                        onClose={onClose}
                    />
                )}
            </DialogButton>
        ),
        leaverDeadline: stub.payDate > date && (
            <TaskButton
                label={t('payroll.notes.payByThen')}
                work={() => adjust({ stubId: stub.id, payDate: date })}
            />
        ),
    }
    return (
        <Callout tone="info" text={t(`payroll.notes.${kind}`, note)}>
            {actions[kind]}
        </Callout>
    )
}

/** What a draft points out without holding it up. */
export function DraftNotes({ stub }: DraftNotesProps): ReactNode {
    const { t } = useTranslation()
    const itemise = useWrite('itemiseDeductions')
    const {
        id: stubId,
        membershipId,
        month,
        notes,
        itemisedNet,
        lacksAgreedWeek,
        missingRates,
        waitsFor,
    } = stub
    const usesEarlierRates =
        missingRates.length > 0 && !waitsFor.includes('ratesUnknown')
    if (
        notes.length === 0 &&
        itemisedNet === null &&
        !lacksAgreedWeek &&
        !usesEarlierRates
    )
        return null
    return (
        <>
            <SectionTitle title={t('payroll.notes.title')} />
            <View style={layout.padded}>
                {itemisedNet !== null && (
                    <Callout
                        tone="warning"
                        text={t('payroll.notes.flatRate', {
                            itemisedNet,
                            net: stub.net,
                        })}
                    >
                        <TaskButton
                            label={t('payroll.notes.itemise')}
                            work={() => itemise({ stubId })}
                        />
                    </Callout>
                )}
                {lacksAgreedWeek && (
                    <Callout tone="info" text={t('terms.week.missing')}>
                        <AgreedWeekButton
                            membershipId={membershipId}
                            label={t('terms.week.set')}
                        />
                    </Callout>
                )}
                {usesEarlierRates && (
                    <Callout
                        tone="info"
                        text={t('payroll.notes.earlierRates', {
                            year: month.slice(0, 4),
                        })}
                    />
                )}
                {notes.map((note, index) => (
                    <Note
                        key={`${note.kind}${index}`}
                        stub={stub}
                        note={note}
                    />
                ))}
            </View>
        </>
    )
}
