import { formats, type Formats } from '@staff/core/i18n/format'
import { pickLanguage, type Language } from '@staff/core/i18n/language'
import { translatorFor, type Translate } from '@staff/core/i18n/translator'
import { useTranslation } from 'react-i18next'

export const useLanguage = (): Language =>
    pickLanguage([useTranslation().i18n.language])

/** Won amounts, minutes, and Seoul dates and times. */
export const useFormats = (): Formats => formats[useLanguage()]

/** The words that the app shares with the server. */
export const useSharedWords = (): Translate => translatorFor(useLanguage())
