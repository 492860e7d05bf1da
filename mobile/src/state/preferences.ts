import type { Language } from '@staff/core/i18n/language'
import { persistedStore } from './persisted'

export interface Preferences {
    readonly language: Language | 'auto'
    readonly theme: 'light' | 'dark' | 'auto'
}

/** The device's own settings, which outlast a sign-out. */
export const usePreferences = persistedStore<Preferences>('preferences', {
    language: 'auto',
    theme: 'auto',
})
