import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { useFailure } from '@/api/useFailure'
import { AppDialog } from './AppDialog'
import { Button } from './Button'
import { Callout } from './Callout'
import { WriteButton } from './WriteButton'

interface ConfirmDialogProps {
    readonly title: string
    readonly text?: string
    readonly confirmLabel: string
    /** The dialog closes when this succeeds, and shows why when it fails. */
    readonly onConfirm: () => Promise<unknown>
    readonly onClose: () => void
    readonly children?: ReactNode
}

export function ConfirmDialog({
    title,
    text,
    confirmLabel,
    onConfirm,
    onClose,
    children,
}: ConfirmDialogProps): ReactNode {
    const { t } = useTranslation()
    const [pending, setPending] = useState(false)
    const [failure, setFailure] = useFailure()

    function confirm(): void {
        setPending(true)
        setFailure(null)
        onConfirm().then(onClose, (error: unknown) => {
            setFailure(error)
            setPending(false)
        })
    }

    return (
        <AppDialog
            title={title}
            onClose={onClose}
            busy={pending}
            notice={failure && <Callout tone="error" text={failure.text} />}
            actions={
                <>
                    <Button disabled={pending} onPress={onClose}>
                        {t('common.cancel')}
                    </Button>
                    <WriteButton
                        mode="contained"
                        loading={pending}
                        onPress={confirm}
                    >
                        {confirmLabel}
                    </WriteButton>
                </>
            }
        >
            {text !== undefined && <Text variant="bodyMedium">{text}</Text>}
            {children}
        </AppDialog>
    )
}
