// What the owner does to a whole week.
import type { AddedDrafts, scheduleRoutes } from '@staff/core/contract/schedule'
import type { Language } from '@staff/core/i18n/language'
import { translatorFor } from '@staff/core/i18n/translator'
import { obstacleTo } from '@staff/core/schedule/placement'
import { agreedSlotOn, type Contract } from '@staff/core/staff/agreedWeek'
import { spanOfDays, type DayRange } from '@staff/core/time/interval'
import { addDays, eachDay, timeOf, type Day } from '@staff/core/time/seoul'
import type { Db } from '../../db/database'
import type { ShiftRow, ShiftTypeRow } from '../../db/tables/schedule'
import type { MembershipRow } from '../../db/tables/staff'
import { insertRows, newId } from '../../db/values'
import type { Handlers } from '../../http/context'
import { byMember, membersOf, type MemberRow } from '../../queries/members'
import { releasesIn, shiftsIn, startingIn } from '../../queries/shifts'
import { withTerms } from '../../queries/terms'
import { notify } from '../inbox/notify'
import { draftOfType, newDraft } from './changes'
import { commitmentsOf } from './commitments'
import { weekAround } from './reads'
import { typesOf } from './shiftTypes'
import { dropUndoneReleases } from './syncRequests'

const AGREED_COLOR = '#7b8494'

/** Adds drafts to the days that are still empty, so that doing it twice doubles nothing. */
async function addDrafts(
    db: Db,
    storeId: string,
    week: DayRange,
    members: readonly MemberRow[],
    drafts: readonly ShiftRow[],
    unusable = 0,
): Promise<AddedDrafts> {
    const commitments = await commitmentsOf(db, storeId, members, week)
    const copied = new Set(
        (
            await shiftsIn(db, { storeId }, spanOfDays(week.first, week.last))
        ).flatMap(({ copiedFrom }) => copiedFrom ?? []),
    )
    const released = byMember(
        await releasesIn(db, { storeId }, spanOfDays(week.first, week.last)),
    )
    const wanted = byMember(
        drafts.filter(({ copiedFrom }) => !copied.has(copiedFrom ?? '')),
    )
    const batch = newId()
    const added = members.map((member) => {
        const held = commitments(member)
        const own = held.shifts.filter(
            ({ membershipId }) => membershipId === member.id,
        )
        const taken = new Set(
            [...own, ...(released.get(member.id) ?? [])].map(
                ({ date }) => date,
            ),
        )
        const rows: ShiftRow[] = []
        for (const draft of wanted.get(member.id) ?? [])
            if (
                !taken.has(draft.date) &&
                !obstacleTo(draft, member, {
                    ...held,
                    shifts: [...held.shifts, ...rows],
                })
            )
                rows.push({ ...draft, batch })
        return { name: member.listedName, count: rows.length, rows }
    })
    const rows = added.flatMap((each) => each.rows)
    await insertRows(db, 'shifts', rows)
    return {
        batch,
        copied: rows.length,
        skipped: drafts.length + unusable - rows.length,
        byMember: added.filter(({ count }) => count > 0),
    }
}

/** At the agreed times, under the name and colour of a shift type that has them. */
function draftOfAgreedDay(
    member: MembershipRow & Contract,
    date: Day,
    types: readonly ShiftTypeRow[],
    language: Language,
): ShiftRow[] {
    const slot = agreedSlotOn(member, date)
    if (!slot) return []
    const type = types.find(
        ({ start, end }) =>
            start === timeOf(slot.start) && end === timeOf(slot.end),
    )
    const { name, color } = type ?? {
        name: translatorFor(language)('schedule.agreedShift'),
        color: AGREED_COLOR,
    }
    return [
        newDraft(member.id, slot, {
            storeId: member.storeId,
            name,
            color,
            shiftTypeId: null,
        }),
    ]
}

export const weekHandlers = {
    /** Last week as it was planned: each shift with its first holder, at its type's times. */
    copyLastWeek: async ({ storeId, week: day }, { db, language }) => {
        const week = await weekAround(db, storeId, day)
        const before = spanOfDays(
            addDays(week.first, -7),
            addDays(week.first, -1),
        )
        const members = await withTerms(db, await membersOf(db, storeId))
        const types = await typesOf(db, storeId)
        const sources = [
            ...(await shiftsIn(db, { storeId }, before)).filter(
                ({ cover }) => !cover,
            ),
            ...(await releasesIn(db, { storeId }, before)),
        ]
        const drafts = sources.flatMap(
            ({ id, membershipId, shiftTypeId, date }) => {
                const type = types.find((each) => each.id === shiftTypeId)
                const member =
                    shiftTypeId === null
                        ? members.find((each) => each.id === membershipId)
                        : undefined
                const agreed = member
                    ? draftOfAgreedDay(
                          member,
                          addDays(date, 7),
                          types,
                          language,
                      )
                    : []
                return (
                    type
                        ? [draftOfType(membershipId, addDays(date, 7), type)]
                        : agreed
                ).map((draft) => ({ ...draft, copiedFrom: id }))
            },
        )
        return addDrafts(
            db,
            storeId,
            week,
            members,
            drafts,
            sources.length - drafts.length,
        )
    },

    fillFromAgreedWeeks: async ({ storeId, week: day }, { db, language }) => {
        const week = await weekAround(db, storeId, day)
        const members = await withTerms(db, await membersOf(db, storeId))
        const types = await typesOf(db, storeId)
        const drafts = members.flatMap((member) =>
            eachDay(week.first, week.last).flatMap((date) =>
                draftOfAgreedDay(member, date, types, language),
            ),
        )
        return addDrafts(db, storeId, week, members, drafts)
    },

    removeAddedDrafts: async ({ storeId, week, batch }, { db }) => {
        const { first, last } = await weekAround(db, storeId, week)
        const { numDeletedRows } = await db
            .deleteFrom('shifts')
            .where(startingIn({ storeId }, spanOfDays(first, last)))
            .where('batch', '=', batch)
            .where('publishedAt', 'is', null)
            .executeTakeFirst()
        return { removed: Number(numDeletedRows) }
    },

    publishWeek: async ({ storeId, week: day }, context) => {
        const { db, now } = context
        const week = await weekAround(db, storeId, day)
        const { first, last } = week
        const published = await db
            .updateTable('shifts')
            .set({ publishedAt: now })
            .where(startingIn({ storeId }, spanOfDays(first, last)))
            .where('publishedAt', 'is', null)
            .returning('membershipId')
            .execute()
        await dropUndoneReleases(context, { storeId }, week)
        const holders = new Set(published.map((shift) => shift.membershipId))
        const userIds = (await membersOf(db, storeId))
            .filter(({ id }) => holders.has(id))
            .map(({ userId }) => userId)
        for (const userId of new Set(userIds))
            await notify(context, {
                userId,
                storeId,
                kind: 'schedulePublished',
                params: { week: first },
                opens: 'mySchedule',
                subject: first,
            })
        return { published: published.length }
    },
} satisfies Partial<Handlers<typeof scheduleRoutes>>
