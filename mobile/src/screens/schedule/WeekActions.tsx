import type { AddedDrafts, WeekSchedule } from '@staff/core/contract/schedule'
import type { Day } from '@staff/core/time/seoul'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useTask } from '@/api/useTask'
import { useWrite } from '@/api/useWrite'
import { AppDialog } from '@/components/AppDialog'
import { Button } from '@/components/Button'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { DialogButton } from '@/components/DialogButton'
import { FieldNote } from '@/components/form/FieldNote'
import { layout } from '@/components/layout'
import { TaskButton } from '@/components/TaskButton'
import { WriteButton } from '@/components/WriteButton'
import { report } from '@/state/snackbar'

interface WeekActionsProps {
    readonly schedule: WeekSchedule
}

export function WeekActions({
    schedule: { storeId, week, shifts },
}: WeekActionsProps): ReactNode {
    const { t } = useTranslation()
    const writes = {
        copy: useWrite('copyLastWeek'),
        fill: useWrite('fillFromAgreedWeeks'),
    }
    const removeAdded = useWrite('removeAddedDrafts')
    const publishWeek = useWrite('publishWeek')
    const undoing = useTask()
    const [added, setAdded] = useState<AddedDrafts & { week: Day }>()
    const drafts = shifts.filter(({ published }) => !published).length

    async function add(way: keyof typeof writes): Promise<void> {
        const result = await writes[way]({ storeId, week })
        if (result.copied > 0) setAdded({ ...result, week })
        else
            report(
                t(
                    result.skipped > 0
                        ? 'schedule.added.allSkipped'
                        : `schedule.${way}.nothing`,
                ),
            )
    }
    const close = (): void => {
        setAdded(undefined)
    }

    return (
        <>
            <FieldNote
                hint={t(
                    drafts > 0
                        ? 'schedule.grid.draftHint'
                        : 'schedule.grid.tapHint',
                )}
            />
            <View style={layout.wrap}>
                <TaskButton
                    mode="outlined"
                    style={styles.button}
                    label={t('schedule.fill.action')}
                    work={() => add('fill')}
                />
                <TaskButton
                    mode="outlined"
                    style={styles.button}
                    label={t('schedule.copy.action')}
                    work={() => add('copy')}
                />
                {drafts > 0 && (
                    <DialogButton
                        mode="contained"
                        style={styles.button}
                        label={t('schedule.publish.counted', { drafts })}
                    >
                        {(onClose) => (
                            <ConfirmDialog
                                title={t('schedule.publish.title', { week })}
                                text={t('schedule.publish.text')}
                                confirmLabel={t('schedule.publish.action')}
                                onConfirm={async () => {
                                    await publishWeek({ storeId, week })
                                    report(t('schedule.publish.done'))
                                }}
                                onClose={onClose}
                            />
                        )}
                    </DialogButton>
                )}
            </View>
            {added && (
                <AppDialog
                    title={t('schedule.added.title', { count: added.copied })}
                    busy={undoing.pending}
                    onClose={close}
                    actions={
                        <>
                            <WriteButton
                                loading={undoing.pending}
                                onPress={() => {
                                    undoing.start(() =>
                                        removeAdded({
                                            storeId,
                                            week: added.week,
                                            batch: added.batch,
                                        }).then(close),
                                    )
                                }}
                            >
                                {t('common.undo')}
                            </WriteButton>
                            <Button mode="contained" onPress={close}>
                                {t('schedule.added.keep')}
                            </Button>
                        </>
                    }
                >
                    <Text variant="bodyMedium">
                        {added.byMember
                            .map(({ name, count }) => `${name} ${count}`)
                            .join(', ')}
                    </Text>
                    {added.skipped > 0 && (
                        <Text variant="bodyMedium">
                            {t('schedule.added.skipped', {
                                skipped: added.skipped,
                            })}
                        </Text>
                    )}
                </AppDialog>
            )}
        </>
    )
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } })
