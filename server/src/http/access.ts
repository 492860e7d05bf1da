// The one place that decides who may touch what.
import type { Access } from '@staff/core/contract/route'
import { stateOn, type MembershipState } from '@staff/core/staff/employment'
import { dayOf } from '@staff/core/time/seoul'
import { precompiled } from '../db/precompiled'
import type { ReadContext, Scope } from './context'
import { notFound, Refusal } from './refusal'
import {
    findResourceOwner,
    idFieldsOf,
    type ResourceOwner,
} from './resourceOwners'

const findEmployments = precompiled(
    (db, args: { userId: string; storeId: string }) =>
        db
            .selectFrom('memberships')
            .select(['joinedAt', 'leftAt'])
            .where('userId', '=', args.userId)
            .where('storeId', '=', args.storeId),
)

/** The states of membership that let someone who is not acting as the owner in. */
const admitted: Readonly<Record<Access, readonly MembershipState[]>> = {
    public: [],
    signedIn: [],
    owner: [],
    self: ['active', 'left'],
    ownerOrSelf: ['active', 'left'],
    staff: ['active'],
    applicant: ['pending'],
    display: [],
}

async function resourceOwnersOf(
    { db }: ReadContext,
    input: object,
): Promise<ResourceOwner[]> {
    const resources: ResourceOwner[] = []
    for (const field of idFieldsOf(input)) {
        const resource = await findResourceOwner(db, field)
        if (!resource) throw notFound()
        resources.push(resource)
    }
    return resources
}

/**
 * Checks every id in the input, in path, query and body alike. What the caller
 * may not know of is a 404; what they know of and may not do is a 403.
 * With no ids there is nothing to check: the handler reads only the caller's own.
 */
export async function authorize(
    context: ReadContext,
    userId: string,
    access: Access,
    input: object,
): Promise<Scope | null> {
    const resources = await resourceOwnersOf(context, input)
    if (!resources[0]) return null
    const { storeId, ownerId } = resources[0]
    if (resources.some((resource) => resource.storeId !== storeId))
        throw notFound()

    const userIds = resources.flatMap((resource) => resource.userId ?? [])
    const scope = { storeId, isOwner: ownerId === userId, userIds }
    if (scope.isOwner && access !== 'self' && access !== 'applicant')
        return scope

    const employments = await findEmployments(context.db, { userId, storeId })
    const isKnown =
        (employments.length > 0 || scope.isOwner) &&
        resources.every((resource) => !resource.hidden) &&
        userIds.every((id) => id === userId)
    if (!isKnown) throw notFound()

    const today = dayOf(context.now)
    if (
        !employments.some((spell) =>
            admitted[access].includes(stateOn(spell, today)),
        )
    ) {
        throw new Refusal(403, 'forbidden')
    }
    return scope
}
