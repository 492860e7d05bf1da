import { pickLanguage, type Language } from '@staff/core/i18n/language'
import { createTranslations } from '@staff/core/i18n/translator'
import { getLocales } from 'expo-localization'
import { Platform } from 'react-native'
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

if (Platform.OS === 'web') {
    // Screen readers choose their voice by it.
    const tellBrowser = (language: string): void => {
        document.documentElement.lang = language
    }
    tellBrowser(i18n.language)
    i18n.on('languageChanged', tellBrowser)
}
