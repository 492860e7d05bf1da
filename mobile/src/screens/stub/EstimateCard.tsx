import type { Estimate } from '@staff/core/contract/payroll'
import { wordDeductions } from '@staff/core/pay/deductionWording'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { useRead } from '@/api/useRead'
import { Button } from '@/components/Button'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { SectionTitle } from '@/components/SectionTitle'
import { SummaryCard } from '@/components/SummaryCard'
import { useMembership } from '@/context/me'
import { useFormats, useLanguage } from '@/i18n/language'
import { AmountRow } from './AmountRow'

interface MonthEstimateProps {
    readonly title: string
    readonly estimate: Estimate
}

function MonthEstimate({ title, estimate }: MonthEstimateProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const format = useFormats()
    const language = useLanguage()
    const [showsDeductions, setShowsDeductions] = useState(false)
    const { gross, net, earned, toCome, awaitingMin, deductionItems } = estimate
    return (
        <>
            <SectionTitle title={title} />
            <SummaryCard
                figures={[
                    { label: t('payroll.gross'), value: format.won(gross) },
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
                                { backgroundColor: colors.surfaceVariant },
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
                            ? t('payroll.estimate.progress', { earned, toCome })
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
                            {t('payroll.estimate.awaiting', { awaitingMin })}
                        </Text>
                    )}
                </View>
                {gross > net && (
                    <View>
                        {showsDeductions &&
                            wordDeductions(deductionItems, gross, language).map(
                                (item) => (
                                    <AmountRow key={item.name} {...item} />
                                ),
                            )}
                        <Button
                            onPress={() => {
                                setShowsDeductions(!showsDeductions)
                            }}
                        >
                            {t(
                                showsDeductions
                                    ? 'payroll.estimate.hideDeductions'
                                    : 'payroll.estimate.showDeductions',
                            )}
                        </Button>
                    </View>
                )}
            </SummaryCard>
        </>
    )
}

function useEstimate(): ReturnType<typeof useRead<'payEstimate'>> | undefined {
    const membership = useMembership()
    const query = useRead(
        'payEstimate',
        { membershipId: membership?.id ?? '' },
        { enabled: membership !== undefined },
    )
    return membership && query
}

/** The employee's pay for this month, if the remaining shifts are worked to plan. */
export function EstimateCard(): ReactNode {
    const { t } = useTranslation()
    const query = useEstimate()
    if (!query) return null
    return (
        <Loaded query={query}>
            {(estimate) => (
                <MonthEstimate
                    title={t('payroll.estimate.title')}
                    estimate={estimate}
                />
            )}
        </Loaded>
    )
}

/** Shown until last month's stub arrives. */
export function LastMonthEstimateCard(): ReactNode {
    const { t } = useTranslation()
    const estimate = useEstimate()?.data?.lastMonth
    if (!estimate) return null
    return (
        <MonthEstimate
            title={t('payroll.estimate.lastMonth', { month: estimate.month })}
            estimate={estimate}
        />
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
