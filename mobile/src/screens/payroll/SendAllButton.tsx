import type { ListedStub } from '@staff/core/contract/payStub'
import type { Month } from '@staff/core/time/seoul'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWrite } from '@/api/useWrite'
import { WriteButton } from '@/components/WriteButton'
import { report } from '@/state/snackbar'
import { SendDialog } from './SendDialog'

interface SendAllButtonProps {
    readonly storeId: string
    readonly month: Month
    readonly ready: readonly ListedStub[]
}

export function SendAllButton({
    storeId,
    month,
    ready,
}: SendAllButtonProps): ReactNode {
    const { t } = useTranslation()
    const sendReady = useWrite('sendReadyStubs')
    const [isOpen, setOpen] = useState(false)
    const label = t('payroll.send.all', { count: ready.length })
    return (
        <>
            <WriteButton
                mode="contained"
                icon="send"
                accessibilityLabel={label}
                onPress={() => {
                    setOpen(true)
                }}
            >
                {label}
            </WriteButton>
            {isOpen && (
                <SendDialog
                    stubs={ready}
                    onSend={async (shown) => {
                        const { sent } = await sendReady({
                            storeId,
                            month,
                            versions: shown.map(({ version }) => version),
                        })
                        report(
                            t(
                                sent < shown.length
                                    ? 'payroll.send.changed'
                                    : 'payroll.send.done',
                                { count: sent },
                            ),
                        )
                    }}
                    onClose={() => {
                        setOpen(false)
                    }}
                />
            )}
        </>
    )
}
