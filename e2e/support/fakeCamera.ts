import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterEach } from '@jest/globals'
import type { Page } from 'playwright-core'

const FRAME = { width: 640, height: 480 }

export interface FakeCamera {
    readonly chromiumArgs: readonly string[]
    /** Holds a PNG before the lens, from the next time that the camera opens. The page only decodes it. */
    readonly pointAt: (png: Buffer, page: Page) => Promise<void>
}

const folders: string[] = []

afterEach(() => {
    for (const folder of folders.splice(0)) rmSync(folder, { recursive: true })
})

/** The picture, centred on white, as one byte of brightness for each pixel. Text leaves the page far faster than an array. */
const brightnessOf = (png: Buffer, page: Page): Promise<string> =>
    page.evaluate(
        ({ base64, width, height }) =>
            new Promise<string>((resolve) => {
                const image = new Image()
                image.onload = () => {
                    const canvas = new OffscreenCanvas(
                        width,
                        height,
                    ).getContext('2d')
                    if (!canvas) return
                    canvas.fillStyle = 'white'
                    canvas.fillRect(0, 0, width, height)
                    canvas.drawImage(
                        image,
                        (width - image.width) / 2,
                        (height - image.height) / 2,
                    )
                    const { data } = canvas.getImageData(0, 0, width, height)
                    resolve(data.filter((_, index) => index % 4 === 1).join())
                }
                image.src = `data:image/png;base64,${base64}`
            }),
        { base64: png.toString('base64'), ...FRAME },
    )

/** Chromium plays a Y4M file as its camera. */
export function fakeCamera(): FakeCamera {
    const folder = mkdtempSync(join(tmpdir(), 'camera-'))
    folders.push(folder)
    const file = join(folder, 'view.y4m')
    const { width, height } = FRAME
    return {
        chromiumArgs: [
            '--use-fake-ui-for-media-stream',
            '--use-fake-device-for-media-stream',
            `--use-file-for-fake-video-capture=${file}`,
        ],
        pointAt: async (png, page) => {
            writeFileSync(
                file,
                Buffer.concat([
                    Buffer.from(
                        `YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
                    ),
                    Buffer.from(
                        (await brightnessOf(png, page)).split(',').map(Number),
                    ),
                    Buffer.alloc((width * height) / 2, 128),
                ]),
            )
        },
    }
}
