import { StoreSizeInput, type StoreSize } from '@staff/core/contract/terms'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useApiForm } from '@/api/useApiForm'
import { useRead } from '@/api/useRead'
import { useWrite } from '@/api/useWrite'
import { ChoiceField } from '@/components/form/ChoiceField'
import { FormDialog } from '@/components/form/FormDialog'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { SectionTitle } from '@/components/SectionTitle'
import { SwitchRow } from '@/components/SwitchRow'
import { useStore } from '@/context/me'
import { useOffline } from '@/state/connection'
import { report } from '@/state/snackbar'
import { useToday } from '@/state/useNow'
import { FromField, type Editing } from './FromField'
import { History } from './History'

const sizeKey = (fivePlusStaff: boolean) =>
    fivePlusStaff ? 'terms.sizes.true' : 'terms.sizes.false'

interface SizeDialogProps {
    readonly storeId: string
    readonly entry: Editing<StoreSize>
    readonly onClose: () => void
}

function SizeDialog({ storeId, entry, onClose }: SizeDialogProps): ReactNode {
    const { t } = useTranslation()
    const setStoreSize = useWrite('setStoreSize')
    const form = useApiForm(StoreSizeInput, entry, async (size) => {
        await setStoreSize({ ...size, storeId })
        report(t('common.saved'))
        onClose()
    })
    const isCorrection = entry.replaces !== undefined
    return (
        <FormDialog
            title={t(isCorrection ? 'terms.correct' : 'terms.sizeQuestion')}
            form={form}
            onClose={onClose}
        >
            <ChoiceField
                control={form.control}
                name="fivePlusStaff"
                label={t('terms.sizeTitle')}
                choices={[false, true].map((value) => ({
                    value,
                    label: t(sizeKey(value)),
                }))}
            />
            <FromField control={form.control} entry={entry} />
        </FormDialog>
    )
}

/** The five-or-more switch, which asks from when, and its history. */
export function StoreSizeSection(): ReactNode {
    const { t } = useTranslation()
    const today = useToday()
    const offline = useOffline()
    const { id: storeId, fivePlusStaff } = useStore()
    const sizes = useRead('storeSizes', { storeId })
    const deleteStoreSize = useWrite('deleteStoreSize')
    const [editing, setEditing] = useState<Editing<StoreSize>>()
    return (
        <>
            <SectionTitle title={t('terms.sizeTitle')} />
            <View style={layout.padded}>
                <SwitchRow
                    label={t('store.fivePlusStaff')}
                    hint={t('store.fivePlusHint')}
                    value={fivePlusStaff}
                    disabled={offline}
                    onChange={(value) => {
                        setEditing({ from: today, fivePlusStaff: value })
                    }}
                />
            </View>
            <Loaded query={sizes}>
                {(entries) => (
                    <History
                        entries={entries}
                        describe={(entry) => t(sizeKey(entry.fivePlusStaff))}
                        onEdit={setEditing}
                        onDelete={({ from }) =>
                            deleteStoreSize({ storeId, from })
                        }
                    />
                )}
            </Loaded>
            {editing && (
                <SizeDialog
                    storeId={storeId}

                    entry={editing}
                    onClose={() => {
                        setEditing(undefined)
                    }}
                />
            )}
        </>
    )
}
