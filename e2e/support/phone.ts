import { setTimeout as sleep } from 'node:timers/promises'
import { afterAll, afterEach, expect } from '@jest/globals'
import type {
    Browser,
    BrowserContext,
    BrowserContextOptions,
    Locator,
    Page,
} from 'playwright-core'
import { launchChromium, signedInState } from './chromium'

type Name = string | RegExp

export interface Phone {
    readonly page: Page
    /** Opens a route of the app, such as `/owner/staff`. */
    readonly go: (path: string) => Promise<void>
    /** Presses the topmost control with this label or text. */
    readonly press: (name: Name) => Promise<void>
    readonly type: (label: string, text: string) => Promise<void>
    readonly expectText: (text: Name) => Promise<void>
    readonly expectNoText: (text: Name) => Promise<void>
    readonly standAt: (
        place: { lat: number; lng: number },
        accuracy?: number,
    ) => Promise<void>
    /** Saves `e2e/screenshots/<name>.png`. */
    readonly shot: (name: string) => Promise<void>
}

export interface PhoneOptions extends BrowserContextOptions {
    /** Starts signed in as this person. */
    readonly as?: { readonly token: string }
    readonly path?: string
    readonly chromiumArgs?: readonly string[]
}

// One for each set of arguments. Each phone is a context, with storage of its own.
const browsers: Record<string, Promise<Browser>> = {}
const contexts: BrowserContext[] = []
const faults: string[] = []

// Every browser test also shows that the app throws nothing and calls no other host.
afterEach(async () => {
    for (const context of contexts.splice(0)) await context.close()
    expect(faults.splice(0)).toEqual([])
})

afterAll(async () => {
    for (const browser of Object.values(browsers)) await (await browser).close()
})

function drive(page: Page, origin: string): Phone {
    // Screens under the top one stay in the page.
    const shown = (locator: Locator): Locator =>
        locator
            .filter({ visible: true })
            .and(
                page.locator(
                    ':not([aria-hidden="true"], [aria-hidden="true"] *)',
                ),
            )
    const text = (name: Name): Locator =>
        shown(page.getByText(name, { exact: true }))
    const labelled = (name: Name): Locator =>
        shown(page.getByLabel(name, { exact: true }))
    return {
        page,
        go: async (path) => {
            await page.goto(`${origin}/app${path}`)
        },
        press: (name) =>
            labelled(name)
                .or(text(name))
                .and(
                    page.locator(
                        ':not([role="heading"], [role="dialog"], [role="tab"] *)',
                    ),
                )
                .last()
                .click(),
        type: (label, value) => labelled(label).last().fill(value),
        expectText: (name) => text(name).first().waitFor(),
        expectNoText: (name) =>
            text(name).first().waitFor({ state: 'detached' }),
        standAt: ({ lat, lng }, accuracy = 10) =>
            page
                .context()
                .setGeolocation({ latitude: lat, longitude: lng, accuracy }),
        shot: async (name) => {
            // Paper animates in JavaScript, which Playwright cannot skip.
            await sleep(400)
            await page.screenshot({ path: `e2e/screenshots/${name}.png` })
        },
    }
}

/** A browser the size of a small phone; in English and light unless `locale` and `colorScheme` say otherwise. */
export async function openPhone(
    origin: string,
    { as, path = '/', chromiumArgs, ...options }: PhoneOptions = {},
): Promise<Phone> {
    const key = String(chromiumArgs)
    browsers[key] ??= launchChromium(chromiumArgs)
    const browser = await browsers[key]
    const context = await browser.newContext({
        viewport: { width: 360, height: 740 },
        locale: 'en-US',
        // Far from Seoul, so that a time shown in the device's zone would be caught.
        timezoneId: 'America/New_York',
        permissions: ['geolocation', 'camera'],
        storageState: as && signedInState(origin, as.token),
        ...options,
    })
    contexts.push(context)
    context.setDefaultTimeout(20_000)
    context.on('request', (request) => {
        const { protocol, hostname } = new URL(request.url())
        if (protocol.startsWith('http') && hostname !== '127.0.0.1')
            faults.push(`request to ${request.url()}`)
    })
    const page = await context.newPage()
    page.on('pageerror', (error) => faults.push(String(error.stack)))
    const phone = drive(page, origin)
    await phone.go(path)
    return phone
}
