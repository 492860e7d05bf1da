import type { PressReply } from '@staff/core/contract/clock'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { Button } from '@/components/Button'
import { AppDialog } from '@/components/AppDialog'
import { Callout } from '@/components/Callout'
import { useSharedWords } from '@/i18n/language'

interface AnswerDialogProps {
    readonly reply: PressReply
    readonly storeName: string
    readonly onScan?: () => void
    readonly onForgot?: () => void
    readonly onClose: () => void
}

/** A press that was flagged or rejected: what happened, and what to do next. */
export function AnswerDialog({
    reply: { kind, time, flagReason, rejectReason, distanceM },
    storeName,
    onScan,
    onForgot,
    onClose,
}: AnswerDialogProps): ReactNode {
    const { t } = useTranslation()
    const words = useSharedWords()
    const close = (
        <Button mode="contained" onPress={onClose}>
            {t('common.close')}
        </Button>
    )
    if (flagReason) {
        return (
            <AppDialog
                title={t(`clock.done.${kind}`, { time })}
                onClose={onClose}
                actions={close}
            >
                <Callout
                    tone="warning"
                    text={words(`clock.cause.${flagReason}`)}
                />
                <Text variant="bodyMedium">{t('clock.ownerWillCheck')}</Text>
            </AppDialog>
        )
    }
    if (rejectReason && rejectReason !== 'outside') {
        return (
            <AppDialog
                title={t('clock.notRecorded')}
                onClose={onClose}
                actions={close}
            >
                <Callout
                    tone="error"
                    text={words(`clock.cause.${rejectReason}`)}
                />
                <Text variant="bodyMedium">
                    {t(`clock.afterBadCode.${rejectReason}`)}
                </Text>
            </AppDialog>
        )
    }
    return (
        <AppDialog
            title={words('clock.cause.outside')}
            onClose={onClose}
            actions={close}
        >
            <Text variant="bodyMedium">
                {t('clock.outside', {
                    storeName,
                    metres: Math.ceil(distanceM ?? 0),
                })}
            </Text>
            {onScan && (
                <Button mode="outlined" onPress={onScan}>
                    {t('clock.scan')}
                </Button>
            )}
            {kind === 'out' && onForgot && (
                <Button mode="outlined" onPress={onForgot}>
                    {t('clock.forgot')}
                </Button>
            )}
        </AppDialog>
    )
}
