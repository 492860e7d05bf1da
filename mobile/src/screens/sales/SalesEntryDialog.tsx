import { SalesInput, type SalesEntry } from '@staff/core/contract/sales'
import { netSales } from '@staff/core/stores/sales'
import type { Day } from '@staff/core/time/seoul'
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import type { z } from 'zod'
import { useApiForm } from '@/api/useApiForm'
import { useWrite } from '@/api/useWrite'
import { Button } from '@/components/Button'
import { Callout } from '@/components/Callout'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { FormDialog } from '@/components/form/FormDialog'
import { WonField } from '@/components/form/WonField'
import { layout } from '@/components/layout'
import { WriteButton } from '@/components/WriteButton'
import { useFormats } from '@/i18n/language'
import { report } from '@/state/snackbar'

const AMOUNTS = SalesInput.keyof().options
const Takings = SalesInput.pick({ gross: true, refunds: true })

interface SalesEntryDialogProps {
    readonly store: { readonly storeId: string; readonly name: string }
    readonly date: Day
    /** What was entered before, if anything. */
    readonly entry?: SalesEntry
    readonly onClose: () => void
}

export function SalesEntryDialog({
    store: { storeId, name },
    date,
    entry,
    onClose,
}: SalesEntryDialogProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const save = useWrite('saveSales')
    const remove = useWrite('deleteSales')
    const [deleting, setDeleting] = useState(false)
    const typedForm = (
        figures: SalesEntry | undefined,
    ): z.input<typeof SalesInput> => ({
        gross: '',
        ...Object.fromEntries(
            AMOUNTS.map((amount) => [
                amount,
                figures ? format.number(figures[amount]) : '',
            ]),
        ),
    })
    // The figures that the form began from. The server refuses to overwrite any others.
    const [seen, setSeen] = useState(entry)
    const form = useApiForm(SalesInput, typedForm(entry), async (amounts) => {
        await save({ storeId, date, ...amounts, seen: seen ?? null })
        report(t('common.saved'))
        onClose()
    })
    const isOutdated =
        !form.pending &&
        !form.saved &&
        JSON.stringify(typedForm(entry)) !== JSON.stringify(typedForm(seen))
    if (isOutdated && !form.dirty) setSeen(entry)
    const startFrom = useEffectEvent((figures: SalesEntry | undefined) => {
        form.reset(typedForm(figures))
    })
    useEffect(() => {
        startFrom(seen)
    }, [seen])
    const takings = Takings.safeParse(useWatch({ control: form.control })).data
    const net = takings && netSales(takings)

    if (deleting) {
        return (
            <ConfirmDialog
                title={t('sales.deleteTitle', { date })}
                text={name}
                confirmLabel={t('common.delete')}
                onConfirm={() => remove({ storeId, date }).then(onClose)}
                onClose={() => {
                    setDeleting(false)
                }}
            />
        )
    }
    return (
        <FormDialog title={format.day(date)} form={form} onClose={onClose}>
            <Text variant="bodyMedium">{name}</Text>
            {isOutdated && (
                <Callout
                    urgent
                    tone="warning"
                    text={t('sales.changedElsewhere')}
                >
                    <Button
                        onPress={() => {
                            setSeen(entry)
                        }}
                    >
                        {t('sales.showNewer')}
                    </Button>
                </Callout>
            )}
            {AMOUNTS.map((amount) => (
                <WonField
                    key={amount}
                    control={form.control}
                    name={amount}
                    label={t(`sales.${amount}`)}
                />
            ))}
            <Text variant="titleMedium" style={layout.figure}>
                {t('sales.net')} {net === undefined ? '–' : format.won(net)}
            </Text>
            {net !== undefined && net < 0 && (
                <Callout tone="warning" text={t('sales.belowZero')} />
            )}
            {entry && (
                <WriteButton
                    icon="delete-outline"
                    onPress={() => {
                        setDeleting(true)
                    }}
                >
                    {t('sales.delete')}
                </WriteButton>
            )}
        </FormDialog>
    )
}
