import { reviewOptions } from '@staff/core/attendance/review'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTask } from '@/api/useTask'
import { useWrite } from '@/api/useWrite'
import { layout } from '@/components/layout'
import { WriteButton } from '@/components/WriteButton'
import {
    RecordDialog,
    type RecordQuestion,
    type ReviewedRecord,
} from './RecordDialog'
import { useDecision } from './useDecision'

interface RecordActionsProps {
    readonly record: ReviewedRecord
    /** Only what settles a review; the rest is on the record's own page. */
    readonly brief?: boolean
    /** The last change to it was to accept or reject it. */
    readonly undoable?: boolean
}

export function RecordActions({
    record,
    brief = false,
    undoable = false,
}: RecordActionsProps): ReactNode {
    const { t } = useTranslation()
    const [question, setQuestion] = useState<RecordQuestion | null>(null)
    const task = useTask()
    const decideOn = useDecision(record.id)
    const undo = useWrite('undoDecision')
    const { accept, edit, addPartner, reject } = reviewOptions(record)

    function decide(
        outcome: 'accepted' | 'rejected',
        allowPhone?: boolean,
    ): void {
        task.start(() => decideOn(outcome, { allowPhone }))
    }

    const buttons = [
        undoable && {
            label: t('attendance.undoDecision'),
            onPress: () => {
                task.start(() => undo({ recordId: record.id }))
            },
        },
        reject && {
            label: t('attendance.reject'),
            onPress: () => {
                if (reject === 'tap') decide('rejected')
                else setQuestion(reject)
            },
        },
        edit &&
            !brief && {
                label: t('attendance.editTime'),
                onPress: () => {
                    setQuestion('edit')
                },
            },
        addPartner &&
            !(brief && accept) && {
                label: t(`attendance.addPartner.${record.kind}`),
                isMain: !accept,
                onPress: () => {
                    setQuestion('addPartner')
                },
            },
        accept &&
            record.flagReason === 'shared_phone' && {
                label: t('attendance.allowPhone'),
                onPress: () => {
                    decide('accepted', true)
                },
            },
        accept && {
            label: t('attendance.accept'),
            isMain: true,
            onPress: () => {
                decide('accepted')
            },
        },
    ].filter((button) => !!button)

    return (
        <View style={layout.actions}>
            {buttons.map(({ label, isMain, onPress }) => (
                <WriteButton
                    key={label}
                    mode={isMain ? 'contained' : 'outlined'}
                    disabled={task.pending}
                    onPress={onPress}
                >
                    {label}
                </WriteButton>
            ))}
            {question && (
                <RecordDialog
                    record={record}
                    question={question}
                    onChange={setQuestion}
                />
            )}
        </View>
    )
}
