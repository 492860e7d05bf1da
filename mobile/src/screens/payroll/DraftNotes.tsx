import type { DraftNote } from '@staff/core/contract/payDraft'
import type { StubReview } from '@staff/core/contract/payroll'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from 'react-native-paper'
import { Callout } from '@/components/Callout'
import { layout } from '@/components/layout'
import { SectionTitle } from '@/components/SectionTitle'
import { DialogButton } from './DialogButton'
import { LineDialog, PayDateDialog } from './DraftDialogs'

interface DraftNotesProps {
    readonly stub: StubReview
}

/** What a draft points out without holding it up. */
export function DraftNotes({ stub }: DraftNotesProps): ReactNode {
    const { t } = useTranslation()
    if (stub.notes.length === 0) return null

    function actionFor({ kind, date }: DraftNote): ReactNode {
        if (kind === 'longSession') {
            const onPress = (): void => {
                router.navigate(
                    `/owner/attendance?date=${date}&membershipId=${stub.membershipId}`,
                )
            }
            return (
                <Button onPress={onPress}>
                    {t('payroll.notes.seeRecords')}
                </Button>
            )
        }
        if (kind === 'beforeApp') {
            return (
                <DialogButton label={t('payroll.line.add')}>
                    {(onClose) => (
                        <LineDialog
                            stub={stub}
                            name={t('payroll.notes.earlierWork', { date })}
                            onClose={onClose}
                        />
                    )}
                </DialogButton>
            )
        }
        return (
            kind === 'leaverDeadline' &&
            stub.payDate > date && (
                <DialogButton label={t('payroll.payDate.change')}>
                    {(onClose) => (
                        <PayDateDialog
                            stub={stub}
                            suggested={date}
                            onClose={onClose}
                        />
                    )}
                </DialogButton>
            )
        )
    }

    return (
        <>
            <SectionTitle title={t('payroll.notes.title')} />
            <View style={layout.padded}>
                {stub.notes.map((note, index) => (
                    <Callout
                        key={`${note.kind}${index}`}
                        tone="info"
                        text={t(`payroll.notes.${note.kind}`, note)}
                    >
                        {actionFor(note)}
                    </Callout>
                ))}
            </View>
        </>
    )
}
