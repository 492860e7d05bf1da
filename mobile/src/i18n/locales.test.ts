import { expect, test } from '@jest/globals'
import { sharedWords } from '@staff/core/i18n/locales/index'
import { appWords } from './locales/index'

/** Each key, with the values that its text takes. */
function outline(words: object, prefix = ''): string[] {
    return Object.entries(words).flatMap(
        ([key, value]: [string, string | object]) => {
            if (typeof value === 'object')
                return outline(value, `${prefix}${key}.`)
            const names = new Set(
                Array.from(value.matchAll(/\{\{(\w+)/g), (match) => match[1]),
            )
            // English can say "one" where Korean prints the count.
            if (key.endsWith('_one')) names.delete('count')
            return [
                `${prefix}${key}`,
                ...Array.from(
                    names,
                    (name) => `${prefix}${key}:${String(name)}`,
                ),
            ]
        },
    )
}

test.each([
    ['app', appWords],
    ['shared', sharedWords],
])(
    'the %s words have the same keys and values in Korean and English',
    (_name, { ko, en }) => {
        expect(new Set(outline(ko))).toEqual(new Set(outline(en)))
    },
)
