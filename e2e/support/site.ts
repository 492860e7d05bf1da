import { join } from 'node:path'
import { afterEach } from '@jest/globals'
import { openDatabase } from '@staff/server/db/open'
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

/** The built web app and the real server on loopback, on a clock that the test moves. The app follows that clock. */
export async function startSite(
    start = '2027-03-08T08:00',
    settings?: Partial<Settings>,
): Promise<Site> {
    const webFolder = join(process.cwd(), 'dist/web')
    const server = await createHarness(await openDatabase('memory'), start, {
        webFolder,
        ...settings,
    })
    const site = {
        ...server,
        origin: await server.app.listen({ host: '127.0.0.1', port: 0 }),
    }
    running.push(site)
    return site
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
