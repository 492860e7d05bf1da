import { NewStore } from '@staff/core/contract/stores'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApiForm } from '@/api/useApiForm'
import { useWrite } from '@/api/useWrite'
import { FormScreen } from '@/components/form/FormScreen'
import { useStore } from '@/context/me'
import { report } from '@/state/snackbar'
import { goBack } from '@/utils/goBack'
import { StoreFields } from './StoreFields'

export function EditStoreScreen(): ReactNode {
    const { t } = useTranslation()
    const store = useStore()
    const update = useWrite('updateStore')
    const form = useApiForm(NewStore, store, async (details) => {
        await update({ storeId: store.id, ...details })
        report(t('common.saved'))
        goBack()
    })
    return (
        <FormScreen title={t('storeDetails.edit')} form={form}>
            <StoreFields form={form} />
        </FormScreen>
    )
}
