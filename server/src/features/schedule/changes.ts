// The changes to one shift, which the owner makes by hand or by approving a request.
import { MAX_SHIFTS_PER_DAY } from '@staff/core/contract/schedule'
import type { Params } from '@staff/core/i18n/translator'
import { obstacleTo } from '@staff/core/schedule/placement'
import { addDays } from '@staff/core/time/seoul'
import type { Db } from '../../db/database'
import { lock } from '../../db/postgres'
import type { ShiftRow } from '../../db/tables/schedule'
import type { MembershipRow } from '../../db/tables/staff'
import type { TxContext } from '../../http/context'
import { Refusal } from '../../http/refusal'
import { notify, type NoticeKind } from '../inbox/notify'
import { cancelPendingRequest, cancelUndoneLeave } from './syncRequests'
import { memberById } from '../../queries/members'
import { isPublished, shiftById, shiftsOfMember } from '../../queries/shifts'

export interface HeldShift {
    readonly shift: ShiftRow
    readonly holder: MembershipRow
}

/** Locks the present holder, who may have changed while the call waited for its own locks. */
export async function lockShift(db: Db, id: string): Promise<HeldShift> {
    const shift = await shiftById(db, id)
    const holder = await memberById(db, shift.membershipId)
    await lock(db, [holder.userId])
    return { shift, holder }
}

/** How errors and notices name a shift. */
export const shiftParams = ({ name, date, start, end }: ShiftRow): Params => ({
    shiftName: name,
    date,
    start,
    end,
})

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

/** Refuses a shift that lies outside its holder's employment or overlaps another of theirs. */
export async function checkPlacement(
    db: Db,
    { shift, holder }: HeldShift,
    field?: string,
): Promise<void> {
    const { date } = shift
    const nearby = await shiftsOfMember(
        db,
        holder.id,
        addDays(date, -1),
        addDays(date, 1),
    )
    const others = nearby.filter(({ id }) => id !== shift.id)
    const obstacle = obstacleTo(shift, holder, others)
    if (!obstacle) return
    const { name } = holder
    if (obstacle.kind === 'clash') {
        const params = { name, ...shiftParams(obstacle.held) }
        throw new Refusal(409, 'shiftsOverlap', params, { field })
    }
    throw new Refusal(
        409,
        obstacle.kind === 'dayFull'
            ? 'tooManyShifts'
            : 'shiftOutsideEmployment',
        { name, date, limit: MAX_SHIFTS_PER_DAY },
        { field },
    )
}

/** Saves a shift's new holder or times. */
export async function saveShift(
    { db, now }: TxContext,
    before: ShiftRow,
    after: ShiftRow,
): Promise<ShiftRow> {
    const isNewDuty =
        after.membershipId !== before.membershipId ||
        after.start !== before.start
    const { id, ...saved } = {
        ...after,
        publishedAt:
            isNewDuty && isPublished(before) ? now : before.publishedAt,
    }
    await db.updateTable('shifts').set(saved).where('id', '=', id).execute()
    await cancelUndoneLeave(db, saved.storeId, saved.date, saved.date)
    return { id, ...saved }
}

export function refuseHolder(
    shift: ShiftRow,
    { id, name }: MembershipRow,
    field: string,
): void {
    if (id === shift.membershipId)
        throw new Refusal(409, 'ownShift', { name }, { field })
}

/** Moves a shift and tells the one who takes it. `field` is the input that chose them. */
export async function handOver(
    context: TxContext,
    shift: ShiftRow,
    taker: MembershipRow,
    field: string,
): Promise<ShiftRow> {
    const { db } = context
    refuseHolder(shift, taker, field)
    await lock(db, [taker.userId])
    await checkPlacement(db, { shift, holder: taker }, field)
    await cancelPendingRequest(db, shift.id)
    const moved = await saveShift(context, shift, {
        ...shift,
        membershipId: taker.id,
    })
    await tellOfShift(context, { shift: moved, holder: taker }, 'shiftGiven')
    return moved
}

export async function deleteShift(db: Db, id: string): Promise<void> {
    await cancelPendingRequest(db, id)
    await db.deleteFrom('shifts').where('id', '=', id).execute()
}
