import { pickLanguage, type Language } from '@staff/core/i18n/language'
import { createTranslations } from '@staff/core/i18n/translator'
import { getLocales } from 'expo-localization'
import { usePreferences, type Preferences } from '@/state/preferences'
import { appWords } from './locales/index'

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof appWords.en }
    }
}

const languageFor = ({ language }: Preferences): Language =>
    // A phone in a third language is more likely to read English than Korean.
    language === 'auto'
        ? pickLanguage([
              ...getLocales().map((locale) => locale.languageTag),
              'en',
          ])
        : language

export const i18n = createTranslations(
    appWords,
    languageFor(usePreferences.getState()),
)

usePreferences.subscribe(
    (preferences) => void i18n.changeLanguage(languageFor(preferences)),
)
