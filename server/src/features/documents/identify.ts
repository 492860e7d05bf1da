import type { FileContent } from '@staff/core/contract/route'
import { shorten } from '@staff/core/i18n/shorten'
import { filetypeinfo, register } from 'magic-bytes.js'
import { Refusal } from '../../http/refusal'

const ACCEPTED_TYPES = new Set([
    'application/pdf',
    'image/jpeg',
    'image/png',
    'image/webp',
    'image/heif',
])

// The library knows only `heic` and `mif1`. A 10-bit photo is `heix`.
for (const brand of [
    'heix',
    'heim',
    'heis',
    'hevc',
    'hevx',
    'hevm',
    'hevs',
    'msf1',
])
    register(
        'heif',
        Array.from(
            Buffer.from(`ftyp${brand}`),
            (byte) => `0x${byte.toString(16)}`,
        ),
        { mime: 'image/heif', extension: 'heic' },
        4,
    )

// Phones allow a name 255 bytes, and a character takes up to four.
const MAX_STEM_LENGTH = 60

function stemOf(fileName: string): string {
    const stem = fileName
        .replace(/\.[a-z\d]{1,5}$/i, '')
        .replace(/[\p{C}/\\]/gu, '_')
    return shorten(stem, MAX_STEM_LENGTH) || 'document'
}

/**
 * Takes an upload's type from its bytes, whatever the sender says. The name gets
 * that type's extension, so that a download never opens as anything else.
 */
export function identifyFile(body: unknown, fileName: string): FileContent {
    const bytes = Buffer.isBuffer(body) ? body : Buffer.alloc(0)
    const { mime, extension } =
        filetypeinfo(bytes).find((guess) =>
            ACCEPTED_TYPES.has(guess.mime ?? ''),
        ) ?? {}
    if (!mime || !extension) throw new Refusal(415, 'unsupportedFile')
    return { name: `${stemOf(fileName)}.${extension}`, type: mime, bytes }
}
