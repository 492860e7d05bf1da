/** Cuts text to a number of code points, so that no surrogate pair is split. */
export const shorten = (text: string, length: number): string =>
    Array.from(text).slice(0, length).join('')
