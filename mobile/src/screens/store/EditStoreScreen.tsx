import { NewStore } from '@staff/core/contract/stores'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApiForm } from '@/api/useApiForm'
import { useWrite } from '@/api/useWrite'
import { FormScreen } from '@/components/form/FormScreen'
import { useStoreAtOpening } from '@/context/me'
import { report } from '@/state/snackbar'
import { goBack } from '@/utils/goBack'
import { StoreFields } from './StoreFields'
import { useStoreDoubts } from './useStoreDoubts'

export function EditStoreScreen(): ReactNode {
    const { t } = useTranslation()
    const store = useStoreAtOpening()
    const update = useWrite('updateStore')
    const form = useApiForm(
        NewStore,
        store,
        async (details) => {
            await update({ storeId: store.id, ...details })
            report(t('common.saved'))
        },
        useStoreDoubts(store),
    )
    return (
        <FormScreen title={t('storeDetails.edit')} form={form} leave={goBack}>
            <StoreFields form={form} />
        </FormScreen>
    )
}
