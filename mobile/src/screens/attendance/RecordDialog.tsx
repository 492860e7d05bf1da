import type { RecordInContext } from '@staff/core/contract/attendance'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, useTheme } from 'react-native-paper'
import { RejectDialog } from './RejectDialog'
import { TimeDialog } from './TimeDialog'

export type RecordQuestion = 'edit' | 'addPartner' | 'rightTime' | 'reason'

interface RecordDialogProps {
    readonly record: RecordInContext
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
    const { id, kind, name, time, shift } = record
    const onClose = (): void => {
        onChange(null)
    }
    const common = {
        recordId: id,
        text: t('attendance.recordOf', {
            name,
            kind: t(`attendance.kind.${kind}`),
            time,
        }),
        onClose,
    }
    switch (question) {
        case 'reason':
            return <RejectDialog record={record} onClose={onClose} />
        case 'edit':
            return (
                <TimeDialog
                    {...common}
                    route="editRecord"
                    title={t('attendance.editTime')}
                    suggested={time}
                />
            )
        case 'addPartner':
            return (
                <TimeDialog
                    {...common}
                    route="addMissingRecord"
                    title={t(`attendance.addPartner.${kind}`)}
                    suggested={shift?.[kind === 'in' ? 'end' : 'start'] ?? time}
                />
            )
        case 'rightTime':
            return (
                <TimeDialog
                    {...common}
                    route="editRecord"
                    title={t('attendance.rightTimeTitle')}
                    suggested={Math.min(shift?.end ?? time, time)}
                >
                    <Button
                        textColor={colors.error}
                        onPress={() => {
                            onChange('reason')
                        }}
                    >
                        {t('attendance.leaveUnpaid')}
                    </Button>
                </TimeDialog>
            )
    }
}
