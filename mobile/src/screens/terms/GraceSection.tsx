import {
    GraceInput,
    MAX_GRACE_MIN,
    type Grace,
} from '@staff/core/contract/terms'
import { inForceOn } from '@staff/core/time/dated'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { useApiForm } from '@/api/useApiForm'
import { useRead } from '@/api/useRead'
import { useWrite } from '@/api/useWrite'
import { Callout } from '@/components/Callout'
import { DialogButton } from '@/components/DialogButton'
import { FormDialog } from '@/components/form/FormDialog'
import { TextField } from '@/components/form/TextField'
import { WhenField } from '@/components/form/WhenField'
import { layout } from '@/components/layout'
import { SectionTitle } from '@/components/SectionTitle'
import { useStore } from '@/context/me'
import { report } from '@/state/snackbar'
import { useToday } from '@/state/useNow'

interface GraceDialogProps {
    readonly storeId: string
    readonly grace: Grace
    readonly onClose: () => void
}

function GraceDialog({ storeId, grace, onClose }: GraceDialogProps): ReactNode {
    const { t } = useTranslation()
    const setGrace = useWrite('setGrace')
    const form = useApiForm(GraceInput, grace, async (values) => {
        await setGrace({ ...values, storeId })
        report(t('common.saved'))
        onClose()
    })
    const { control } = form
    const minutes = {
        control,
        inputMode: 'numeric',
        unit: t('schedule.times.minutes'),
    } as const
    return (
        <FormDialog
            title={t('terms.grace.title')}
            form={form}
            onClose={onClose}
        >
            <Callout tone="warning" text={t('terms.grace.lawful')} />
            <TextField
                {...minutes}
                name="graceBeforeMin"
                label={t('terms.grace.before')}
                hint={t('terms.grace.upTo', { limit: MAX_GRACE_MIN.before })}
            />
            <TextField
                {...minutes}
                name="graceAfterMin"
                label={t('terms.grace.after')}
                hint={t('terms.grace.upTo', { limit: MAX_GRACE_MIN.after })}
            />
            <WhenField
                control={control}
                name="from"
                mode="date"
                label={t('terms.from')}
                hint={t('terms.grace.fromHint')}
            />
        </FormDialog>
    )
}

/** The minutes around a shift that are not counted: today's setting, and any that is still to come. */
export function GraceSection(): ReactNode {
    const { t } = useTranslation()
    const today = useToday()
    const { id: storeId } = useStore()
    const history = useRead('graces', { storeId }).data
    if (!history) return null
    const current = {
        graceBeforeMin: 0,
        graceAfterMin: 0,
        ...inForceOn(history, today),
        from: today,
    }
    const describe = (grace: Grace): string =>
        t(
            grace.graceBeforeMin + grace.graceAfterMin > 0
                ? 'terms.grace.some'
                : 'terms.grace.none',
            grace,
        )
    return (
        <>
            <SectionTitle title={t('terms.grace.title')}>
                <DialogButton label={t('terms.grace.change')}>
                    {(onClose) => (
                        <GraceDialog
                            storeId={storeId}
                            grace={current}
                            onClose={onClose}
                        />
                    )}
                </DialogButton>
            </SectionTitle>
            <View style={layout.padded}>
                <Text variant="bodyMedium">{describe(current)}</Text>
                {history
                    .filter(({ from }) => from > today)
                    .map((grace) => (
                        <Text
                            key={grace.from}
                            variant="bodyMedium"
                        >{`${t('terms.since', grace)}: ${describe(grace)}`}</Text>
                    ))}
            </View>
        </>
    )
}
