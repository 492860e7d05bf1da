import type { Month } from '@staff/core/time/seoul'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { call } from '@/api/client'
import { useTask } from '@/api/useTask'
import { AppDialog } from '@/components/AppDialog'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { WriteButton } from '@/components/WriteButton'
import { shareFile } from '@/services/files'
import { useOffline } from '@/state/connection'

interface LedgerActionProps {
    readonly storeId: string
    readonly month: Month
}

/** Exports the wage ledger of the month on show, or of its year. */
export function LedgerAction({ storeId, month }: LedgerActionProps): ReactNode {
    const { t } = useTranslation()
    const offline = useOffline()
    const task = useTask()
    const [isOpen, setOpen] = useState(false)
    const year = month.slice(0, 4)
    const close = (): void => {
        setOpen(false)
    }
    const choice = (
        label: string,
        period: { month: Month } | { year: string },
    ): ReactNode => (
        <WriteButton
            mode="outlined"
            disabled={task.pending}
            onPress={() => {
                task.start(() =>
                    call('payrollCsv', { storeId, ...period })
                        .then(shareFile)
                        .then(close),
                )
            }}
        >
            {label}
        </WriteButton>
    )
    return (
        <>
            <IconButton
                icon="tray-arrow-down"
                accessibilityLabel={t('common.exportCsv')}
                disabled={offline}
                onPress={() => {
                    setOpen(true)
                }}
            />
            {isOpen && (
                <AppDialog
                    title={t('payroll.ledger.title')}
                    onClose={close}
                    actions={
                        <Button onPress={close}>{t('common.cancel')}</Button>
                    }
                >
                    <Text variant="bodyMedium">{t('payroll.ledger.text')}</Text>
                    {choice(t('payroll.ledger.month', { month }), { month })}
                    {choice(t('payroll.ledger.year', { year }), { year })}
                </AppDialog>
            )}
        </>
    )
}
