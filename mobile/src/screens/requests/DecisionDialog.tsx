import { ApprovalInput, type ShiftRequest } from '@staff/core/contract/requests'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApiForm } from '@/api/useApiForm'
import { useRead } from '@/api/useRead'
import { useWrite } from '@/api/useWrite'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { FormDialog } from '@/components/form/FormDialog'
import { report } from '@/state/snackbar'
import { ColleagueField } from '@/screens/shifts/ColleagueField'
import { RequestSummary } from './RequestSummary'

export interface Decision {
    readonly request: ShiftRequest
    readonly approves: boolean
}

interface DecisionDialogProps extends Decision {
    readonly onClose: () => void
}

/** The owner confirms the colleague whom the request names, or picks one. */
function HandOverDialog({
    request,
    onClose,
}: Omit<DecisionDialogProps, 'approves'>): ReactNode {
    const { t } = useTranslation()
    const colleagues = useRead('shiftColleagues', { shiftId: request.shiftId })
    const approve = useWrite('approveRequest')
    const form = useApiForm(
        ApprovalInput,
        { substituteMembershipId: request.substituteMembershipId ?? '' },
        async (values) => {
            await approve({ ...values, requestId: request.id })
            report(t('requests.states.approved'))
            onClose()
        },
    )
    return (
        <FormDialog
            title={t('requests.approveTitle')}
            form={form}
            submitLabel={t('requests.approve')}
            onClose={onClose}
        >
            <RequestSummary request={request} asker={request.memberName} />
            <ColleagueField
                control={form.control}
                name="substituteMembershipId"
                colleagues={colleagues}
            />
        </FormDialog>
    )
}

export function DecisionDialog({
    request,
    approves,
    onClose,
}: DecisionDialogProps): ReactNode {
    const { t } = useTranslation()
    const decide = useWrite(approves ? 'approveRequest' : 'rejectRequest')
    if (approves && request.type === 'substitute')
        return <HandOverDialog request={request} onClose={onClose} />
    const verb = approves ? 'approve' : 'reject'
    return (
        <ConfirmDialog
            title={t(`requests.${verb}Title`)}
            text={t(`requests.${verb}Text`)}
            confirmLabel={t(`requests.${verb}`)}
            onConfirm={async () => {
                const { state } = await decide({ requestId: request.id })
                report(t(`requests.states.${state}`))
            }}
            onClose={onClose}
        >
            <RequestSummary request={request} asker={request.memberName} />
        </ConfirmDialog>
    )
}
