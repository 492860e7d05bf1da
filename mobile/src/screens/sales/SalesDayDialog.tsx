import { monthOf, type Day } from '@staff/core/time/seoul'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useRead } from '@/api/useRead'
import { AppDialog } from '@/components/AppDialog'
import { Button } from '@/components/Button'
import { useFormats } from '@/i18n/language'
import { SalesEntryDialog } from './SalesEntryDialog'
import { SalesRow } from './SalesRow'

interface SalesDayDialogProps {
    /** As it was when the dialog opened; none for all stores. */
    readonly storeId: string | undefined
    readonly date: Day
    readonly onClose: () => void
}

/** A date's entry. With the stores combined, it first lists each store's, to choose from. */
export function SalesDayDialog({
    storeId: filter,
    date,
    onClose,
}: SalesDayDialogProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const sales = useRead('sales', {
        month: monthOf(date),
        storeId: filter,
    }).data
    const [chosenId, setChosenId] = useState(filter)
    if (!sales) return null
    const { byStore, entries } = sales
    const store = byStore.find(({ storeId }) => storeId === chosenId)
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
