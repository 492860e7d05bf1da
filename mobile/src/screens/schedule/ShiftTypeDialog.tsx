import { ShiftTypeInput, type ShiftType } from '@staff/core/contract/schedule'
import { isSameName } from '@staff/core/stores/doubts'
import { slotOnAnyDay } from '@staff/core/time/shiftTimes'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApiForm } from '@/api/useApiForm'
import { useWrite } from '@/api/useWrite'
import { FieldNote } from '@/components/form/FieldNote'
import { FormDialog } from '@/components/form/FormDialog'
import { TextField } from '@/components/form/TextField'
import { useStoreAtOpening } from '@/context/me'
import { lengthDoubt } from '@/screens/shifts/lengthDoubt'
import { TimesFields } from '@/screens/shifts/TimesFields'
import { ColorField, SHIFT_COLORS } from './ColorField'

interface ShiftTypeDialogProps {
    /** The one to edit; none to add one. */
    readonly type?: ShiftType
    /** The store's types, so that a new one starts with a colour of its own. */
    readonly types: readonly ShiftType[]
    readonly onClose: () => void
}

export function ShiftTypeDialog({
    type,
    types,
    onClose,
}: ShiftTypeDialogProps): ReactNode {
    const { t } = useTranslation()
    const storeId = useStoreAtOpening().id
    const create = useWrite('createShiftType')
    const update = useWrite('updateShiftType')
    const { value: color } =
        SHIFT_COLORS.find(({ value }) =>
            types.every((other) => other.color !== value),
        ) ?? SHIFT_COLORS[0]
    const form = useApiForm(
        ShiftTypeInput,
        type ?? {
            name: '',
            start: '',
            end: '',
            breakMin: 0,
            breakStart: '',
            color,
        },
        async (values) => {
            await (type
                ? update({ ...values, shiftTypeId: type.id })
                : create({ ...values, storeId }))
            onClose()
        },
        (values) => [
            lengthDoubt(slotOnAnyDay(values), t),
            types.some(
                (other) => other.id !== type?.id && isSameName(other, values),
            ) && t('schedule.types.sameName', values),
        ],
    )
    return (
        <FormDialog
            title={t(type ? 'schedule.types.edit' : 'schedule.types.add')}
            form={form}
            onClose={onClose}
        >
            <TextField
                control={form.control}
                name="name"
                label={t('schedule.types.name')}
                placeholder={t('schedule.types.example')}
            />
            <TimesFields control={form.control} />
            <ColorField
                control={form.control}
                name="color"
                label={t('schedule.types.color')}
            />
            {type && <FieldNote hint={t('schedule.types.shiftsStay')} />}
        </FormDialog>
    )
}
