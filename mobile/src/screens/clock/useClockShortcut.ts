// The app icon's quick action. It opens the clock flow and waits for a tap, because
// Android can hand a launch's action over again when the app is reopened from Recents.
import { addListener, initial, setItems } from 'expo-quick-actions'
import { router } from 'expo-router'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { create } from 'zustand'
import { useMe } from '@/context/me'

const ID = 'clock'

const useShortcut = create(() => ({ asked: initial?.id === ID }))

export const useShortcutAsked = (): boolean => useShortcut(({ asked }) => asked)

export function dismissShortcut(): void {
    useShortcut.setState({ asked: false })
}

/** Either Home calls it, since an owner may also work at another store. */
export function useClockShortcut(): void {
    const { t } = useTranslation()
    const isEmployed = useMe().memberships.some(
        ({ state }) => state === 'active',
    )
    const asked = useShortcutAsked()
    const title = t('clock.shortcut')

    useEffect(() => {
        // Some launchers have no shortcuts, and the app does without.
        setItems(isEmployed ? [{ id: ID, title, icon: 'time' }] : []).catch(
            () => undefined,
        )
        const subscription = addListener(({ id }) => {
            useShortcut.setState({ asked: id === ID })
        })
        return () => {
            subscription.remove()
        }
    }, [isEmployed, title])

    useEffect(() => {
        if (asked && isEmployed) router.dismissTo('/employee')
    }, [asked, isEmployed])
}
