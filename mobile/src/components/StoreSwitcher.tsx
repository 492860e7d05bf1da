import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useMe, useStore, useStoreFilter } from '@/context/me'
import { useWorkspace } from '@/state/workspace'
import { Chips } from './Chips'
import { StoreName } from './StoreName'

const ALL = 'all'

interface StoreSwitcherProps {
    /** Offers "All stores", on the screens that read `useStoreFilter`. */
    readonly combinable?: boolean
}

export function StoreSwitcher({
    combinable = false,
}: StoreSwitcherProps): ReactNode {
    const { t } = useTranslation()
    const { stores } = useMe()
    const store = useStore()
    const filter = useStoreFilter()
    if (stores.length < 2) return <StoreName name={store.name} />
    const choices = stores.map(({ id, name }) => ({ value: id, label: name }))
    return (
        <Chips
            strip
            choices={
                combinable
                    ? [{ value: ALL, label: t('common.allStores') }, ...choices]
                    : choices
            }
            selected={[combinable ? (filter ?? ALL) : store.id]}
            onPress={(storeId) => {
                useWorkspace.setState(
                    storeId === ALL
                        ? { allStores: true }
                        : { allStores: false, storeId },
                )
            }}
        />
    )
}
