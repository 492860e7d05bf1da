import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import { useEffect, useState, type ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { persistOptions, queryClient } from '@/api/queryClient'
import { useReconnect } from '@/api/useReconnect'
import { i18n } from '@/i18n/i18n'
import { restoreStores } from '@/state/restoreStores'
import { Themed } from './Themed'

interface AppProvidersProps {
    readonly children: ReactNode
}

export function AppProviders({ children }: AppProvidersProps): ReactNode {
    const [restored, setRestored] = useState(false)
    useReconnect()
    useEffect(() => {
        void restoreStores().finally(() => {
            setRestored(true)
        })
    }, [])
    if (!restored) return null

    return (
        <GestureHandlerRootView>
            <I18nextProvider i18n={i18n}>
                <PersistQueryClientProvider
                    client={queryClient}
                    persistOptions={persistOptions}
                    onSuccess={() => void queryClient.invalidateQueries()}
                >
                    <Themed>{children}</Themed>
                </PersistQueryClientProvider>
            </I18nextProvider>
        </GestureHandlerRootView>
    )
}
