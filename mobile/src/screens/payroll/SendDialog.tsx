import type { ListedStub } from '@staff/core/contract/payroll'
import { monthOf } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { Callout } from '@/components/Callout'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { layout } from '@/components/layout'
import { useFormats } from '@/i18n/language'
import { useToday } from '@/state/useNow'

export type StubToSend = Pick<
    ListedStub,
    'id' | 'name' | 'month' | 'net' | 'payDate' | 'lowWage' | 'version'
>

interface SendDialogProps {
    /** As they were when the dialog opened: what is sent is what it shows. */
    readonly stubs: readonly StubToSend[]
    readonly onSend: () => Promise<unknown>
    readonly onClose: () => void
}

export function SendDialog({
    stubs,
    onSend,
    onClose,
}: SendDialogProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const format = useFormats()
    const thisMonth = monthOf(useToday())
    return (
        <ConfirmDialog
            title={t('payroll.send.title', { count: stubs.length })}
            text={t('payroll.send.text')}
            confirmLabel={t('payroll.send.confirm')}
            onConfirm={onSend}
            onClose={onClose}
        >
            {stubs.some(({ month }) => month >= thisMonth) && (
                <Callout tone="warning" text={t('payroll.send.early')} />
            )}
            {stubs.map(({ id, name, net, payDate, lowWage }) => (
                <View key={id}>
                    <View style={layout.row}>
                        <Text variant="titleSmall" style={layout.grow}>
                            {name}
                        </Text>
                        <Text variant="titleSmall" style={layout.figure}>
                            {format.won(net)}
                        </Text>
                    </View>
                    <Text variant="bodySmall">
                        {t('payroll.send.payOn', { payDate })}
                    </Text>
                    {lowWage && !lowWage.added && (
                        <Text
                            variant="bodySmall"
                            style={{ color: colors.tertiary }}
                        >
                            {t('payroll.send.lowWage', lowWage)}
                        </Text>
                    )}
                </View>
            ))}
        </ConfirmDialog>
    )
}
