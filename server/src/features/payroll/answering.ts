// The owner's answers about shifts and agreed days that were not worked as planned.
import type { SlotAnswer } from '@staff/core/contract/payDraft'
import type { payrollRoutes } from '@staff/core/contract/payroll'
import type { StubReview } from '@staff/core/contract/payStub'
import { translatorFor } from '@staff/core/i18n/translator'
import { emptyAgreedSlots } from '@staff/core/pay/questions'
import { spanOfDays } from '@staff/core/time/interval'
import type { Instant } from '@staff/core/time/seoul'
import type { Slot } from '@staff/core/time/shiftTimes'
import type { Db } from '../../db/database'
import { insertRows, newId } from '../../db/values'
import type { Context, Handlers } from '../../http/context'
import { Refusal } from '../../http/refusal'
import { isPublished, shiftsIn } from '../../queries/shifts'
import { addWork } from '../attendance/changes'
import { notify } from '../inbox/notify'
import { removeShift } from '../schedule/changes'
import { liveDraftById, redraft } from './adjusting'
import { stubById } from './stubRows'
import type { LiveDraft } from './stubStatus'

/** The month's ended shifts and agreed days that have no paid work. */
function unworkedSlots({
    memberMonth: { month, circumstances },
    questions,
}: LiveDraft): { shifts: Slot[]; agreedDays: Slot[] } {
    return {
        shifts: questions.missed.map(({ shift }) => shift),
        agreedDays: emptyAgreedSlots(month).filter(
            ({ end }) => end <= circumstances.now,
        ),
    }
}

/** The slots that some starts name, all of which must be among those given. */
function named(starts: readonly Instant[], slots: readonly Slot[]): Slot[] {
    const found = slots.filter(({ start }) => starts.includes(start))
    if (found.length < new Set(starts).size)
        throw new Refusal(409, 'shiftNotMissed')
    return found
}

function slotsFor(answer: SlotAnswer, live: LiveDraft): Slot[] {
    const { shifts, agreedDays } = unworkedSlots(live)
    if (answer === 'absent') return [...shifts, ...agreedDays]
    if (answer === 'notDue') return agreedDays
    return live.memberMonth.month.days
        .flatMap((day) => day.shifts)
        .filter(
            ({ shift, sessions }) =>
                (sessions.at(-1)?.end ?? Infinity) < shift.end,
        )
        .map(({ shift }) => shift)
}

const forgetAnswers = (
    db: Db,
    membershipId: string,
    starts: readonly Instant[],
): Promise<unknown> =>
    db
        .deleteFrom('slotAnswers')
        .where('membershipId', '=', membershipId)
        .where('start', 'in', starts)
        .execute()

async function answerSlots(
    context: Context,
    stubId: string,
    starts: readonly Instant[],
    answer: SlotAnswer | null,
): Promise<StubReview> {
    const live = await liveDraftById(context, stubId)
    const { membershipId } = live.summary
    const slots = named(
        starts,
        answer
            ? slotsFor(answer, live)
            : [...slotsFor('absent', live), ...slotsFor('sentHome', live)],
    )
    await forgetAnswers(context.db, membershipId, starts)
    if (answer)
        await insertRows(
            context.db,
            'slotAnswers',
            slots.map(({ start }) => ({ membershipId, start, answer })),
        )
    return redraft(context, stubId)
}

export const answeringHandlers: Handlers<
    Pick<
        typeof payrollRoutes,
        'confirmAbsences' | 'answerSlots' | 'releaseSlots' | 'addWorkAsPlanned'
    >
> = {
    confirmAbsences: async ({ stubId, shiftIds }, context) => {
        const { membershipId } = await stubById(context.db, stubId)
        const shifts = await context.db
            .selectFrom('shifts')
            .select(['membershipId', 'start'])
            .where('id', 'in', shiftIds)
            .execute()
        if (shifts.some((shift) => shift.membershipId !== membershipId))
            throw new Refusal(409, 'shiftNotMissed')
        return answerSlots(
            context,
            stubId,
            shifts.map(({ start }) => start),
            'absent',
        )
    },

    answerSlots: ({ stubId, starts, answer }, context) =>
        answerSlots(context, stubId, starts, answer),

    releaseSlots: async ({ stubId, starts, cause }, context) => {
        const { db, language } = context
        const live = await liveDraftById(context, stubId)
        const { member: holder, month } = live.memberMonth
        const shifts = (
            await shiftsIn(
                db,
                [holder.id],
                spanOfDays(month.calendar.first, month.calendar.last),
            )
        ).filter(isPublished)
        for (const { date, start, end, breakMin } of named(
            starts,
            slotsFor('absent', live),
        )) {
            const shift = shifts.find((each) => each.start === start)
            if (shift) await removeShift(context, { shift, holder }, cause)
            else {
                const name = translatorFor(language)('schedule.agreedShift')
                await db
                    .insertInto('releasedShifts')
                    .values({
                        id: newId(),
                        storeId: holder.storeId,
                        membershipId: holder.id,
                        cause,
                        name,
                        date,
                        start,
                        end,
                        breakMin,
                    })
                    .execute()
            }
        }
        await forgetAnswers(db, holder.id, starts)
        return redraft(context, stubId)
    },

    addWorkAsPlanned: async ({ stubId, starts, reason }, context) => {
        const live = await liveDraftById(context, stubId)
        const { member } = live.memberMonth
        const slots = named(starts, slotsFor('absent', live))
        for (const slot of slots)
            await addWork(context, member, slot, {
                reason,
                statedBy: 'owner',
                silent: true,
            })
        await forgetAnswers(context.db, member.id, starts)
        const subject = slots[0]?.date
        await notify(context, {
            ...member,
            kind: 'workAdded',
            params: { month: live.summary.month, shifts: slots.length, reason },
            opens: 'myRecords',
            subject,
        })
        return redraft(context, stubId)
    },
}
