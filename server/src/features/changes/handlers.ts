import { CHANGES_WAIT, type changeRoutes } from '@staff/core/contract/changes'
import { stateOn, type Employment } from '@staff/core/staff/employment'
import { sql } from 'kysely'
import type { Flag } from '../../db/values'
import {
    ownerOf,
    staffOf,
    type Audience,
    type ChangeFeed,
} from '../../http/changeFeed'
import type { Context, Handlers } from '../../http/context'
import { Refusal } from '../../http/refusal'

const MAX_OPEN_APPS = 12_000
/** One person's phones and browser tabs. */
export const MAX_OPEN_APPS_PER_USER = 20

/** For each feed, how many apps wait on it in all and for each user. */
const open = new WeakMap<
    ChangeFeed,
    { total: number; readonly byUser: Map<string, number> }
>()

async function audiencesOf({
    db,
    caller,
    today,
}: Context): Promise<Audience[]> {
    const { rows } = await sql<Employment & { storeId: string; isOwner: Flag }>`
        select id as "storeId", 1 as "isOwner", null as "joinedAt", null as "leftAt" from stores where "ownerId" = ${caller.id}
        union all
        select "storeId", 0, "joinedAt", "leftAt" from memberships where "userId" = ${caller.id}`.execute(
        db,
    )
    return [
        caller.id,
        ...rows
            .filter(({ isOwner }) => isOwner)
            .map(({ storeId }) => ownerOf(storeId)),
        ...rows
            .filter((row) => stateOn(row, today) === 'active')
            .map(({ storeId }) => staffOf(storeId)),
    ]
}

/** Counts an app as open until the returned function is called. */
function admit({ feed, caller, settings }: Context): () => void {
    const apps = open.get(feed) ?? {
        total: 0,
        byUser: new Map<string, number>(),
    }
    open.set(feed, apps)
    const add = (count: number): void => {
        const own = (apps.byUser.get(caller.id) ?? 0) + count
        apps.total += count
        if (own > 0) apps.byUser.set(caller.id, own)
        else apps.byUser.delete(caller.id)
    }
    if (apps.total >= (settings.maxOpenApps ?? MAX_OPEN_APPS))
        throw new Refusal(503, 'serverFull')
    if (
        (apps.byUser.get(caller.id) ?? 0) >=
        MAX_OPEN_APPS_PER_USER * (settings.rateLimitFactor ?? 1)
    )
        throw new Refusal(429, 'tooManyAtOnce')
    add(1)
    return () => {
        add(-1)
    }
}

export const changeHandlers: Handlers<typeof changeRoutes> = {
    changes: async ({ after }, context) => {
        const leave = admit(context)
        const { socket } = context.request.raw
        let end = (): void => undefined
        const hold = new Promise<void>((resolve) => (end = resolve))
        const timer = setTimeout(end, CHANGES_WAIT)
        socket.once('close', end)
        try {
            return await context.feed.wait(
                await audiencesOf(context),
                after,
                hold,
            )
        } finally {
            clearTimeout(timer)
            socket.off('close', end)
            leave()
        }
    },
}
