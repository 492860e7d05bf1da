// The changes to one shift, which the owner makes by hand or by approving a request.
import { isClockedInFor } from '@staff/core/attendance/shiftStatus'
import type { ReleaseCause } from '@staff/core/contract/schedule'
import type { Params } from '@staff/core/i18n/translator'
import { undoesRelease } from '@staff/core/schedule/placement'
import { DAY, type Day } from '@staff/core/time/seoul'
import { slotOn, type Slot } from '@staff/core/time/shiftTimes'
import type { Db } from '../../db/database'
import { lock } from '../../db/postgres'
import type { ShiftRow, ShiftTypeRow } from '../../db/tables/schedule'
import type { MembershipRow } from '../../db/tables/staff'
import { flag, newId } from '../../db/values'
import type { ReadContext, TxContext } from '../../http/context'
import { Refusal } from '../../http/refusal'
import { memberById, type MemberRow } from '../../queries/members'
import { isPublished, releasesIn, shiftById } from '../../queries/shifts'
import { timelineDuring } from '../../queries/timelines'
import { notify, type NoticeKind } from '../inbox/notify'
import { checkPlacement, shiftParams, type Placing } from './commitments'
import {
    cancelPendingRequest,
    dropUndoneReleases,
    releaseShift,
} from './syncRequests'

export interface HeldShift {
    readonly shift: ShiftRow
    readonly holder: MemberRow
}

/** Locks the present holder, who may have changed while the call waited for its own locks. */
export async function lockShift(db: Db, id: string): Promise<HeldShift> {
    const shift = await shiftById(db, id)
    const holder = await memberById(db, shift.membershipId)
    await lock(db, [holder.userId])
    return { shift, holder }
}

/** Tells a member of a change to their schedule. Nobody hears of a draft. */
export async function tellOfShift(
    context: TxContext,
    { shift, holder }: HeldShift,
    kind: NoticeKind,
    params: Params = {},
): Promise<void> {
    if (!isPublished(shift)) return
    await notify(context, {
        userId: holder.userId,
        storeId: shift.storeId,
        kind,
        params: { ...shiftParams(shift), ...params },
        opens: 'mySchedule',
        subject: shift.date,
    })
}

export async function refuseClockedIn(
    { db, now }: ReadContext,
    { shift, holder }: HeldShift,
): Promise<void> {
    const timeline = await timelineDuring(db, holder, shift)
    if (isClockedInFor(shift, timeline, now))
        throw new Refusal(409, 'shiftClockedIn')
}

/** Saves a shift's new holder or times. */
export async function saveShift(
    context: TxContext,
    before: ShiftRow,
    after: ShiftRow,
): Promise<ShiftRow> {
    const { db, now } = context
    const isNewDuty =
        after.membershipId !== before.membershipId ||
        after.start !== before.start
    const { id, ...saved } = {
        ...after,
        publishedAt:
            isNewDuty && isPublished(before) ? now : before.publishedAt,
    }
    await db.updateTable('shifts').set(saved).where('id', '=', id).execute()
    await dropUndoneReleases(context, [saved.membershipId], {
        first: saved.date,
        last: saved.date,
    })
    return { id, ...saved }
}

export function refuseHolder(
    shift: ShiftRow,
    { id, listedName: name }: MembershipRow,
    field: string,
): void {
    if (id === shift.membershipId)
        throw new Refusal(409, 'ownShift', { name }, { field })
}

interface Handover extends Placing {
    readonly field: string
    readonly cover: boolean
    readonly requestId?: string
}

/** Moves a shift and tells the one who takes it. */
export async function handOver(
    context: TxContext,
    shift: ShiftRow,
    taker: MemberRow,
    handover: Handover,
): Promise<ShiftRow> {
    const { db } = context
    refuseHolder(shift, taker, handover.field)
    await lock(db, [taker.userId])
    await checkPlacement(db, shift, taker, handover)
    await cancelPendingRequest(db, shift.id)
    const isCover = handover.cover && isPublished(shift)
    if (isCover)
        await releaseShift(db, shift, 'substitute', handover.requestId ?? null)
    const released = await releasesIn(db, [taker.id], {
        start: shift.start - DAY,
        end: shift.end,
    })
    const takesBack = released.some((release) => undoesRelease(shift, release))
    const moved = await saveShift(context, shift, {
        ...shift,
        membershipId: taker.id,
        cover: flag(!takesBack && (isCover || shift.cover === 1)),
        // It was told to the earlier holder alone.
        changeReason: null,
    })
    await tellOfShift(context, { shift: moved, holder: taker }, 'shiftGiven')
    return moved
}

/** With a cause, a published shift is kept as released. */
export async function removeShift(
    context: TxContext,
    held: HeldShift,
    cause?: ReleaseCause,
    requestId: string | null = null,
): Promise<void> {
    const { db } = context
    const { shift } = held
    if (cause && isPublished(shift)) {
        await refuseClockedIn(context, held)
        await releaseShift(db, shift, cause, requestId)
    }
    await cancelPendingRequest(db, shift.id)
    await db.deleteFrom('shifts').where('id', '=', shift.id).execute()
}

type Look = Pick<ShiftRow, 'storeId' | 'name' | 'color' | 'shiftTypeId'>

export const newDraft = (
    membershipId: string,
    slot: Slot,
    { storeId, name, color, shiftTypeId }: Look,
): ShiftRow => ({
    ...slot,
    id: newId(),
    storeId,
    membershipId,
    shiftTypeId,
    name,
    color,
    breakStart: slot.breakStart ?? null,
    publishedAt: null,
    changeReason: null,
    cover: 0,
    copiedFrom: null,
    batch: null,
})

export const draftOfType = (
    membershipId: string,
    date: Day,
    type: ShiftTypeRow,
): ShiftRow =>
    newDraft(membershipId, slotOn(date, type), {
        ...type,
        shiftTypeId: type.id,
    })
