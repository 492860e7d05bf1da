// A member as their own page shows them.
import type { MemberDetail } from '@staff/core/contract/staff'
import type { AgreedDay } from '@staff/core/contract/terms'
import { newTermsFrom } from '@staff/core/staff/payTerms'
import { proposeWeek, WEEKS_FOR_PROPOSAL } from '@staff/core/staff/proposeWeek'
import { spanOfDays } from '@staff/core/time/interval'
import {
    addDays,
    dayOf,
    MINUTE,
    startOfWeek,
    type Day,
    type Instant,
    type Month,
} from '@staff/core/time/seoul'
import type { Db } from '../../db/database'
import type { MembershipRow } from '../../db/tables/staff'
import type { Context } from '../../http/context'
import { memberById, presentMembership } from '../../queries/members'
import { publishedShiftsIn, releasesIn } from '../../queries/shifts'
import { storeById } from '../../queries/stores'
import { payTermsOf } from '../../queries/terms'
import { sessionsDuring } from '../../queries/timelines'
import { otherSpells } from './employment'

/** From their published shifts of the last whole weeks, or else from their paid work. */
async function proposedWeekOf(
    db: Db,
    member: MembershipRow,
    weekStartDay: number,
    today: Day,
): Promise<AgreedDay[]> {
    const thisWeek = startOfWeek(today, weekStartDay)
    const span = spanOfDays(
        addDays(thisWeek, -7 * WEEKS_FOR_PROPOSAL),
        addDays(thisWeek, -1),
    )
    const planned = [
        ...(await publishedShiftsIn(db, [member.id], span)).filter(
            ({ cover }) => !cover,
        ),
        ...(await releasesIn(db, [member.id], span)),
    ]
    if (planned.length > 0) return proposeWeek(planned, weekStartDay)
    const toHalfHour = (time: Instant): Instant =>
        Math.round(time / (30 * MINUTE)) * 30 * MINUTE
    const worked = (await sessionsDuring(db, [member.id], span)).flatMap(
        ({ start, end, state }) =>
            state === 'paid' && end !== null
                ? {
                      date: dayOf(toHalfHour(start)),
                      start: toHalfHour(start),
                      end: toHalfHour(end),
                      breakMin: 0,
                  }
                : [],
    )
    return proposeWeek(
        worked.filter(({ start, end }) => start < end),
        weekStartDay,
    )
}

async function paidLeaveDaysOf(
    db: Db,
    membershipId: string,
    today: Day,
): Promise<MemberDetail['paidLeaveDays']> {
    const days = await db
        .selectFrom('releasedShifts')
        .select('date')
        .distinct()
        .where('membershipId', '=', membershipId)
        .where('cause', '=', 'paidLeave')
        .execute()
    return {
        thisYear: days.filter(({ date }) => date.startsWith(today.slice(0, 4)))
            .length,
        total: days.length,
    }
}

const lastSentMonth = async (
    db: Db,
    membershipId: string,
): Promise<Month | undefined> =>
    (
        await db
            .selectFrom('payStubs')
            .select('month')
            .where('membershipId', '=', membershipId)
            .where('sentAt', 'is not', null)
            .orderBy('month', 'desc')
            .limit(1)
            .executeTakeFirst()
    )?.month

/** A store must keep the records of anyone who has worked or been paid. */
export async function hasStarted(
    db: Db,
    membershipId: string,
): Promise<boolean> {
    const session = await db
        .selectFrom('workSessions')
        .select('id')
        .where('membershipId', '=', membershipId)
        .limit(1)
        .executeTakeFirst()
    return (
        session !== undefined ||
        (await lastSentMonth(db, membershipId)) !== undefined
    )
}

export async function memberDetail(
    { db, today }: Context,
    id: string,
): Promise<MemberDetail> {
    const member = await memberById(db, id)
    const { joinedAt } = member
    const store = await storeById(db, member.storeId)
    const terms = await payTermsOf(db, id)
    const earlier = (await otherSpells(db, member)).findLast(
        (other) => other.id < id,
    )
    return {
        ...presentMembership(member, terms, today),
        terms,
        newTermsFrom:
            joinedAt &&
            newTermsFrom(
                { joinedAt, terms },
                dayOf(store.createdAt),
                await lastSentMonth(db, id),
            ),
        proposedWeek:
            terms.at(-1)?.agreedWeek === null
                ? await proposedWeekOf(db, member, store.weekStartDay, today)
                : [],
        paidLeaveDays: await paidLeaveDaysOf(db, id, today),
        workedUntil: earlier?.leftAt ?? null,
        removable: joinedAt !== null && !(await hasStarted(db, id)),
    }
}
