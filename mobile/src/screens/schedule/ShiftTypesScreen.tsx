import type { ShiftType } from '@staff/core/contract/schedule'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useRead } from '@/api/useRead'
import { useWrite } from '@/api/useWrite'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { EmptyState } from '@/components/EmptyState'
import { Loaded } from '@/components/Loaded'
import { Screen } from '@/components/Screen'
import { StoreSwitcher } from '@/components/StoreSwitcher'
import { SwipeRow } from '@/components/SwipeRow'
import { WriteButton } from '@/components/WriteButton'
import { useStore } from '@/context/me'
import { ShiftTypeDialog } from './ShiftTypeDialog'
import { ShiftTypeRow } from './ShiftTypeRow'

export function ShiftTypesScreen(): ReactNode {
    const { t } = useTranslation()
    const query = useRead('listShiftTypes', { storeId: useStore().id })
    const deleteType = useWrite('deleteShiftType')
    const [editing, setEditing] = useState<{ type?: ShiftType }>()
    const [deleting, setDeleting] = useState<ShiftType>()

    const row = (type: ShiftType): ReactNode => (
        <SwipeRow
            key={type.id}
            remove={{
                icon: 'delete-outline',
                label: t('schedule.types.delete', { name: type.name }),
                onAction: () => {
                    setDeleting(type)
                },
            }}
        >
            <ShiftTypeRow
                type={type}
                onPress={() => {
                    setEditing({ type })
                }}
            />
        </SwipeRow>
    )

    return (
        <Screen
            title={t('nav.shiftTypes')}
            header={<StoreSwitcher />}
            footer={
                <WriteButton
                    mode="contained"
                    onPress={() => {
                        setEditing({})
                    }}
                >
                    {t('schedule.types.add')}
                </WriteButton>
            }
        >
            <Loaded query={query}>
                {(types) =>
                    types.length > 0 ? (
                        types.map(row)
                    ) : (
                        <EmptyState
                            icon="shape-outline"
                            text={t('schedule.types.empty')}
                        />
                    )
                }
            </Loaded>
            {editing && (
                <ShiftTypeDialog
                    type={editing.type}
                    types={query.data ?? []}
                    onClose={() => {
                        setEditing(undefined)
                    }}
                />
            )}
            {deleting && (
                <ConfirmDialog
                    title={t('schedule.types.delete', { name: deleting.name })}
                    text={t('schedule.types.shiftsStay')}
                    confirmLabel={t('common.delete')}
                    onConfirm={() => deleteType({ shiftTypeId: deleting.id })}
                    onClose={() => {
                        setDeleting(undefined)
                    }}
                />
            )}
        </Screen>
    )
}
