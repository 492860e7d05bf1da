// The frame of the few pages that the server writes itself.
import { translatorFor } from '@staff/core/i18n/translator'
import escapeHtml from 'escape-html'
import type { FastifyReply } from 'fastify'
import { languageOf } from './errors'
import type { ErrorCode } from './refusal'

const STYLE = `
:root { color-scheme: light dark; --ground: #f9f9ff; --ink: #191c20; --main: #1b5fa7; --on-main: #fff; --tint: #d5e3ff }
@media (prefers-color-scheme: dark) {
    :root { --ground: #0f141c; --ink: #e1e2e9; --main: #a6c8ff; --on-main: #00315e; --tint: #1d3a5f }
}
body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: var(--ground); color: var(--ink); font: 16px/1.5 system-ui, sans-serif }
main { box-sizing: border-box; width: 100%; max-width: 420px; padding: 24px 16px; display: grid; gap: 12px; text-align: center; word-break: keep-all; overflow-wrap: anywhere }
h1, p { margin: 0 }
h1 { font-size: 28px; font-weight: 500; line-height: 1.3 }
header { color: var(--main); font-weight: 600; margin-bottom: 16px }
.code { margin: 12px 0; padding: 16px; border-radius: 12px; background: var(--tint) }
.code strong { display: block; font: 600 32px/1.4 ui-monospace, monospace; user-select: all }
.hint { margin-top: 16px; font-size: 14px }
a { padding: 12px 16px; border: 1px solid; border-radius: 24px; color: var(--main); font-weight: 500; text-decoration: none }
a:active { opacity: 0.7 }
a.main { border-color: var(--main); background: var(--main); color: var(--on-main) }
a.quiet { border-color: transparent }`

/** The title is text. The body is HTML, in which the caller has escaped all text. */
export function sendPage(
    reply: FastifyReply,
    title: string,
    body: string,
): FastifyReply {
    const language = languageOf(reply.request)
    const appName = translatorFor(language)('signIn.appName')
    return reply
        .type('text/html; charset=utf-8')
        .header('cache-control', 'no-store').send(`<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta property="og:title" content="${escapeHtml(title)}">
<title>${escapeHtml(title)}</title>
<style>${STYLE}</style>
<main><header>${escapeHtml(appName)}</header>${body}</main>
</html>`)
}

export function sendErrorPage(
    reply: FastifyReply,
    code: ErrorCode,
): FastifyReply {
    const message = translatorFor(languageOf(reply.request))(`errors.${code}`)
    return sendPage(reply, message, `<p>${escapeHtml(message)}</p>`)
}
