// Where, and in which direction, a user may clock right now.
import type { Fence } from '@staff/core/attendance/verdict'
import type { ClockKind } from '@staff/core/contract/clock'
import { isEmployedOn } from '@staff/core/staff/employment'
import { precompiled } from '../../db/precompiled'
import type { Flag } from '../../db/values'
import type { Context } from '../../http/context'
import { Refusal } from '../../http/refusal'
import { openSessionOf, type OpenSessionRow } from '../../queries/records'

/** A membership, with what a press needs to know of its store. */
export interface ClockableMembership extends Fence {
    readonly membershipId: string
    readonly storeId: string
    readonly name: string
    readonly ownerId: string
    readonly qrEnabled: Flag
    readonly qrSecret: string
}

export interface Situation {
    readonly membership: ClockableMembership
    readonly kind: ClockKind
    readonly open: OpenSessionRow | undefined
}

const findMemberships = precompiled((db, args: { userId: string }) =>
    db
        .selectFrom('memberships')
        .innerJoin('stores', 'stores.id', 'storeId')
        .select([
            'memberships.id as membershipId',
            'memberships.name',
            'storeId',
            'joinedAt',
            'leftAt',
            'ownerId',
            'lat',
            'lng',
            'radiusM',
            'qrEnabled',
            'qrSecret',
        ])
        .where('userId', '=', args.userId),
)

export async function situationOf(
    { db, caller, today }: Context,
    asked: { readonly storeId?: string; readonly kind?: ClockKind },
): Promise<Situation> {
    const open = await openSessionOf(db, caller.id)
    const kind = asked.kind ?? (open ? 'out' : 'in')
    const memberships = (
        await findMemberships(db, { userId: caller.id })
    ).filter(({ storeId }) => storeId === (asked.storeId ?? storeId))
    // An open session can be closed even after the last day employed.
    const closing = memberships.find(
        ({ membershipId }) => membershipId === open?.membershipId,
    )
    if (kind === 'out' && closing) return { membership: closing, kind, open }

    const [membership, another] = memberships.filter((each) =>
        isEmployedOn(each, today),
    )
    if (!membership) throw new Refusal(403, 'notEmployedToday')
    if (open && kind === 'out') throw new Refusal(409, 'clockedInElsewhere')
    if (open) throw new Refusal(409, 'alreadyClockedIn', { since: open.start })
    if (another) throw new Refusal(400, 'chooseStore', {}, { field: 'storeId' })
    return { membership, kind, open }
}
