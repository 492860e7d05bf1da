import {
    ReassignInput,
    RetimeInput,
    type Shift,
} from '@staff/core/contract/schedule'
import { timeOf } from '@staff/core/time/seoul'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from 'react-native-paper'
import { useApiForm } from '@/api/useApiForm'
import { useRead } from '@/api/useRead'
import { useWrite } from '@/api/useWrite'
import { AppDialog } from '@/components/AppDialog'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { FormDialog } from '@/components/form/FormDialog'
import { TextField } from '@/components/form/TextField'
import { WriteButton } from '@/components/WriteButton'
import { report } from '@/state/snackbar'
import { ColleagueField } from './ColleagueField'
import { ShiftRow } from './ShiftRow'
import { TimesFields } from './TimesFields'

interface ChangeProps {
    readonly shift: Shift
    readonly onClose: () => void
}

function RetimeDialog({ shift, onClose }: ChangeProps): ReactNode {
    const { t } = useTranslation()
    const retime = useWrite('retimeShift')
    const form = useApiForm(
        RetimeInput,
        {
            start: timeOf(shift.start),
            end: timeOf(shift.end),
            breakMin: shift.breakMin,
            reason: '',
        },
        async (values) => {
            await retime({ ...values, shiftId: shift.id })
            report(t('common.saved'))
            onClose()
        },
    )
    return (
        <FormDialog
            title={t('schedule.shift.retime')}
            form={form}
            onClose={onClose}
        >
            <ShiftRow flush shift={shift} />
            <TimesFields control={form.control} />
            {shift.published && (
                <TextField
                    control={form.control}
                    name="reason"
                    label={t('schedule.shift.reason')}
                    hint={t('schedule.shift.reasonHint')}
                />
            )}
        </FormDialog>
    )
}

function ReassignDialog({ shift, onClose }: ChangeProps): ReactNode {
    const { t } = useTranslation()
    const colleagues = useRead('shiftColleagues', { shiftId: shift.id })
    const reassign = useWrite('reassignShift')
    const form = useApiForm(
        ReassignInput,
        { membershipId: '' },
        async (values) => {
            await reassign({ ...values, shiftId: shift.id })
            report(t('common.saved'))
            onClose()
        },
    )
    return (
        <FormDialog
            title={t('schedule.shift.reassign')}
            form={form}
            onClose={onClose}
        >
            <ShiftRow flush shift={shift} />
            <ColleagueField
                control={form.control}
                name="membershipId"
                colleagues={colleagues}
            />
        </FormDialog>
    )
}

function RemoveDialog({ shift, onClose }: ChangeProps): ReactNode {
    const { t } = useTranslation()
    const remove = useWrite('removeShift')
    return (
        <ConfirmDialog
            title={t('schedule.shift.remove')}
            text={shift.published ? t('schedule.shift.removeText') : undefined}
            confirmLabel={t('schedule.shift.remove')}
            onConfirm={async () => {
                await remove({ shiftId: shift.id })
                report(t('schedule.shift.removed'))
            }}
            onClose={onClose}
        >
            <ShiftRow flush shift={shift} />
        </ConfirmDialog>
    )
}

const CHANGES = [
    { name: 'retime', icon: 'clock-edit-outline', Dialog: RetimeDialog },
    { name: 'reassign', icon: 'swap-horizontal', Dialog: ReassignDialog },
    { name: 'remove', icon: 'delete-outline', Dialog: RemoveDialog },
] as const

interface ShiftDialogProps extends ChangeProps {
    /** Goes straight to one change, instead of offering all three. */
    readonly change?: (typeof CHANGES)[number]['name']
}

/** The owner's changes to one shift, past or future. */
export function ShiftDialog({
    shift,
    change,
    onClose,
}: ShiftDialogProps): ReactNode {
    const { t } = useTranslation()
    const [chosen, setChosen] = useState(change)
    const Chosen = CHANGES.find(({ name }) => name === chosen)?.Dialog
    if (Chosen) return <Chosen shift={shift} onClose={onClose} />
    return (
        <AppDialog
            title={t('schedule.shift.title')}
            onClose={onClose}
            actions={<Button onPress={onClose}>{t('common.close')}</Button>}
        >
            <ShiftRow flush shift={shift} />
            {CHANGES.map(({ name, icon }) => (
                <WriteButton
                    key={name}
                    mode="outlined"
                    icon={icon}
                    accessibilityLabel={t(`schedule.shift.${name}`)}
                    onPress={() => {
                        setChosen(name)
                    }}
                >
                    {t(`schedule.shift.${name}`)}
                </WriteButton>
            ))}
        </AppDialog>
    )
}
