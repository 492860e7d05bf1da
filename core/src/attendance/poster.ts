import escapeHtml from 'escape-html'

export interface Poster {
    readonly storeName: string
    readonly title: string
    readonly steps: string
    /** The QR picture, as a PNG in base64. */
    readonly png: string
}

/** One A4 page. */
export const posterHtml = ({ storeName, title, steps, png }: Poster): string =>
    `<!doctype html>
<meta charset="utf-8">
<title>${escapeHtml(storeName)}</title>
<style>
@page { size: A4; margin: 20mm }
body { font-family: sans-serif; text-align: center; color: #000; background: #fff; overflow-wrap: anywhere }
h1 { font-size: 32pt; margin: 12mm 0 4mm }
h2 { font-size: 20pt; font-weight: normal }
img { width: 130mm; max-width: 100%; image-rendering: pixelated }
p { font-size: 15pt }
</style>
<h1>${escapeHtml(storeName)}</h1>
<h2>${escapeHtml(title)}</h2>
<img alt="" src="data:image/png;base64,${escapeHtml(png)}">
<p>${escapeHtml(steps)}</p>`
