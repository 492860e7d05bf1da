import type { MonthSales } from '@staff/core/contract/sales'
import type { Day } from '@staff/core/time/seoul'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button, Text } from 'react-native-paper'
import { AppDialog } from '@/components/AppDialog'
import { useFormats } from '@/i18n/language'
import { SalesEntryDialog } from './SalesEntryDialog'
import { SalesRow } from './SalesRow'

interface SalesDayDialogProps {
    readonly sales: MonthSales
    readonly date: Day
    readonly onClose: () => void
}

/** A date's entry. With the stores combined, it first lists each store's, to choose from. */
export function SalesDayDialog({
    sales: { byStore, entries },
    date,
    onClose,
}: SalesDayDialogProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const [chosenId, setChosenId] = useState<string>()
    const store =
        byStore.length === 1
            ? byStore[0]
            : byStore.find(({ storeId }) => storeId === chosenId)
    const entryOf = (storeId: string) =>
        entries.find(
            (entry) => entry.storeId === storeId && entry.date === date,
        )

    if (store)
        return (
            <SalesEntryDialog
                store={store}
                date={date}
                entry={entryOf(store.storeId)}
                onClose={onClose}
            />
        )
    return (
        <AppDialog
            title={format.day(date)}
            onClose={onClose}
            actions={<Button onPress={onClose}>{t('common.close')}</Button>}
        >
            <Text variant="bodyMedium">{t('sales.chooseStore')}</Text>
            <View style={styles.rows}>
                {byStore.map(({ storeId, name }) => (
                    <SalesRow
                        key={storeId}
                        title={name}
                        figures={entryOf(storeId)}
                        onPress={() => {
                            setChosenId(storeId)
                        }}
                    />
                ))}
            </View>
        </AppDialog>
    )
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -16 } })
