import {
    ReassignInput,
    RetimeInput,
    type Shift,
} from '@staff/core/contract/schedule'
import { MINUTE, timeOf } from '@staff/core/time/seoul'
import { slotOnAnyDay } from '@staff/core/time/shiftTimes'
import { useState, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { RadioButton, Text } from 'react-native-paper'
import { z } from 'zod'
import { useApiForm } from '@/api/useApiForm'
import { useRead } from '@/api/useRead'
import { useTask } from '@/api/useTask'
import { useWrite } from '@/api/useWrite'
import { AppDialog } from '@/components/AppDialog'
import { Button } from '@/components/Button'
import { Callout } from '@/components/Callout'
import { ChoiceField } from '@/components/form/ChoiceField'
import { FormDialog } from '@/components/form/FormDialog'
import { TextField } from '@/components/form/TextField'
import { SwitchRow } from '@/components/SwitchRow'
import { WriteButton } from '@/components/WriteButton'
import { useOffline } from '@/state/connection'
import { report } from '@/state/snackbar'
import { useNow } from '@/state/useNow'
import { ColleagueField } from './ColleagueField'
import { lengthDoubt } from './lengthDoubt'
import { ShiftRow } from './ShiftRow'
import { TimesFields } from './TimesFields'

interface ChangeProps {
    readonly shift: Shift
    readonly onClose: () => void
}

/** Taking away a shift that was worked changes its breaks and its week, and so the pay. */
function WorkedNotice({
    shift: { id: shiftId, published, start },
}: Pick<ChangeProps, 'shift'>): ReactNode {
    const { t } = useTranslation()
    const enabled = useNow(MINUTE) >= start && published
    const effect = useRead('previewShiftRemoval', { shiftId }, { enabled }).data
    return (
        effect?.worked && (
            <Callout
                urgent
                tone="warning"
                text={t(
                    effect.difference === 0
                        ? 'schedule.shift.worked'
                        : 'schedule.shift.workedChangesPay',
                    effect,
                )}
            />
        )
    )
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
            breakStart: shift.breakStart ?? '',
            reason: '',
        },
        async (values, confirmed) => {
            await retime({ ...values, confirmed, shiftId: shift.id })
            report(t('common.saved'))
            onClose()
        },
        (values) => [lengthDoubt(slotOnAnyDay(values), t)],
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
        { membershipId: '', cover: shift.published },
        async (values, confirmed) => {
            await reassign({ ...values, confirmed, shiftId: shift.id })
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
            {shift.published && (
                <ChoiceField
                    control={form.control}
                    name="cover"
                    label={t('schedule.shift.why')}
                    hint={t('schedule.shift.coverHint')}
                    choices={[
                        { value: true, label: t('schedule.shift.asCover') },
                        {
                            value: false,
                            label: t('schedule.causes.planChanged'),
                        },
                    ]}
                />
            )}
            <WorkedNotice shift={shift} />
        </FormDialog>
    )
}

const REMOVAL_CAUSES = ['closed', 'planChanged', 'paidLeave'] as const
const Removal = z.object({ cause: z.enum(REMOVAL_CAUSES) })

function RemoveDialog({ shift, onClose }: ChangeProps): ReactNode {
    const { t } = useTranslation()
    const remove = useWrite('removeShift')
    const form = useApiForm(
        Removal,
        { cause: 'planChanged' },
        async ({ cause }) => {
            await remove({
                shiftId: shift.id,
                cause: cause === 'planChanged' ? undefined : cause,
            })
            report(t('schedule.shift.removed'))
            onClose()
        },
    )
    const cause = useWatch({ control: form.control, name: 'cause' })
    return (
        <FormDialog
            title={t('schedule.shift.remove')}
            form={form}
            submitLabel={t('schedule.shift.remove')}
            onClose={onClose}
        >
            <ShiftRow flush shift={shift} />
            {shift.published && (
                <>
                    <RadioButton.Group
                        value={cause}
                        onValueChange={(value) => {
                            form.setValue(
                                'cause',
                                Removal.shape.cause.parse(value),
                            )
                        }}
                    >
                        {REMOVAL_CAUSES.map((value) => (
                            <RadioButton.Item
                                key={value}
                                value={value}
                                label={t(`schedule.removal.${value}`)}
                                style={styles.choice}
                            />
                        ))}
                    </RadioButton.Group>
                    <Text variant="bodyMedium">
                        {t('schedule.shift.removeText')}
                    </Text>
                </>
            )}
            <WorkedNotice shift={shift} />
        </FormDialog>
    )
}

function CoverSwitch({ shift }: Pick<ChangeProps, 'shift'>): ReactNode {
    const { t } = useTranslation()
    const setCover = useWrite('setCover')
    const task = useTask()
    const [isCover, setIsCover] = useState(shift.cover)
    return (
        <SwitchRow
            label={t('schedule.shift.asCover')}
            hint={t('schedule.shift.coverHint')}
            value={isCover}
            disabled={useOffline() || task.pending}
            onChange={(cover) => {
                task.start(async () => {
                    setIsCover(
                        (await setCover({ shiftId: shift.id, cover })).cover,
                    )
                })
            }}
        />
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
            <CoverSwitch shift={shift} />
        </AppDialog>
    )
}

const styles = StyleSheet.create({ choice: { paddingHorizontal: 0 } })
