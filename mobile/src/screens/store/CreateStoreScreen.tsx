import { NewStore, RADIUS_M } from '@staff/core/contract/stores'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApiForm } from '@/api/useApiForm'
import { useWrite } from '@/api/useWrite'
import { FormScreen } from '@/components/form/FormScreen'
import { SwitchField } from '@/components/form/SwitchField'
import { useWorkspace } from '@/state/workspace'
import { goHome } from '@/utils/goBack'
import { StoreFields } from './StoreFields'
import { useStoreDoubts } from './useStoreDoubts'

const BLANK = {
    name: '',
    bizRegNo: '',
    industry: 'cafe',
    address: '',
    lat: '',
    lng: '',
    radiusM: RADIUS_M.usual,
    weekStartDay: 1,
    payday: '10',
    fivePlusStaff: false,
} as const

export function CreateStoreScreen(): ReactNode {
    const { t } = useTranslation()
    const createStore = useWrite('createStore')
    const form = useApiForm(
        NewStore,
        BLANK,
        async (details) => {
            const { id } = await createStore(details)
            useWorkspace.setState({
                role: 'owner',
                storeId: id,
                allStores: false,
            })
        },
        useStoreDoubts(),
    )
    return (
        <FormScreen
            title={t('store.createTitle')}
            form={form}
            leave={goHome}
            submitLabel={t('store.create')}
        >
            <StoreFields form={form} />
            <SwitchField
                control={form.control}
                name="fivePlusStaff"
                label={t('store.fivePlusStaff')}
                hint={t('store.fivePlusHint')}
            />
        </FormScreen>
    )
}
