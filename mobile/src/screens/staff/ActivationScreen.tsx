import { ActivationInput, type MemberDetail } from '@staff/core/contract/staff'
import { USUAL_WITHHOLDING } from '@staff/core/staff/payTerms'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApiForm } from '@/api/useApiForm'
import { useWrite } from '@/api/useWrite'
import { Callout } from '@/components/Callout'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { FormScreen } from '@/components/form/FormScreen'
import { WriteButton } from '@/components/WriteButton'
import { useMe } from '@/context/me'
import { weekDoubts } from '@/screens/terms/payForm'
import { report } from '@/state/snackbar'
import { useToday } from '@/state/useNow'
import { goBack } from '@/utils/goBack'
import { groupPhone } from '@/utils/groupPhone'
import { PayFields } from '../terms/PayFields'
import { MemberFields } from './MemberFields'

interface ActivationScreenProps {
    readonly applicant: MemberDetail
}

export function ActivationScreen({
    applicant,
}: ActivationScreenProps): ReactNode {
    const { t } = useTranslation()
    const { id: membershipId, storeId, name, phone, workedUntil } = applicant
    const storeName = useMe().stores.find(({ id }) => id === storeId)?.name
    const activate = useWrite('activateMember')
    const decline = useWrite('declineMember')
    const [declining, setDeclining] = useState(false)
    const form = useApiForm(
        ActivationInput,
        {
            legalName: name,
            joinedAt: useToday(),
            agreedWeek: [],
            allowances: [],
            withholding: USUAL_WITHHOLDING,
            payType: 'hourly',
            hourlyWage: '',
            monthlySalary: '',
            deductionType: 'none',
        },
        async (terms) => {
            await activate({ membershipId, ...terms })
            report(t('staff.activated', { name: terms.legalName }))
        },
        (terms) => weekDoubts(terms, t),
    )
    return (
        <FormScreen
            title={t('staff.joinRequest')}
            form={form}
            submitLabel={t('staff.activate')}
        >
            <Callout
                tone="info"
                text={[
                    t('staff.askedToJoin', {
                        storeName,
                        name: phone ? `${name} (${groupPhone(phone)})` : name,
                    }),
                    workedUntil !== null &&
                        t('staff.workedHere', { workedUntil }),
                ]
                    .filter(Boolean)
                    .join(' ')}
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
            <PayFields form={form} storeId={storeId} />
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
