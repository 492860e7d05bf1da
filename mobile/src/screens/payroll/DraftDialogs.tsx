import { DeductionsInput, OwnLineInput } from '@staff/core/contract/payDraft'
import { PayDateInput, type StubReview } from '@staff/core/contract/payroll'
import { ItemisedKind } from '@staff/core/contract/payStatement'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { useApiForm } from '@/api/useApiForm'
import { useWrite } from '@/api/useWrite'
import { Callout } from '@/components/Callout'
import { ChoiceField } from '@/components/form/ChoiceField'
import { FormDialog } from '@/components/form/FormDialog'
import { TextField } from '@/components/form/TextField'
import { WhenField } from '@/components/form/WhenField'
import { WonField } from '@/components/form/WonField'
import { useSharedWords } from '@/i18n/language'

interface DialogProps {
    readonly stub: StubReview
    readonly onClose: () => void
}

// A phone's number pad has no minus sign.
const LineForm = OwnLineInput.extend({ direction: z.enum(['more', 'less']) })

interface LineDialogProps extends DialogProps {
    readonly name?: string
}

export function LineDialog({
    stub,
    name = '',
    onClose,
}: LineDialogProps): ReactNode {
    const { t } = useTranslation()
    const addLine = useWrite('addStubLine')
    const form = useApiForm(
        LineForm,
        { name, amount: '', direction: 'more' },
        async ({ direction, ...line }) => {
            await addLine({
                ...line,
                stubId: stub.id,
                amount:
                    direction === 'less' ? -Math.abs(line.amount) : line.amount,
            })
            onClose()
        },
    )
    const { control } = form
    return (
        <FormDialog
            title={t('payroll.line.add')}
            form={form}
            submitLabel={t('common.add')}
            onClose={onClose}
        >
            <TextField
                control={control}
                name="name"
                label={t('payroll.line.name')}
                hint={t('payroll.line.nameHint')}
            />
            <ChoiceField
                control={control}
                name="direction"
                label={t('payroll.line.direction')}
                choices={LineForm.shape.direction.options.map((value) => ({
                    value,
                    label: t(`payroll.line.${value}`),
                }))}
            />
            <WonField
                control={control}
                name="amount"
                label={t('payroll.line.amount')}
            />
        </FormDialog>
    )
}

export function DeductionsDialog({ stub, onClose }: DialogProps): ReactNode {
    const { t } = useTranslation()
    const words = useSharedWords()
    const setDeductions = useWrite('setStubDeductions')
    const entered = (kind: string) =>
        stub.choices.deductions?.find((item) => item.kind === kind)
    const amounts = Object.fromEntries(
        ItemisedKind.options.map((kind) => [kind, entered(kind)?.amount ?? '']),
    )
    const form = useApiForm(
        DeductionsInput,
        { ...amounts, otherName: entered('other')?.name ?? '' },
        async (values) => {
            await setDeductions({ ...values, stubId: stub.id })
            onClose()
        },
    )
    return (
        <FormDialog
            title={t('payroll.realDeductions.title')}
            form={form}
            onClose={onClose}
        >
            {/* The form is longer than a phone, so a failure is shown at its top as well as its foot. */}
            <Callout
                tone={form.failure === null ? 'info' : 'error'}
                text={form.failure ?? t('payroll.realDeductions.hint')}
            />
            {ItemisedKind.options.map((kind) => (
                <WonField
                    key={kind}
                    control={form.control}
                    name={kind}
                    label={words(`pay.deductions.${kind}`)}
                />
            ))}
            <TextField
                control={form.control}
                name="otherName"
                label={t('payroll.realDeductions.otherName')}
            />
        </FormDialog>
    )
}

export function PayDateDialog({ stub, onClose }: DialogProps): ReactNode {
    const { t } = useTranslation()
    const words = useSharedWords()
    const adjust = useWrite('adjustDraft')
    const form = useApiForm(
        PayDateInput,
        { payDate: stub.payDate },
        async ({ payDate }) => {
            await adjust({ stubId: stub.id, payDate })
            onClose()
        },
    )
    return (
        <FormDialog
            title={t('payroll.payDate.change')}
            form={form}
            onClose={onClose}
        >
            <WhenField
                control={form.control}
                name="payDate"
                mode="date"
                label={words('pay.statement.payDate')}
                hint={t('payroll.payDate.hint')}
            />
        </FormDialog>
    )
}
