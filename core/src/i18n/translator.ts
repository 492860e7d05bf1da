import { createInstance, type i18n } from 'i18next'
import { formats, type Formats } from './format'
import { languages, pickLanguage, type Language } from './language'
import { sharedWords, type SharedWords } from './locales/index'

export type Params = Readonly<Record<string, string | number>>

type KeysOf<Words> = {
    [Key in keyof Words & string]: Words[Key] extends string
        ? Key extends `${infer Stem}_${'one' | 'other'}`
            ? Stem
            : Key
        : `${Key}.${KeysOf<Words[Key]>}`
}[keyof Words & string]

/** Puts one of the words that server and app share into a language. */
export type Translate = (key: KeysOf<SharedWords>, params?: Params) => string

/** An i18next instance that knows our formats. */
export function createTranslations(
    words: Record<Language, object>,
    language: Language,
): i18n {
    const instance = createInstance()
    void instance.init({
        lng: language,
        supportedLngs: languages,
        resources: {
            ko: { translation: words.ko },
            en: { translation: words.en },
        },
        initAsync: false,
        // Results are plain text. Whoever writes HTML escapes them there.
        interpolation: { escapeValue: false },
    })
    for (const name of Object.keys(formats.en) as (keyof Formats)[]) {
        instance.services.formatter?.add(name, (value, tag) =>
            formats[pickLanguage([tag ?? ''])][name](value as never),
        )
    }
    return instance
}

const shared = createTranslations(sharedWords, 'ko')

function createTranslator(language: Language): Translate {
    // i18next's own key types are global, and the app's words claim them.
    const fixed: unknown = shared.getFixedT(language)
    const translate = fixed as Translate
    // An export asks for the same few words thousands of times.
    const plainWords = new Map<string, string>()
    return (key, params) => {
        if (params) return translate(key, params)
        const words = plainWords.get(key) ?? translate(key)
        plainWords.set(key, words)
        return words
    }
}

const translators = { ko: createTranslator('ko'), en: createTranslator('en') }

export const translatorFor = (language: Language): Translate =>
    translators[language]
