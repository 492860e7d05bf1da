import { ApprovalInput, type ShiftRequest } from '@staff/core/contract/requests'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApiForm } from '@/api/useApiForm'
import { useRead } from '@/api/useRead'
import { useWrite } from '@/api/useWrite'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { FormDialog } from '@/components/form/FormDialog'
import { SwitchField } from '@/components/form/SwitchField'
import { ColleagueField } from '@/screens/shifts/ColleagueField'
import { report } from '@/state/snackbar'
import { RequestSummary } from './RequestSummary'

export interface Decision {
    readonly request: ShiftRequest
    readonly approves: boolean
}

interface DecisionDialogProps extends Decision {
    readonly onClose: () => void
}

/** For a substitute the owner confirms the colleague, or picks one; for a day off, whether it is paid. */
function ApproveDialog({
    request,
    onClose,
}: Omit<DecisionDialogProps, 'approves'>): ReactNode {
    const { t } = useTranslation()
    const isSubstitute = request.type === 'substitute'
    const colleagues = useRead(
        'shiftColleagues',
        { shiftId: request.shiftId },
        { enabled: isSubstitute },
    )
    const approve = useWrite('approveRequest')
    const form = useApiForm(
        ApprovalInput,
        {
            substituteMembershipId: request.substituteMembershipId ?? '',
            paidLeave: request.paidLeave,
        },
        async (values, confirmed) => {
            await approve({ ...values, confirmed, requestId: request.id })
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
            {isSubstitute ? (
                <ColleagueField
                    control={form.control}
                    name="substituteMembershipId"
                    colleagues={colleagues}
                />
            ) : (
                <SwitchField
                    control={form.control}
                    name="paidLeave"
                    label={t('requests.asPaidLeave')}
                    hint={t('requests.approveText')}
                />
            )}
        </FormDialog>
    )
}

export function DecisionDialog({
    request,
    approves,
    onClose,
}: DecisionDialogProps): ReactNode {
    const { t } = useTranslation()
    const reject = useWrite('rejectRequest')
    if (approves) return <ApproveDialog request={request} onClose={onClose} />
    return (
        <ConfirmDialog
            title={t('requests.rejectTitle')}
            text={t('requests.rejectText')}
            confirmLabel={t('requests.reject')}
            onConfirm={async () => {
                await reject({ requestId: request.id })
                report(t('requests.states.rejected'))
            }}
            onClose={onClose}
        >
            <RequestSummary request={request} asker={request.memberName} />
        </ConfirmDialog>
    )
}
