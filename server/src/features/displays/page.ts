// The counter display: one small page, in the JavaScript of 2011, so that an old tablet shows it at once.
import type { SharedWords } from '@staff/core/i18n/locales/index'
import { translatorFor } from '@staff/core/i18n/translator'
import { SECOND, SEOUL_OFFSET } from '@staff/core/time/seoul'
import escapeHtml from 'escape-html'
import type { FastifyInstance } from 'fastify'
import { languageOf } from '../../http/errors'
import { sendPage } from '../../http/htmlPage'

const SCRIPT_PATH = '/display.js'

/** A quarter of a code's life, so that one or two failed refreshes go unnoticed. */
const REDRAW_EVERY = 15 * SECOND
const RETRY_AFTER = 3 * SECOND
const TIME_TO_SEND = 5 * SECOND

// A file of its own, since the pages' policy allows no inline script.
const SCRIPT = `(function () {
    var token = localStorage.getItem('display'), shown = null, timer, lock = null
    function part(id) { return document.getElementById(id) }
    function send(method, path, body, done) {
        var request = new XMLHttpRequest(), sentAt = Date.now()
        request.open(method, path)
        request.timeout = ${2 * TIME_TO_SEND}
        request.setRequestHeader('Accept-Language', document.documentElement.lang)
        if (token) request.setRequestHeader('Authorization', 'Bearer ' + token)
        if (body) request.setRequestHeader('Content-Type', 'application/json')
        request.onloadend = function () {
            var reply = {}
            try { reply = JSON.parse(request.responseText) } catch (notOurs) {}
            done(request.status, reply, sentAt)
        }
        request.send(body && JSON.stringify(body))
    }
    function draw() {
        // The tablet's own clock may be wrong, so only the time that it has seen pass is used.
        var passed = shown ? Date.now() - shown.sentAt : -1
        var isLive = passed >= 0 && shown.now + passed < shown.liveUntil - ${TIME_TO_SEND}
        part('pairing').hidden = !!token
        part('showing').hidden = !token
        part('live').hidden = !isLive
        part('waiting').hidden = isLive
        if (shown) part('time').textContent = new Date(shown.now + passed + ${SEOUL_OFFSET}).toISOString().slice(11, 16)
    }
    function stayAwake() {
        if (!navigator.wakeLock || (lock && !lock.released)) return
        navigator.wakeLock.request('screen').then(function (held) { lock = held }, function () {})
    }
    function refresh() {
        clearTimeout(timer)
        if (!token) return draw()
        stayAwake()
        send('GET', '/display/code', null, function (status, reply, sentAt) {
            if (status === 401 && reply.code === 'signedOut') {
                localStorage.removeItem('display')
                token = shown = null
                part('problem').textContent = part('pairing').getAttribute('data-ended')
            } else if (status === 200 && reply.svg) {
                shown = reply
                shown.sentAt = sentAt
                part('store').textContent = reply.storeName
                part('picture').src = 'data:image/svg+xml,' + encodeURIComponent(reply.svg)
            }
            clearTimeout(timer)
            timer = setTimeout(refresh, reply.svg ? ${REDRAW_EVERY} : ${RETRY_AFTER})
            draw()
        })
    }
    part('pairing').onsubmit = function (event) {
        event.preventDefault()
        send('POST', '/display/pair', { code: part('code').value }, function (status, reply) {
            part('problem').textContent = reply.token ? '' : (reply.fields && reply.fields.code) || reply.message || part('waiting').textContent
            if (!reply.token) return
            localStorage.setItem('display', (token = reply.token))
            part('code').value = ''
            refresh()
        })
    }
    document.addEventListener('visibilitychange', function () { draw(); refresh() })
    setInterval(draw, ${SECOND})
    draw()
    refresh()
})()`

const STYLE = `
[hidden] { display: none }
main { max-width: none; margin: auto }
form { max-width: 360px; margin: auto }
form > * { display: block; box-sizing: border-box; width: 100%; margin: 12px 0 }
input, button { padding: 12px; border: 1px solid; border-radius: 12px; font: inherit }
input { font-size: 28px; text-align: center; text-transform: uppercase }
button { background: #1b5fa7; color: #fff }
#time { font-size: 40px; font-variant-numeric: tabular-nums }
#picture { width: 80vw; max-width: 58vh; margin: 8px 0; border-radius: 12px }
#waiting { padding: 20vh 0 }`

export function registerDisplayPage(pages: FastifyInstance): void {
    pages.get(SCRIPT_PATH, (_request, reply) =>
        reply.type('text/javascript').send(SCRIPT),
    )
    pages.get('/display', (request, reply) => {
        const t = translatorFor(languageOf(request))
        const word = (key: keyof SharedWords['clock']['display']): string =>
            escapeHtml(t(`clock.display.${key}`))
        return sendPage(
            reply,
            t('clock.display.title'),
            `<style>${STYLE}</style>
<form id="pairing" data-ended="${word('ended')}" hidden>
<h1>${word('title')}</h1>
<p>${word('ask')}</p>
<input id="code" aria-label="${word('code')}" autocomplete="off" autocapitalize="characters" spellcheck="false">
<button>${word('pair')}</button>
<p id="problem" role="alert"></p>
</form>
<div id="showing" hidden>
<h1 id="store"></h1>
<p id="time"></p>
<div id="live"><img id="picture" alt="QR"><p>${word('scan')}</p></div>
<p id="waiting">${word('waiting')}</p>
</div>
<script src="${SCRIPT_PATH}"></script>`,
        )
    })
}
