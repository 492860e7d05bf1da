// Draws the pictures in mobile/assets and mobile/public: `npx tsx scripts/drawIcons.ts`. It needs Chromium.
import { join } from 'node:path'
import { launchChromium } from '../e2e/support/chromium'

const BRAND = '#1b5fa7'

/** A clock under a shop's awning, in a box of 100 around the origin. */
const mark = (scale: number): string => `
<g transform="scale(${scale})" fill="#fff">
    <path d="M-36-46h72l9 21a9 9 0 0 1-18 0 9 9 0 0 1-18 0 9 9 0 0 1-18 0 9 9 0 0 1-18 0 9 9 0 0 1-18 0z"
        stroke="#fff" stroke-width="3" stroke-linejoin="round"/>
    <g fill="none" stroke="#fff" stroke-width="7" stroke-linecap="round" stroke-linejoin="round">
        <circle cy="19" r="25"/>
        <path d="M0 7v13l9 6"/>
    </g>
</g>`

const ICON = `<path d="M-50-50h100v100h-100z" fill="${BRAND}"/>${mark(0.62)}`

const PICTURES = [
    { name: 'assets/icon', size: 1024, drawing: ICON },
    { name: 'public/icon-192', size: 192, drawing: ICON },
    { name: 'public/icon-512', size: 512, drawing: ICON },
    // Android's masks keep only a circle of 61% of the width.
    { name: 'assets/adaptive-icon', size: 1024, drawing: mark(0.45) },
    {
        name: 'assets/splash',
        size: 1024,
        drawing: `<circle r="50" fill="${BRAND}"/>${mark(0.58)}`,
    },
    { name: 'assets/notification', size: 96, drawing: mark(0.92) },
]

async function draw(): Promise<void> {
    const browser = await launchChromium()
    for (const { name, size, drawing } of PICTURES) {
        const viewport = { width: size, height: size }
        const page = await browser.newPage({ viewport })
        await page.setContent(
            `<body style="margin: 0"><svg style="display: block" viewBox="-50 -50 100 100">${drawing}</svg>`,
        )
        await page.screenshot({
            path: join(__dirname, '../mobile', `${name}.png`),
            // The App Store refuses an icon that has transparency.
            omitBackground: drawing !== ICON,
        })
    }
    await browser.close()
}

void draw()
