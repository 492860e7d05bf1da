/** Begins as a PDF does, and is padded to a size. */
export function samplePdf(size = 64): Buffer {
    const bytes = Buffer.alloc(size, ' ')
    bytes.write('%PDF-1.4\n')
    return bytes
}

/** A picture of one pixel. */
export const SAMPLE_PNG = Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
)
