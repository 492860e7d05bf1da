import { ActivationInput, type Member } from '@staff/core/contract/staff'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApiForm } from '@/api/useApiForm'
import { useWrite } from '@/api/useWrite'
import { Callout } from '@/components/Callout'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { FormScreen } from '@/components/form/FormScreen'
import { SectionTitle } from '@/components/SectionTitle'
import { WriteButton } from '@/components/WriteButton'
import { report } from '@/state/snackbar'
import { goBack } from '@/utils/goBack'
import { groupPhone } from '@/utils/groupPhone'
import { useToday } from '@/state/useNow'
import { PayFields } from '../terms/PayFields'
import { MemberFields } from './MemberFields'

interface ActivationScreenProps {
    readonly applicant: Member
}

export function ActivationScreen({
    applicant,
}: ActivationScreenProps): ReactNode {
    const { t } = useTranslation()
    const { id: membershipId, name, phone } = applicant
    const activate = useWrite('activateMember')
    const decline = useWrite('declineMember')
    const [declining, setDeclining] = useState(false)
    const form = useApiForm(
        ActivationInput,
        {
            legalName: name,
            joinedAt: useToday(),
            fixedWeekdays: [],
            payType: 'hourly',
            hourlyWage: '',
            monthlySalary: '',
            deductionType: 'none',
        },
        async (terms) => {
            await activate({ membershipId, ...terms })
            report(t('staff.activated', { name: terms.legalName }))
        },
    )
    return (
        <FormScreen
            title={t('staff.joinRequest')}
            form={form}
            submitLabel={t('staff.activate')}
        >
            <Callout
                tone="info"
                text={t('staff.askedToJoin', {
                    name: phone ? `${name} (${groupPhone(phone)})` : name,
                })}
            >
                <WriteButton
                    onPress={() => {
                        setDeclining(true)
                    }}
                >
                    {t('staff.decline')}
                </WriteButton>
            </Callout>
            <MemberFields control={form.control} />
            <SectionTitle flush title={t('staff.pay')} />
            <PayFields control={form.control} />
            {declining && (
                <ConfirmDialog
                    title={t('staff.declineTitle', { name })}
                    text={t('staff.declineText')}
                    confirmLabel={t('staff.decline')}
                    onConfirm={() => decline({ membershipId }).then(goBack)}
                    onClose={() => {
                        setDeclining(false)
                    }}
                />
            )}
        </FormScreen>
    )
}
