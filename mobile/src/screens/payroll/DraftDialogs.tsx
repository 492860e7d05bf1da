import {
    DeductionsInput,
    OwnLineInput,
    OwnLineType,
} from '@staff/core/contract/payDraft'
import { PaidSoFarInput, PayDateInput } from '@staff/core/contract/payroll'
import type { StubReview } from '@staff/core/contract/payStub'
import { ItemisedKind } from '@staff/core/contract/payStatement'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { z } from 'zod'
import { useApiForm } from '@/api/useApiForm'
import { useWrite } from '@/api/useWrite'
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
const LineForm = OwnLineInput.extend({
    direction: z.enum(['more', 'meal', 'less', 'advance']),
})

interface LineDialogProps extends DialogProps {
    readonly name?: string
    readonly onAdded?: () => Promise<unknown>
}

export function LineDialog({
    stub,
    name = '',
    onAdded,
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
                type: OwnLineType.safeParse(direction).data ?? 'pay',
                amount:
                    direction === 'less' ? -Math.abs(line.amount) : line.amount,
            })
            await onAdded?.()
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
                hint={t(
                    `payroll.line.hints.${useWatch({ control, name: 'direction' })}`,
                )}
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
    const isItemised = stub.statement.ledger?.deductionType === 'itemised'
    const calculated = (kind: string): string | undefined => {
        const item = stub.statement.deductionItems.find(
            (each) => each.kind === kind,
        )
        return isItemised && item && !entered(kind)
            ? t('payroll.realDeductions.calculated', { amount: item.amount })
            : undefined
    }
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
            <Text variant="bodyMedium">
                {t(
                    isItemised
                        ? 'payroll.realDeductions.itemisedHint'
                        : 'payroll.realDeductions.hint',
                )}
            </Text>
            {ItemisedKind.options.map((kind) => (
                <WonField
                    key={kind}
                    control={form.control}
                    name={kind}
                    label={words(`pay.deductions.${kind}`)}
                    hint={calculated(kind)}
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

export function PaidSoFarDialog({ stub, onClose }: DialogProps): ReactNode {
    const { t } = useTranslation()
    const words = useSharedWords()
    const adjust = useWrite('adjustDraft')
    const form = useApiForm(
        PaidSoFarInput,
        { paidSoFar: stub.paidSoFar },
        async ({ paidSoFar }) => {
            await adjust({ stubId: stub.id, paidSoFar })
            onClose()
        },
    )
    return (
        <FormDialog
            title={t('payroll.correction.changePaid')}
            form={form}
            onClose={onClose}
        >
            <WonField
                control={form.control}
                name="paidSoFar"
                label={words('pay.statement.paidSoFar')}
                hint={t('payroll.correction.paidHint')}
            />
        </FormDialog>
    )
}
