import type { WeekSchedule } from '@staff/core/contract/schedule'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useWrite } from '@/api/useWrite'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { FieldNote } from '@/components/form/FieldNote'
import { layout } from '@/components/layout'
import { WriteButton } from '@/components/WriteButton'
import { report } from '@/state/snackbar'

interface WeekActionsProps {
    readonly schedule: WeekSchedule
}

export function WeekActions({
    schedule: { storeId, week, shifts },
}: WeekActionsProps): ReactNode {
    const { t } = useTranslation()
    const copyLastWeek = useWrite('copyLastWeek')
    const publishWeek = useWrite('publishWeek')
    const [asking, setAsking] = useState<'copy' | 'publish'>()
    const drafts = shifts.filter(({ published }) => !published).length
    const close = (): void => {
        setAsking(undefined)
    }

    async function copy(): Promise<void> {
        const { copied, skipped } = await copyLastWeek({ storeId, week })
        if (skipped > 0) report(t('schedule.copy.partly', { copied, skipped }))
        else if (copied > 0) report(t('schedule.copy.done', { copied }))
        else report(t('schedule.copy.nothing'))
    }

    async function publish(): Promise<void> {
        await publishWeek({ storeId, week })
        report(t('schedule.publish.done'))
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
                <WriteButton
                    mode="outlined"
                    style={styles.button}
                    onPress={() => {
                        setAsking('copy')
                    }}
                >
                    {t('schedule.copy.action')}
                </WriteButton>
                <WriteButton
                    mode="contained"
                    disabled={drafts === 0}
                    style={styles.button}
                    onPress={() => {
                        setAsking('publish')
                    }}
                >
                    {drafts > 0
                        ? t('schedule.publish.counted', { drafts })
                        : t('schedule.publish.action')}
                </WriteButton>
            </View>
            {asking === 'copy' && (
                <ConfirmDialog
                    title={t('schedule.copy.action')}
                    text={t('schedule.copy.text', { week })}
                    confirmLabel={t('schedule.copy.confirm')}
                    onConfirm={copy}
                    onClose={close}
                />
            )}
            {asking === 'publish' && (
                <ConfirmDialog
                    title={t('schedule.publish.title', { week })}
                    text={t('schedule.publish.text')}
                    confirmLabel={t('schedule.publish.action')}
                    onConfirm={publish}
                    onClose={close}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } })
