import { join } from 'node:path'
import { afterEach } from '@jest/globals'
import { openDatabase } from '@staff/server/storage/open'
import { createHarness, type Harness } from '@staff/server/harness/server'
import {
    hire,
    openStore,
    type Worker,
    type Workplace,
} from '@staff/server/harness/setUp'
import type { Settings } from '@staff/server/settings'

export interface Site extends Harness {
    readonly origin: string
}

const running: Site[] = []

afterEach(async () => {
    for (const site of running.splice(0)) {
        site.app.server.closeAllConnections()
        await site.close()
    }
})

async function serve(server: Harness, port: number): Promise<Site> {
    const site = {
        ...server,
        origin: await server.app.listen({ host: '127.0.0.1', port }),
    }
    running.push(site)
    return site
}

/**
 * The built web app and the real server on loopback, on a clock that the test moves.
 * The app follows that clock. With a folder, the database is a file there.
 */
export async function startSite(
    start = '2027-03-08T08:00',
    settings?: Partial<Settings>,
    folder?: string,
): Promise<Site> {
    const webFolder = join(process.cwd(), 'dist/web')
    const database = await openDatabase(folder ? { folder } : 'memory')
    return serve(
        await createHarness(database, start, { webFolder, ...settings }),
        0,
    )
}

/** A new server at the same address, which has only what is in the folder. */
export async function restartSite(
    site: Site,
    folder: string,
    whileDown?: () => Promise<void>,
): Promise<Site> {
    running.splice(running.indexOf(site), 1)
    await site.close()
    await whileDown?.()
    const server = await createHarness(
        await openDatabase({ folder }),
        site.clock(),
        site.settings,
    )
    return serve(server, Number(new URL(site.origin).port))
}

export interface SiteWithStore extends Workplace {
    readonly site: Site
    readonly worker: Worker
}

/** A site with one store, whose one member is Mina, on 10,000 won an hour. */
export async function startSiteWithStore(
    start?: string,
): Promise<SiteWithStore> {
    const site = await startSite(start)
    const workplace = await openStore(await site.signIn('Sample Owner'))
    return {
        ...workplace,
        site,
        worker: await hire(workplace, await site.signIn('Mina')),
    }
}
