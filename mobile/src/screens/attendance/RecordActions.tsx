import { reviewOptions } from '@staff/core/attendance/review'
import type { RecordInContext } from '@staff/core/contract/attendance'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTask } from '@/api/useTask'
import { useWrite } from '@/api/useWrite'
import { layout } from '@/components/layout'
import { WriteButton } from '@/components/WriteButton'
import { report } from '@/state/snackbar'
import { RecordDialog, type RecordQuestion } from './RecordDialog'

interface RecordActionsProps {
    readonly record: RecordInContext
    /** Only what settles a review; the rest is on the record's own page. */
    readonly brief?: boolean
}

export function RecordActions({
    record,
    brief = false,
}: RecordActionsProps): ReactNode {
    const { t } = useTranslation()
    const [question, setQuestion] = useState<RecordQuestion | null>(null)
    const task = useTask()
    const writes = {
        accepted: useWrite('acceptRecord'),
        rejected: useWrite('rejectRecord'),
    }
    const { accept, edit, addPartner, reject } = reviewOptions(record)

    function decide(outcome: keyof typeof writes): void {
        task.start(async () => {
            await writes[outcome]({ recordId: record.id })
            report(t(`attendance.${outcome}`))
        })
    }

    const buttons = [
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
        accept && {
            label: t('attendance.accept'),
            isMain: true,
            onPress: () => {
                decide('accepted')
            },
        },
    ].filter((button) => !!button)

    return (
        <View style={[layout.wrap, styles.buttons]}>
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

const styles = StyleSheet.create({ buttons: { justifyContent: 'flex-end' } })
