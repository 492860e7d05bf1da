import { SeveranceInput, type Severance } from '@staff/core/contract/severance'
import { formulaOf } from '@staff/core/pay/wording'
import { QUALIFYING_WEEK_MIN } from '@staff/core/staff/agreedWeek'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useApiForm } from '@/api/useApiForm'
import { useRead } from '@/api/useRead'
import { useWrite } from '@/api/useWrite'
import { Callout } from '@/components/Callout'
import { DialogButton } from '@/components/DialogButton'
import { FormDialog } from '@/components/form/FormDialog'
import { WonField } from '@/components/form/WonField'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { SectionTitle } from '@/components/SectionTitle'
import { TaskButton } from '@/components/TaskButton'
import { useFormats, useLanguage } from '@/i18n/language'
import { AmountRow } from '@/screens/stub/AmountRow'

interface SeveranceProps {
    readonly membershipId: string
    readonly severance: Severance
}

function WagesDialog({
    membershipId,
    severance: { entered, period },
    onClose,
}: SeveranceProps & { readonly onClose: () => void }): ReactNode {
    const { t } = useTranslation()
    const setSeverance = useWrite('setSeverance')
    const form = useApiForm(SeveranceInput, entered, async (values) => {
        await setSeverance({ ...values, membershipId })
        onClose()
    })
    const { control } = form
    return (
        <FormDialog title={t('severance.enter')} form={form} onClose={onClose}>
            <WonField
                control={control}
                name="wages"
                label={t('severance.wages')}
                hint={t('severance.wagesHint', period)}
            />
            <WonField
                control={control}
                name="bonuses"
                label={t('severance.bonuses')}
            />
            <WonField
                control={control}
                name="leavePay"
                label={t('severance.leavePay')}
            />
        </FormDialog>
    )
}

function Arithmetic({
    severance,
}: Pick<SeveranceProps, 'severance'>): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const language = useLanguage()
    const {
        entered,
        period,
        wages,
        averageDailyWage,
        ordinaryDailyWage,
        ordinaryPart,
        serviceDays,
        amount,
    } = severance
    const extras = (entered.bonuses ?? 0) + (entered.leavePay ?? 0)
    const average =
        extras > 0 ? 'severance.averageWithExtras' : 'severance.averageOf'
    const dailyWage = Math.max(averageDailyWage ?? 0, ordinaryDailyWage)
    return (
        <>
            <AmountRow
                name={t('severance.average')}
                amount={
                    averageDailyWage === null
                        ? '–'
                        : format.won(averageDailyWage)
                }
                working={
                    wages === null
                        ? t('severance.needsWages')
                        : t(average, { wages, extras, days: period.days })
                }
            />
            <AmountRow
                name={t('severance.ordinary')}
                amount={format.won(ordinaryDailyWage)}
                working={formulaOf([ordinaryPart], language)}
            />
            <AmountRow
                weight="total"
                name={t('severance.amount')}
                amount={amount === null ? '–' : format.won(amount)}
                working={
                    amount === null
                        ? undefined
                        : t('severance.formula', { dailyWage, serviceDays })
                }
            />
        </>
    )
}

function Decision({ membershipId, severance }: SeveranceProps): ReactNode {
    const { t } = useTranslation()
    const setSeverance = useWrite('setSeverance')
    const { entered, recentWeekMin, deadline } = severance
    const { decision } = entered
    const decide = (next: typeof decision) => () =>
        setSeverance({ ...entered, membershipId, decision: next })
    const text = [
        t(
            recentWeekMin >= QUALIFYING_WEEK_MIN
                ? 'severance.enoughHours'
                : 'severance.tooFewHours',
            { recentWeekMin },
        ),
        t('severance.deadline', { deadline }),
        decision && t(`severance.decided.${decision}`),
    ]
    return (
        <Callout
            tone={decision ? 'info' : 'warning'}
            text={text.filter(Boolean).join(' ')}
        >
            {decision ? (
                <TaskButton label={t('common.undo')} work={decide(null)} />
            ) : (
                <>
                    <TaskButton
                        label={t('severance.notOwed')}
                        work={decide('notOwed')}
                    />
                    <TaskButton
                        mode="contained"
                        label={t('severance.paySeparately')}
                        work={decide('paySeparately')}
                    />
                </>
            )}
        </Callout>
    )
}

/** What a leaver with a year's service may be owed. It is no line of their stub. */
export function SeveranceSection({
    membershipId,
}: Pick<SeveranceProps, 'membershipId'>): ReactNode {
    const { t } = useTranslation()
    const query = useRead('severance', { membershipId })
    return (
        <Loaded query={query}>
            {({ severance }) =>
                severance && (
                    <>
                        <SectionTitle title={t('severance.title')}>
                            <DialogButton label={t('severance.enter')}>
                                {(onClose) => (
                                    <WagesDialog
                                        membershipId={membershipId}
                                        severance={severance}
                                        onClose={onClose}
                                    />
                                )}
                            </DialogButton>
                        </SectionTitle>
                        <Arithmetic severance={severance} />
                        <View style={layout.padded}>
                            <Decision
                                membershipId={membershipId}
                                severance={severance}
                            />
                        </View>
                    </>
                )
            }
        </Loaded>
    )
}
