import { MemberInput, type MemberDetail } from '@staff/core/contract/staff'
import { hasAgreedWeek } from '@staff/core/staff/agreedWeek'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApiForm } from '@/api/useApiForm'
import { useWrite } from '@/api/useWrite'
import { Fact } from '@/components/Fact'
import { FormDialog } from '@/components/form/FormDialog'
import { TextField } from '@/components/form/TextField'
import { WeekdayField } from '@/components/form/WeekdayField'
import { SectionTitle } from '@/components/SectionTitle'
import { WriteButton } from '@/components/WriteButton'
import { useFormats } from '@/i18n/language'
import { report } from '@/state/snackbar'
import { groupPhone } from '@/utils/groupPhone'
import { MemberFields } from './MemberFields'
import { Workdays } from './Workdays'

interface EmploymentProps {
    readonly member: MemberDetail
}

interface EmploymentDialogProps extends EmploymentProps {
    readonly onClose: () => void
}

function EmploymentDialog({
    member,
    onClose,
}: EmploymentDialogProps): ReactNode {
    const { t } = useTranslation()
    const update = useWrite('updateMember')
    const form = useApiForm(
        MemberInput,
        {
            legalName: member.name,
            joinedAt: member.joinedAt ?? '',
            fixedWeekdays: member.fixedWeekdays,
            duties: member.duties ?? '',
        },
        async (changes) => {
            await update({ membershipId: member.id, ...changes })
            report(t('common.saved'))
            onClose()
        },
    )
    return (
        <FormDialog
            title={t('staff.editEmployment')}
            form={form}
            onClose={onClose}
        >
            <MemberFields control={form.control} />
            <TextField
                control={form.control}
                name="duties"
                label={t('staff.duties')}
                hint={t('staff.dutiesHint')}
            />
            {!member.terms.slice(-1).some(hasAgreedWeek) && (
                <WeekdayField
                    control={form.control}
                    name="fixedWeekdays"
                    label={t('staff.fixedWeekdays')}
                />
            )}
        </FormDialog>
    )
}

export function EmploymentSection({ member }: EmploymentProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const [editing, setEditing] = useState(false)
    const {
        state,
        staffNumber,
        joinedAt,
        leftAt,
        phone,
        duties,
        workedUntil,
        paidLeaveDays,
    } = member
    return (
        <>
            <SectionTitle title={t('staff.employment')}>
                <WriteButton
                    icon="pencil-outline"
                    accessibilityLabel={t('staff.editEmployment')}
                    onPress={() => {
                        setEditing(true)
                    }}
                >
                    {t('common.edit')}
                </WriteButton>
            </SectionTitle>
            <Fact label={t('staff.state')} value={t(`staff.states.${state}`)} />
            <Fact label={t('staff.staffNumber')} value={String(staffNumber)} />
            {joinedAt !== null && (
                <Fact
                    label={t('staff.joinedAt')}
                    value={format.fullDay(joinedAt)}
                />
            )}
            {leftAt !== null && (
                <Fact
                    label={t('staff.leftAt')}
                    value={format.fullDay(leftAt)}
                />
            )}
            {phone !== null && (
                <Fact label={t('profile.phone')} value={groupPhone(phone)} />
            )}
            {duties !== null && (
                <Fact label={t('staff.duties')} value={duties} />
            )}
            {workedUntil !== null && (
                <Fact
                    label={t('staff.earlier')}
                    value={t('staff.leftOn', { leftAt: workedUntil })}
                />
            )}
            <Fact
                label={t('staff.paidLeave')}
                value={t('staff.paidLeaveDays', paidLeaveDays)}
            />
            <Workdays weekdays={member.fixedWeekdays} />
            {editing && (
                <EmploymentDialog
                    member={member}
                    onClose={() => {
                        setEditing(false)
                    }}
                />
            )}
        </>
    )
}
