import { RequestInput, RequestType } from '@staff/core/contract/requests'
import type { Shift } from '@staff/core/contract/schedule'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useApiForm } from '@/api/useApiForm'
import { useRead } from '@/api/useRead'
import { useWrite } from '@/api/useWrite'
import { ChoiceField } from '@/components/form/ChoiceField'
import { FormDialog } from '@/components/form/FormDialog'
import { SwitchField } from '@/components/form/SwitchField'
import { TextField } from '@/components/form/TextField'
import { ColleagueField } from '@/screens/shifts/ColleagueField'
import { ShiftRow } from '@/screens/shifts/ShiftRow'
import { report } from '@/state/snackbar'

interface RequestDialogProps {
    readonly shift: Shift
    readonly onClose: () => void
}

export function RequestDialog({
    shift,
    onClose,
}: RequestDialogProps): ReactNode {
    const { t } = useTranslation()
    const createRequest = useWrite('createRequest')
    const shiftId = shift.id
    const form = useApiForm(
        RequestInput,
        {
            type: 'day_off',
            shiftId,
            substituteMembershipId: '',
            reason: '',
            paidLeave: false,
        },
        async (values) => {
            await createRequest(values)
            report(t('requests.sent'))
            onClose()
        },
    )
    const { control } = form
    const enabled = useWatch({ control, name: 'type' }) === 'substitute'
    const colleagues = useRead('shiftColleagues', { shiftId }, { enabled })
    return (
        <FormDialog
            title={t('requests.ask')}
            form={form}
            submitLabel={t('requests.send')}
            onClose={onClose}
        >
            <ShiftRow flush shift={shift} />
            <ChoiceField
                control={control}
                name="type"
                label={t('requests.type')}
                choices={RequestType.options.map((value) => ({
                    value,
                    label: t(`requests.types.${value}`),
                }))}
            />
            <TextField
                control={control}
                name="reason"
                label={t('requests.reason')}
            />
            {!enabled && (
                <SwitchField
                    control={control}
                    name="paidLeave"
                    label={t('requests.asPaidLeave')}
                    hint={t('requests.paidLeaveHint')}
                />
            )}
            {enabled && (
                <ColleagueField
                    control={control}
                    name="substituteMembershipId"
                    colleagues={colleagues}
                    nobodyLabel={t('requests.ownerChooses')}
                />
            )}
        </FormDialog>
    )
}
