import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { useRead } from '@/api/useRead'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { SectionTitle } from '@/components/SectionTitle'
import { SummaryCard } from '@/components/SummaryCard'
import { useMembership } from '@/context/me'
import { useFormats } from '@/i18n/language'

/** The employee's pay for this month, if the remaining shifts are worked to plan. */
export function EstimateCard(): ReactNode {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const format = useFormats()
    const membership = useMembership()
    const estimate = useRead(
        'payEstimate',
        { membershipId: membership?.id ?? '' },
        { enabled: membership !== undefined },
    )
    if (!membership) return null
    return (
        <>
            <SectionTitle title={t('payroll.estimate.title')} />
            <Loaded query={estimate}>
                {({ gross, net, earned, toCome, awaitingMin }) => (
                    <SummaryCard
                        figures={[
                            {
                                label: t('payroll.gross'),
                                value: format.won(gross),
                            },
                            {
                                label: t('payroll.deductions'),
                                value: format.won(gross - net),
                            },
                            {
                                label: t('payroll.estimate.takeHome'),
                                value: format.won(net),
                                tone: 'primary',
                            },
                        ]}
                    >
                        <View style={styles.progress}>
                            {gross > 0 && (
                                <View
                                    style={[
                                        styles.bar,
                                        {
                                            backgroundColor:
                                                colors.surfaceVariant,
                                        },
                                    ]}
                                >
                                    <View
                                        style={{
                                            flex: earned / gross,
                                            backgroundColor: colors.primary,
                                        }}
                                    />
                                </View>
                            )}
                            <Text
                                variant="bodySmall"
                                style={[layout.centered, layout.figure]}
                            >
                                {gross > 0
                                    ? t('payroll.estimate.progress', {
                                          earned,
                                          toCome,
                                      })
                                    : t('payroll.estimate.nothing')}
                            </Text>
                            {awaitingMin > 0 && (
                                <Text
                                    variant="bodySmall"
                                    style={[
                                        layout.centered,
                                        { color: colors.tertiary },
                                    ]}
                                >
                                    {t('payroll.estimate.awaiting', {
                                        awaitingMin,
                                    })}
                                </Text>
                            )}
                        </View>
                    </SummaryCard>
                )}
            </Loaded>
        </>
    )
}

const styles = StyleSheet.create({
    progress: { paddingHorizontal: 8, gap: 6 },
    bar: {
        flexDirection: 'row',
        height: 6,
        borderRadius: 3,
        overflow: 'hidden',
    },
})
