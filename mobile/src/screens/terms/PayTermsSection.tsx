import type { MemberDetail } from '@staff/core/contract/staff'
import { PayTermsInput, type PayTerms } from '@staff/core/contract/terms'
import { placedIn } from '@staff/core/pay/backdate'
import { inForceOn } from '@staff/core/time/dated'
import type { Day } from '@staff/core/time/seoul'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useApiForm } from '@/api/useApiForm'
import { useWrite } from '@/api/useWrite'
import { FormDialog } from '@/components/form/FormDialog'
import { SectionTitle } from '@/components/SectionTitle'
import { WriteButton } from '@/components/WriteButton'
import { report } from '@/state/snackbar'
import { useToday } from '@/state/useNow'
import { FromField } from './FromField'
import { History } from './History'
import { MinimumWageNotice } from './MinimumWageNotice'
import { PayFields } from './PayFields'

type Editing = PayTerms & { readonly replaces?: Day }

interface PayDialogProps {
    readonly member: MemberDetail
    readonly entry: Editing
    readonly onClose: () => void
}

function PayDialog({ member, entry, onClose }: PayDialogProps): ReactNode {
    const { t } = useTranslation()
    const setPayTerms = useWrite('setPayTerms')
    const form = useApiForm(
        PayTermsInput,
        { ...entry, hourlyWage: entry.hourlyWage || '' },
        async (terms) => {
            await setPayTerms({
                ...placedIn(member.terms, terms),
                membershipId: member.id,
            })
            report(t('common.saved'))
            onClose()
        },
    )
    const isCorrection = entry.replaces !== undefined
    return (
        <FormDialog
            title={t(isCorrection ? 'terms.correct' : 'terms.change')}
            form={form}
            onClose={onClose}
        >
            <FromField control={form.control} isCorrection={isCorrection} />
            <PayFields control={form.control} />
        </FormDialog>
    )
}

interface PayTermsSectionProps {
    readonly member: MemberDetail
}

export function PayTermsSection({ member }: PayTermsSectionProps): ReactNode {
    const { t } = useTranslation()
    const today = useToday()
    const deletePayTerms = useWrite('deletePayTerms')
    const [editing, setEditing] = useState<Editing>()
    const { id: membershipId, terms, leftAt } = member
    const day = leftAt !== null && leftAt < today ? leftAt : today
    const current = inForceOn(terms, day)
    if (!current) return null

    function describe({
        payType,
        hourlyWage,
        monthlySalary,
        deductionType,
    }: PayTerms): string {
        const amount = payType === 'hourly' ? hourlyWage : monthlySalary
        return [
            t(`terms.pay.${payType}`, { amount }),
            t(`terms.deductionTypes.${deductionType}`),
        ].join(' · ')
    }

    return (
        <>
            <SectionTitle title={t('terms.title')}>
                <WriteButton
                    onPress={() => {
                        // Before the first day, a change is to the terms that the member starts on.
                        setEditing({
                            ...current,
                            from: current.from > today ? current.from : today,
                        })
                    }}
                >
                    {t('terms.change')}
                </WriteButton>
            </SectionTitle>
            <History
                entries={terms}
                describe={describe}
                onEdit={(entry) => {
                    setEditing({ ...entry, replaces: entry.from })
                }}
                onDelete={({ from }) => deletePayTerms({ membershipId, from })}
            />
            <View style={styles.notice}>
                <MinimumWageNotice pay={current} day={day} />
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
    notice: { paddingHorizontal: 16, paddingTop: 4 },
})
