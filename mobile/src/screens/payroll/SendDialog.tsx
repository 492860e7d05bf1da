import type { ListedStub } from '@staff/core/contract/payStub'
import { stillToPay } from '@staff/core/pay/paidSoFar'
import { monthOf } from '@staff/core/time/seoul'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { Callout } from '@/components/Callout'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { layout } from '@/components/layout'
import { useFormats } from '@/i18n/language'
import { useToday } from '@/state/useNow'

type StubToSend = Omit<ListedStub, 'findings'>

interface SendDialogProps {
    readonly stubs: readonly StubToSend[]
    readonly onSend: (stubs: readonly StubToSend[]) => Promise<unknown>
    readonly onClose: () => void
}

export function SendDialog({
    stubs: live,
    onSend,
    onClose,
}: SendDialogProps): ReactNode {
    // What is sent is what the owner saw. Figures that change are shown only once a send has been refused for it.
    const [stubs, setStubs] = useState(live)
    const [wasRefused, setRefused] = useState(false)
    if (
        wasRefused &&
        live.some(({ version }, index) => version !== stubs[index]?.version)
    ) {
        setStubs(live)
        setRefused(false)
    }
    const send = (): Promise<unknown> =>
        onSend(stubs).catch((error: unknown) => {
            setRefused(true)
            throw error
        })
    const { t } = useTranslation()
    const { colors } = useTheme()
    const format = useFormats()
    const thisMonth = monthOf(useToday())
    return (
        <ConfirmDialog
            title={t('payroll.send.title', { count: stubs.length })}
            text={[
                stubs.some(({ accountDeleted }) => !accountDeleted) &&
                    t('payroll.send.notified'),
                t('payroll.send.text'),
            ]
                .filter(Boolean)
                .join(' ')}
            confirmLabel={t('payroll.send.confirm')}
            onConfirm={send}
            onClose={onClose}
        >
            {stubs.some(({ month }) => month >= thisMonth) && (
                <Callout tone="warning" text={t('payroll.send.early')} />
            )}
            {stubs.map(
                ({
                    id,
                    name,
                    net,
                    paidSoFar,
                    payDate,
                    lowWage,
                    accountDeleted,
                }) => (
                    <View key={id}>
                        <View style={layout.row}>
                            <Text variant="titleSmall" style={layout.grow}>
                                {name}
                            </Text>
                            <Text variant="titleSmall" style={layout.figure}>
                                {format.won(stillToPay({ net, paidSoFar }))}
                            </Text>
                        </View>
                        <Text variant="bodySmall">
                            {t('payroll.send.payOn', { payDate })}
                        </Text>
                        {paidSoFar !== null && (
                            <Text variant="bodySmall">
                                {t('payroll.send.correction', {
                                    net,
                                    paidSoFar,
                                })}
                            </Text>
                        )}
                        {accountDeleted && (
                            <Text
                                variant="bodySmall"
                                style={{ color: colors.tertiary }}
                            >
                                {t('payroll.send.accountDeleted')}
                            </Text>
                        )}
                        {lowWage && !lowWage.added && (
                            <Text
                                variant="bodySmall"
                                style={{ color: colors.tertiary }}
                            >
                                {t('payroll.send.lowWage', lowWage)}
                            </Text>
                        )}
                    </View>
                ),
            )}
        </ConfirmDialog>
    )
}
