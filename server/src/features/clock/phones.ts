// Whose phone a press comes from.
import type { PhoneStanding } from '@staff/core/attendance/verdict'
import { stateOn } from '@staff/core/staff/employment'
import { sql } from 'kysely'
import { precompiled } from '../../db/precompiled'
import { newId } from '../../db/values'
import type { Context } from '../../http/context'
import { digest } from '../../http/signIns'
import type { ClockableMembership } from './situation'

export interface Phone {
    readonly standing: PhoneStanding
    /** For a shared one. */
    readonly hash?: string
    readonly sharedWithId?: string
}

/** Far more than a family shares one phone among. */
const MAX_USERS_OF_A_PHONE = 100

const findUsers = precompiled((db, args: { hash: string }) =>
    db
        .selectFrom('phones')
        .select('userId')
        .where('hash', '=', args.hash)
        .orderBy('id')
        .limit(sql.lit(MAX_USERS_OF_A_PHONE)),
)

const findAnyPhone = precompiled((db, args: { userId: string }) =>
    db
        .selectFrom('phones')
        .select('id')
        .where('userId', '=', args.userId)
        .limit(sql.lit(1)),
)

async function colleagueAmong(
    { db, today }: Context,
    member: ClockableMembership,
    userIds: readonly string[],
    hash: string,
): Promise<string | undefined> {
    if (userIds.length === 0) return undefined
    const isAllowed = await db
        .selectFrom('allowedPhones')
        .select('hash')
        .where('membershipId', '=', member.id)
        .where('hash', '=', hash)
        .executeTakeFirst()
    if (isAllowed) return undefined
    const spells = await db
        .selectFrom('memberships')
        .select(['id', 'userId', 'joinedAt', 'leftAt'])
        .where('storeId', '=', member.storeId)
        .where('userId', 'in', userIds)
        .execute()
    return userIds.flatMap((userId) =>
        spells.filter(
            (spell) =>
                spell.userId === userId && stateOn(spell, today) === 'active',
        ),
    )[0]?.id
}

/** Judges a press's phone, and remembers that the caller has pressed with it. */
export async function notePhone(
    context: Context,
    member: ClockableMembership,
    installId: string | null | undefined,
): Promise<Phone> {
    const { db, caller } = context
    const hasPressedWithAny = async (): Promise<boolean> =>
        (await findAnyPhone(db, { userId: caller.id })).length > 0
    if (!installId)
        return { standing: (await hasPressedWithAny()) ? 'new' : 'usual' }
    const hash = digest(installId)
    const userIds = (await findUsers(db, { hash })).map(({ userId }) => userId)
    const own = userIds.indexOf(caller.id)
    const isNew = own < 0 && (await hasPressedWithAny())
    if (own < 0)
        await db
            .insertInto('phones')
            .values({ hash, userId: caller.id, id: newId() })
            .onConflict((conflict) => conflict.doNothing())
            .execute()
    const sharedWithId = await colleagueAmong(
        context,
        member,
        own < 0 ? userIds : userIds.slice(0, own),
        hash,
    )
    if (sharedWithId) return { standing: 'shared', hash, sharedWithId }
    return { standing: isNew ? 'new' : 'usual' }
}
