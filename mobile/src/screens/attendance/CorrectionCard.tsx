import { Reason } from '@staff/core/contract/attendance'
import type { CorrectionRequest } from '@staff/core/contract/correctionRequests'
import { orBlank } from '@staff/core/contract/fields'
import { minutesIn } from '@staff/core/time/interval'
import { dayOf } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card, Text, useTheme } from 'react-native-paper'
import { z } from 'zod'
import { useApiForm } from '@/api/useApiForm'
import { useWrite } from '@/api/useWrite'
import { DialogButton } from '@/components/DialogButton'
import { FormDialog } from '@/components/form/FormDialog'
import { TextField } from '@/components/form/TextField'
import { layout } from '@/components/layout'
import { TaskButton } from '@/components/TaskButton'
import { useFormats, useSharedWords } from '@/i18n/language'
import { report } from '@/state/snackbar'
import { TimeDialog } from './TimeDialog'
import { WorkDialog } from './WorkDialogs'

interface RequestProps {
    readonly request: CorrectionRequest
}

function ChangeDialog({
    request,
    onClose,
}: RequestProps & { readonly onClose: () => void }): ReactNode {
    const { t } = useTranslation()
    const accept = useWrite('acceptCorrectionRequest')
    const { id: correctionRequestId, name, time, end } = request
    const dialog = {
        title: t('corrections.change'),
        text: name,
        reasonHint: t('attendance.reasonHint'),
        submitLabel: t('attendance.saveAndAccept'),
        onClose,
    }
    return end === null ? (
        <TimeDialog
            {...dialog}
            suggested={time}
            onSave={(change) => accept({ correctionRequestId, ...change })}
        />
    ) : (
        <WorkDialog
            {...dialog}
            when={{ start: time, end }}
            onSave={({ start, ...work }) =>
                accept({ correctionRequestId, time: start, ...work })
            }
        />
    )
}

const Refusing = z.object({ reason: orBlank(Reason) })

function TurnDownDialog({
    request,
    onClose,
}: RequestProps & { readonly onClose: () => void }): ReactNode {
    const { t } = useTranslation()
    const reject = useWrite('rejectCorrectionRequest')
    const form = useApiForm(Refusing, { reason: '' }, async ({ reason }) => {
        await reject({ correctionRequestId: request.id, reason })
        onClose()
    })
    return (
        <FormDialog
            title={t('requests.rejectTitle')}
            form={form}
            submitLabel={t('requests.reject')}
            onClose={onClose}
        >
            <TextField
                control={form.control}
                name="reason"
                label={t('attendance.optionalReason')}
                hint={t('attendance.reasonHint')}
            />
        </FormDialog>
    )
}

function Answers({ request }: RequestProps): ReactNode {
    const { t } = useTranslation()
    const accept = useWrite('acceptCorrectionRequest')
    return (
        <>
            <DialogButton label={t('requests.reject')}>
                {(onClose) => (
                    <TurnDownDialog request={request} onClose={onClose} />
                )}
            </DialogButton>
            <DialogButton mode="outlined" label={t('corrections.change')}>
                {(onClose) => (
                    <ChangeDialog request={request} onClose={onClose} />
                )}
            </DialogButton>
            <TaskButton
                mode="contained"
                label={t('attendance.accept')}
                work={async () => {
                    await accept({ correctionRequestId: request.id })
                    report(t('corrections.accepted'))
                }}
            />
        </>
    )
}

interface CorrectionCardProps extends RequestProps {
    /** The worker sees what they asked for, and can take it back. */
    readonly isOwn?: boolean
    readonly storeName?: string
}

/** A waiting correction request, with its shift and the presses that were refused around it. */
export function CorrectionCard({
    request,
    isOwn = false,
    storeName,
}: CorrectionCardProps): ReactNode {
    const { t } = useTranslation()
    const words = useSharedWords()
    const format = useFormats()
    const quiet = { color: useTheme().colors.onSurfaceVariant }
    const cancel = useWrite('cancelCorrectionRequest')
    const { id, name, record, time, end, reason, shift, attempts } = request
    const work = { start: time, end: end ?? time }
    return (
        <Card mode="outlined" style={layout.card}>
            <View style={styles.content}>
                {!isOwn && (
                    <Text variant="titleMedium">
                        {[name, storeName].filter(Boolean).join(' · ')}
                    </Text>
                )}
                <Text variant="bodyLarge" style={layout.figure}>
                    {record
                        ? t('corrections.moved', {
                              kind: t(`attendance.kind.${record.kind}`),
                              from: record.time,
                              to: time,
                          })
                        : t('corrections.added', {
                              date: dayOf(time),
                              span: format.span(work),
                              minutes: Math.round(minutesIn(work)),
                          })}
                </Text>
                <Text variant="bodyMedium">{`“${reason}”`}</Text>
                <Text variant="bodyMedium" style={quiet}>
                    {shift
                        ? `${shift.name} ${format.span(shift)}`
                        : words('clock.unscheduled')}
                </Text>
                {attempts.map(({ id: key, time: tried, rejectReason }) => (
                    <Text key={key} variant="bodyMedium" style={quiet}>
                        {t('corrections.attempt', {
                            time: tried,
                            cause:
                                rejectReason &&
                                words(`clock.cause.${rejectReason}`),
                        })}
                    </Text>
                ))}
                <View style={layout.actions}>
                    {isOwn ? (
                        <TaskButton
                            label={t('requests.cancel')}
                            work={() => cancel({ correctionRequestId: id })}
                        />
                    ) : (
                        <Answers request={request} />
                    )}
                </View>
            </View>
        </Card>
    )
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: 16, paddingVertical: 12, gap: 4 },
})
