import type { MemberDetail } from '@staff/core/contract/staff'
import { PayTermsInput, type PayTerms } from '@staff/core/contract/terms'
import { inForceOn } from '@staff/core/time/dated'
import { addDays, firstDayOf, monthOf } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { z } from 'zod'
import { call } from '@/api/client'
import { useApiForm, type Doubts } from '@/api/useApiForm'
import { useRead } from '@/api/useRead'
import { useWrite } from '@/api/useWrite'
import { DialogButton } from '@/components/DialogButton'
import { FormDialog } from '@/components/form/FormDialog'
import { report } from '@/state/snackbar'
import { FromField, type Editing } from './FromField'
import { PayFields } from './PayFields'
import { weekDoubts } from './payForm'

interface PayDialogProps {
    readonly member: MemberDetail
    readonly entry: Editing<PayTerms>
    readonly onClose: () => void
}

/** New terms as a form starts with them: the present ones, from the usual date, with any proposed week. */
export function newTerms(
    { terms, newTermsFrom, proposedWeek }: MemberDetail,
    proposes: boolean,
): PayTerms | undefined {
    const held =
        newTermsFrom === null ? undefined : inForceOn(terms, newTermsFrom)
    return (
        held && {
            ...held,
            from: newTermsFrom ?? held.from,
            agreedWeek: held.agreedWeek ?? (proposes ? proposedWeek : null),
        }
    )
}

export function PayDialog({
    member,
    entry,
    onClose,
}: PayDialogProps): ReactNode {
    const { t } = useTranslation()
    const setPayTerms = useWrite('setPayTerms')
    const { id: membershipId, storeId, terms: history } = member

    async function doubtsAbout(
        terms: z.output<typeof PayTermsInput>,
    ): Promise<Doubts> {
        const { from, deductionType } = terms
        const changes = await call('previewPayTerms', {
            ...terms,
            membershipId,
        })
        const isMidMonth = !entry.isFirst && from !== firstDayOf(monthOf(from))
        return [
            ...weekDoubts(terms, t),
            isMidMonth &&
                deductionType !==
                    inForceOn(history, addDays(from, -1))?.deductionType &&
                t('terms.wholeMonth', { month: monthOf(from) }),
            ...changes.map((change) => t('terms.changesStub', change)),
        ]
    }

    const form = useApiForm(
        PayTermsInput,
        {
            ...entry,
            hourlyWage: entry.hourlyWage || '',
            agreedWeek: entry.agreedWeek ?? undefined,
        },
        async (terms) => {
            await setPayTerms({ ...terms, membershipId })
            report(t('common.saved'))
            onClose()
        },
        doubtsAbout,
    )
    return (
        <FormDialog
            title={t(entry.replaces ? 'terms.correct' : 'terms.change')}
            form={form}
            onClose={onClose}
        >
            <FromField control={form.control} entry={entry} />
            <PayFields form={form} storeId={storeId} />
        </FormDialog>
    )
}

interface AgreedWeekButtonProps {
    readonly membershipId: string
    readonly label: string
}

/** Opens the pay terms, with the member's recent weeks filled in if they have no agreed week yet. */
export function AgreedWeekButton({
    membershipId,
    label,
}: AgreedWeekButtonProps): ReactNode {
    const member = useRead('member', { membershipId }).data
    const entry = member && newTerms(member, true)
    return (
        entry && (
            <DialogButton label={label}>
                {(onClose) => (
                    <PayDialog
                        member={member}
                        entry={entry}
                        onClose={onClose}
                    />
                )}
            </DialogButton>
        )
    )
}
