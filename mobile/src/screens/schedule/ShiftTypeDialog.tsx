import { ShiftTypeInput, type ShiftType } from '@staff/core/contract/schedule'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApiForm } from '@/api/useApiForm'
import { useWrite } from '@/api/useWrite'
import { FieldNote } from '@/components/form/FieldNote'
import { FormDialog } from '@/components/form/FormDialog'
import { TextField } from '@/components/form/TextField'
import { useStore } from '@/context/me'
import { ColorField, SHIFT_COLORS } from './ColorField'
import { TimesFields } from '@/screens/shifts/TimesFields'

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
    const storeId = useStore().id
    const create = useWrite('createShiftType')
    const update = useWrite('updateShiftType')
    const { value: color } =
        SHIFT_COLORS.find(({ value }) =>
            types.every((other) => other.color !== value),
        ) ?? SHIFT_COLORS[0]
    const form = useApiForm(
        ShiftTypeInput,
        type ?? { name: '', start: '', end: '', breakMin: 0, color },
        async (values) => {
            await (type
                ? update({ ...values, shiftTypeId: type.id })
                : create({ ...values, storeId }))
            onClose()
        },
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
