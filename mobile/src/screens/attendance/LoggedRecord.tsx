import { reviewOptions } from '@staff/core/attendance/review'
import type { Day } from '@staff/core/time/seoul'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { layout } from '@/components/layout'
import { SwipeRow } from '@/components/SwipeRow'
import { RecordActions } from './RecordActions'
import {
    RecordDialog,
    type RecordQuestion,
    type ReviewedRecord,
} from './RecordDialog'
import { RecordRow } from './RecordRow'
import { AskToChangeDialog } from './TimeDialog'

interface LoggedRecordProps {
    readonly record: ReviewedRecord
    readonly date: Day
}

/** An in or an out in the owner's log: swipe or press to edit or reject it. A flagged one has Accept and Reject. */
export function OwnersRecord({ record, date }: LoggedRecordProps): ReactNode {
    const { t } = useTranslation()
    const [question, setQuestion] = useState<RecordQuestion | null>(null)
    const { edit, reject } = reviewOptions(record)
    const named = {
        record: t('attendance.recordOf', {
            ...record,
            kind: t(`attendance.kind.${record.kind}`),
        }),
    }
    return (
        <>
            <SwipeRow
                change={
                    edit
                        ? {
                              icon: 'pencil-outline',
                              label: t('attendance.editNamed', named),
                              onAction: () => {
                                  setQuestion('edit')
                              },
                          }
                        : undefined
                }
                remove={
                    reject
                        ? {
                              icon: 'close-circle-outline',
                              label: t('attendance.rejectNamed', named),
                              onAction: () => {
                                  setQuestion(
                                      reject === 'tap' ? 'reason' : reject,
                                  )
                              },
                          }
                        : undefined
                }
            >
                <RecordRow record={record} date={date} />
            </SwipeRow>
            {record.awaitsReview && (
                <View style={layout.padded}>
                    <RecordActions brief record={record} />
                </View>
            )}
            {question && (
                <RecordDialog
                    record={record}
                    question={question}
                    onChange={setQuestion}
                />
            )}
        </>
    )
}

/** An in or an out in the worker's own log: swipe or press to ask for another time. */
export function OwnRecord({ record, date }: LoggedRecordProps): ReactNode {
    const { t } = useTranslation()
    const [isAsking, setAsking] = useState(false)
    const ask = {
        icon: 'pencil-outline',
        label: t('corrections.askAbout', {
            kind: t(`attendance.kind.${record.kind}`),
            time: record.time,
        }),
        onAction: () => {
            setAsking(true)
        },
    }
    return (
        <>
            <SwipeRow change={reviewOptions(record).edit ? ask : undefined}>
                <RecordRow record={record} date={date} />
            </SwipeRow>
            {isAsking && (
                <AskToChangeDialog
                    record={record}
                    onClose={() => {
                        setAsking(false)
                    }}
                />
            )}
        </>
    )
}
