// The one place that decides who may touch what.
import type { Access } from '@staff/core/contract/route'
import { stateOn, type MembershipState } from '@staff/core/staff/employment'
import { dayOf } from '@staff/core/time/seoul'
import { precompiled } from '../db/precompiled'
import type { Moment } from './handler'
import { notFound, Refusal } from './refusal'
import { findSubject, idFieldsOf, type Subject } from './subjects'

export interface Scope {
    readonly storeId: string
    readonly isOwner: boolean
    /** The workers whom the call's ids are about. */
    readonly userIds: readonly string[]
}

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
}

async function subjectsOf({ db }: Moment, input: object): Promise<Subject[]> {
    const subjects: Subject[] = []
    for (const field of idFieldsOf(input)) {
        const subject = await findSubject(db, field)
        if (!subject) throw notFound()
        subjects.push(subject)
    }
    return subjects
}

/**
 * Checks every id in the input, in path, query and body alike. What the caller
 * may not know of is a 404; what they know of and may not do is a 403.
 * With no ids there is nothing to check: the handler reads only the caller's own.
 */
export async function authorize(
    moment: Moment,
    userId: string,
    access: Access,
    input: object,
): Promise<Scope | null> {
    const subjects = await subjectsOf(moment, input)
    if (!subjects[0]) return null
    const { storeId, ownerId } = subjects[0]
    if (subjects.some((subject) => subject.storeId !== storeId))
        throw notFound()

    const userIds = subjects.flatMap((subject) => subject.userId ?? [])
    const scope = { storeId, isOwner: ownerId === userId, userIds }
    if (scope.isOwner && access !== 'self') return scope

    const employments = await findEmployments(moment.db, { userId, storeId })
    const isKnown =
        (employments.length > 0 || scope.isOwner) &&
        subjects.every((subject) => !subject.hidden) &&
        userIds.every((id) => id === userId)
    if (!isKnown) throw notFound()

    const today = dayOf(moment.now)
    if (
        !employments.some((spell) =>
            admitted[access].includes(stateOn(spell, today)),
        )
    ) {
        throw new Refusal(403, 'forbidden')
    }
    return scope
}
