import type { DraftNote } from '@staff/core/contract/payDraft'
import type { StubReview } from '@staff/core/contract/payroll'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from 'react-native-paper'
import { useWrite } from '@/api/useWrite'
import { Callout } from '@/components/Callout'
import { layout } from '@/components/layout'
import { SectionTitle } from '@/components/SectionTitle'
import { DialogButton } from '@/components/DialogButton'
import { LineDialog } from './DraftDialogs'
import { TaskButton } from '@/components/TaskButton'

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
                    router.navigate(
                        `/owner/attendance?date=${date}&membershipId=${stub.membershipId}`,
                    )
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
    if (stub.notes.length === 0) return null
    return (
        <>
            <SectionTitle title={t('payroll.notes.title')} />
            <View style={layout.padded}>
                {stub.notes.map((note, index) => (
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
