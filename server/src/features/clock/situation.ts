// Where, and in which direction, a user may clock right now.
import { leftYesterday, mayClockIn } from '@staff/core/attendance/clockable'
import type { Fence } from '@staff/core/attendance/verdict'
import type { ClockKind } from '@staff/core/contract/clock'
import type { Employment } from '@staff/core/staff/employment'
import type { Instant } from '@staff/core/time/seoul'
import { sql } from 'kysely'
import { precompiled } from '../../db/precompiled'
import type { StoreRow } from '../../db/tables/staff'
import type { Context, ReadContext } from '../../http/context'
import { Refusal } from '../../http/refusal'
import { openSessionOf, type OpenSessionRow } from '../../queries/records'
import { isClosed } from '../../queries/stores'
import { slotsAround } from '../../queries/timelines'

/** A membership, with what a press needs to know of its store. */
export interface ClockableMembership
    extends
        Fence,
        Employment,
        Pick<StoreRow, 'ownerId' | 'qrEnabled' | 'qrSecret' | 'inviteCode'> {
    readonly id: string
    readonly storeId: string
    readonly listedName: string
    /** The end of its latest work. */
    readonly lastOutAt: Instant | null
}

export interface Situation {
    readonly membership: ClockableMembership
    readonly kind: ClockKind
    readonly open: OpenSessionRow | undefined
    /** No new work starts before this, even if the server's clock has been set back. */
    readonly freeFrom: Instant
}

export const findMemberships = precompiled((db, args: { userId: string }) =>
    db
        .selectFrom('memberships')
        .innerJoin('stores', 'stores.id', 'storeId')
        .select([
            'memberships.id',
            'listedName',
            'storeId',
            'joinedAt',
            'leftAt',
            'ownerId',
            'lat',
            'lng',
            'radiusM',
            'qrEnabled',
            'qrSecret',
            'inviteCode',
            'weekStartDay',
        ])
        .select((member) =>
            member
                .selectFrom('workSessions')
                .select('end')
                .whereRef('membershipId', '=', 'memberships.id')
                .where('state', '!=', sql.lit('void'))
                .orderBy('start', 'desc')
                .orderBy('end', 'desc')
                .limit(sql.lit(1))
                .as('lastOutAt'),
        )
        .where('userId', '=', args.userId),
)

/** The memberships under which someone can clock in now. */
export async function clockableAmong<Membership extends ClockableMembership>(
    { db, now }: ReadContext,
    memberships: readonly Membership[],
): Promise<Membership[]> {
    const clockable = []
    for (const membership of memberships) {
        const slots = leftYesterday(membership, now)
            ? (await slotsAround(db, membership, now)).slots
            : []
        if (!isClosed(membership) && mayClockIn(membership, slots, now))
            clockable.push(membership)
    }
    return clockable
}

export async function situationOf(
    context: Context,
    asked: { readonly storeId?: string; readonly kind?: ClockKind },
): Promise<Situation> {
    const { db, caller } = context
    const open = await openSessionOf(db, caller.id)
    const kind = asked.kind ?? (open ? 'out' : 'in')
    const all = await findMemberships(db, { userId: caller.id })
    const freeFrom = Math.max(...all.map(({ lastOutAt }) => lastOutAt ?? 0))
    const memberships = all.filter(
        ({ storeId }) => storeId === (asked.storeId ?? storeId),
    )
    // An open session can be closed even after the last day employed.
    const closing = memberships.find(({ id }) => id === open?.membershipId)
    if (kind === 'out' && closing)
        return { membership: closing, kind, open, freeFrom }
    const clockable = await clockableAmong(context, memberships)
    // Someone who rejoins the day after their last night is under two at one store.
    const [membership] = clockable
    if (!membership) throw new Refusal(403, 'notEmployedToday')
    if (open && kind === 'out') throw new Refusal(409, 'clockedInElsewhere')
    if (open) throw new Refusal(409, 'alreadyClockedIn', { since: open.start })
    if (clockable.some(({ storeId }) => storeId !== membership.storeId))
        throw new Refusal(400, 'chooseStore', {}, { field: 'storeId' })
    return { membership, kind, open, freeFrom }
}
