export const languages = ['ko', 'en'] as const
export type Language = (typeof languages)[number]

/** The first of a caller's language tags that we speak; Korean when there is none. */
export function pickLanguage(tags: readonly string[]): Language {
    const codes = tags.map((tag) => tag.trim().slice(0, 2).toLowerCase())
    return codes.find((code) => code === 'ko' || code === 'en') ?? 'ko'
}
