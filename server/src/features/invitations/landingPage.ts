import { InviteCode } from '@staff/core/contract/fields'
import { APP_SCHEME } from '@staff/core/contract/signIn'
import { translatorFor, type Translate } from '@staff/core/i18n/translator'
import escapeHtml from 'escape-html'
import type { FastifyInstance } from 'fastify'
import { languageOf } from '../../http/errors'
import { sendErrorPage, sendPage } from '../../http/htmlPage'
import { perMinute } from '../../http/rateLimit'
import { Refusal } from '../../http/refusal'
import type { Services } from '../../http/services'
import type { Settings } from '../../settings'
import { storeByInviteCode } from '../staff/joining'

// Room for twenty staff on one Wi-Fi, and far too few to guess one of 31^8 codes.
const LOOK_UPS_A_MINUTE = 60

// The App Store passes nothing on to an app, so the link goes by the clipboard.
// This is a file of its own, since the pages' policy allows no inline script.
const SCRIPT_PATH = '/invitation.js'
const SCRIPT = `document.querySelector('[data-path]').addEventListener('click', async (event) => {
    const { href, dataset } = event.currentTarget
    event.preventDefault()
    try {
        await navigator.clipboard.writeText(location.origin + dataset.path)
    } finally {
        location.href = href
    }
})`

const link = (href: string, label: string, attribute = ''): string =>
    `<a href="${escapeHtml(href)}" ${attribute}>${escapeHtml(label)}</a>`

function storeButtons(
    code: string,
    { android, ios }: Settings,
    t: Translate,
): string[] {
    const buttons = []
    if (android) {
        const query = new URLSearchParams({
            id: android.appId,
            referrer: `storeCode=${code}`,
        })
        const url = `https://play.google.com/store/apps/details?${query.toString()}`
        buttons.push(link(url, t('signIn.googlePlay')))
    }
    if (ios?.storeUrl) {
        buttons.push(
            link(
                ios.storeUrl,
                t('signIn.appStore'),
                `data-path="/join/${code}"`,
            ),
            `<script src="${SCRIPT_PATH}"></script>`,
        )
    }
    const hint = `<p class="hint">${escapeHtml(t('signIn.noAppYet'))}</p>`
    return buttons.length > 0 ? [hint, ...buttons] : []
}

const invitationHtml = (
    storeName: string,
    code: string,
    settings: Settings,
    t: Translate,
): string =>
    [
        `<p>${escapeHtml(t('signIn.invited'))}</p>`,
        `<h1>${escapeHtml(storeName)}</h1>`,
        `<p class="code">${escapeHtml(t('signIn.storeCode'))}<strong>${code}</strong></p>`,
        // KakaoTalk's own browser ignores app links, so the page needs this button.
        link(
            `${APP_SCHEME}://join/${code}`,
            t('signIn.openInApp'),
            'class="main"',
        ),
        ...storeButtons(code, settings, t),
        settings.webFolder
            ? link(`/app/join/${code}`, t('signIn.useBrowser'), 'class="quiet"')
            : '',
    ].join('\n')

export function registerLandingPage(
    pages: FastifyInstance,
    { database, settings }: Services,
): void {
    pages.get(SCRIPT_PATH, (_request, reply) =>
        reply.type('text/javascript').send(SCRIPT),
    )
    pages.get<{ Params: { code: string } }>(
        '/join/:code',
        perMinute(LOOK_UPS_A_MINUTE, settings),
        async (request, reply) => {
            const code = InviteCode.safeParse(request.params.code).data ?? ''
            const t = translatorFor(languageOf(request))
            try {
                const { name } = await storeByInviteCode(database.read, code)
                return await sendPage(
                    reply,
                    `${name} · ${t('signIn.appName')}`,
                    invitationHtml(name, code, settings, t),
                )
            } catch (error) {
                if (!(error instanceof Refusal)) throw error
                return sendErrorPage(reply.status(error.status), error.code)
            }
        },
    )
}
