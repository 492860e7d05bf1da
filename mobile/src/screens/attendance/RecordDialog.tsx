import type {
    ClockRecord,
    RecordInContext,
} from '@staff/core/contract/attendance'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { useWrite } from '@/api/useWrite'
import { Button } from '@/components/Button'
import { report } from '@/state/snackbar'
import { RejectDialog } from './RejectDialog'
import { TimeDialog } from './TimeDialog'

export type RecordQuestion = 'edit' | 'addPartner' | 'rightTime' | 'reason'

/** A record with what the owner's dialogs need around it. */
export type ReviewedRecord = ClockRecord &
    Pick<RecordInContext, 'name' | 'shift' | 'partner' | 'awaitsReview'>

interface RecordDialogProps {
    readonly record: ReviewedRecord
    readonly question: RecordQuestion
    readonly onChange: (question: RecordQuestion | null) => void
}

export function RecordDialog({
    record,
    question,
    onChange,
}: RecordDialogProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const isAdding = question === 'addPartner'
    const write = useWrite(isAdding ? 'addMissingRecord' : 'editRecord')
    const { id: recordId, kind, name, time, shift, partner, status } = record
    const onClose = (): void => {
        onChange(null)
    }
    if (question === 'reason')
        return <RejectDialog record={record} onClose={onClose} />

    const asked = {
        edit: { title: t('attendance.editTime'), suggested: time },
        addPartner: {
            title: t(`attendance.addPartner.${kind}`),
            suggested: shift?.[kind === 'in' ? 'end' : 'start'] ?? time,
        },
        rightTime: {
            title: t('attendance.rightTimeTitle'),
            suggested: Math.min(shift?.end ?? time, time),
        },
    }[question]
    const accepts = status === 'flagged' && !isAdding
    return (
        <TimeDialog
            {...asked}
            text={t('attendance.recordOf', {
                name,
                kind: t(`attendance.kind.${kind}`),
                time,
            })}
            otherEnd={isAdding ? time : partner?.time}
            reasonHint={t('attendance.reasonHint')}
            submitLabel={accepts ? t('attendance.saveAndAccept') : undefined}
            onSave={async (change) => {
                await write({ recordId, ...change })
                report(t(accepts ? 'attendance.accepted' : 'common.saved'))
            }}
            onClose={onClose}
        >
            {question === 'rightTime' && (
                <Button
                    textColor={colors.error}
                    onPress={() => {
                        onChange('reason')
                    }}
                >
                    {t('attendance.leaveUnpaid')}
                </Button>
            )}
        </TimeDialog>
    )
}
