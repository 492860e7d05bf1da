import type { MemberDetail } from '@staff/core/contract/staff'
import type { PayTerms } from '@staff/core/contract/terms'
import { inForceOn } from '@staff/core/time/dated'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useWrite } from '@/api/useWrite'
import { Callout } from '@/components/Callout'
import { SectionTitle } from '@/components/SectionTitle'
import { WriteButton } from '@/components/WriteButton'
import { useToday } from '@/state/useNow'
import { AgreedWeekLines } from './AgreedWeekLines'
import type { Editing } from './FromField'
import { History } from './History'
import { MinimumWageNotice } from './MinimumWageNotice'
import { AgreedWeekButton, newTerms, PayDialog } from './PayDialog'

interface PayTermsSectionProps {
    readonly member: MemberDetail
}

export function PayTermsSection({ member }: PayTermsSectionProps): ReactNode {
    const { t } = useTranslation()
    const today = useToday()
    const deletePayTerms = useWrite('deletePayTerms')
    const [editing, setEditing] = useState<Editing<PayTerms>>()
    const { id: membershipId, terms, leftAt } = member
    const day = leftAt !== null && leftAt < today ? leftAt : today
    const current = inForceOn(terms, day)
    if (!current) return null

    function describe({
        payType,
        hourlyWage,
        monthlySalary,
        allowances,
        deductionType,
    }: PayTerms): string {
        const amount = payType === 'hourly' ? hourlyWage : monthlySalary
        return [
            t(`terms.pay.${payType}`, { amount }),
            ...allowances.map((allowance) =>
                t('terms.allowance.described', allowance),
            ),
            t(`terms.deductionTypes.${deductionType}`),
        ].join(' · ')
    }

    return (
        <>
            <SectionTitle title={t('terms.title')}>
                <WriteButton
                    onPress={() => {
                        setEditing(newTerms(member, false))
                    }}
                >
                    {t('terms.change')}
                </WriteButton>
            </SectionTitle>
            <History
                entries={terms}
                describe={describe}
                detail={({ agreedWeek }) =>
                    agreedWeek && <AgreedWeekLines week={agreedWeek} />
                }
                onEdit={setEditing}
                onDelete={({ from }) => deletePayTerms({ membershipId, from })}
            />
            <View style={styles.notice}>
                <MinimumWageNotice pay={current} day={day} />
                {member.state === 'active' &&
                    terms.at(-1)?.agreedWeek === null && (
                        <Callout
                            tone="info"
                            text={t(
                                member.proposedWeek.length > 0
                                    ? 'terms.week.proposed'
                                    : 'terms.week.missing',
                            )}
                        >
                            <AgreedWeekButton
                                membershipId={membershipId}
                                label={t('terms.week.set')}
                            />
                        </Callout>
                    )}
            </View>
            {editing && (
                <PayDialog
                    member={member}
                    entry={editing}
                    onClose={() => {
                        setEditing(undefined)
                    }}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    notice: { paddingHorizontal: 16, paddingTop: 4, gap: 8 },
})
