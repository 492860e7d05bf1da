import { totalsOf } from '@staff/core/attendance/log'
import { hasRoutineMark } from '@staff/core/attendance/review'
import type { attendanceRoutes } from '@staff/core/contract/attendance'
import type { Handlers } from '../../http/context'
import { notFound } from '../../http/refusal'
import { idsOf, memberById } from '../../queries/members'
import { recordById } from '../../queries/records'
import {
    accept,
    addPartner,
    addWork,
    clearMarks,
    edit,
    reject,
    undoDecision,
} from './changes'
import { attendanceCsv } from './csv'
import { logOf } from './log'
import { recordsInContext } from './review'

export const attendanceHandlers: Handlers<typeof attendanceRoutes> = {
    attendanceLog: logOf,
    myAttendance: logOf,
    attendanceCsv,
    myAttendanceCsv: attendanceCsv,
    attendanceTotals: async (filter, context) =>
        (await logOf(filter, context)).map(totalsOf),

    clockRecord: async ({ recordId }, { db, scope }) => {
        const [record] = await recordsInContext(db, [recordId])
        if (!record) throw notFound()
        const history = await db
            .selectFrom('recordChanges')
            .innerJoin('users', 'users.id', 'byUserId')
            .selectAll('recordChanges')
            .select('displayName as byName')
            .where('recordId', '=', recordId)
            .orderBy('recordChanges.id')
            .execute()
        return {
            ...record,
            sharedWith: scope?.isOwner ? record.sharedWith : null,
            history,
        }
    },

    acceptRecord: async ({ recordId, allowPhone }, context) => {
        const record = await recordById(context.db, recordId)
        await accept(context, record)
        const { membershipId, sharedPhone: hash } = record
        if (allowPhone && hash !== null)
            await context.db
                .insertInto('allowedPhones')
                .values({ membershipId, hash })
                .onConflict((conflict) => conflict.doNothing())
                .execute()
        return {}
    },

    rejectRecord: async ({ recordId, reason }, context) => {
        await reject(context, await recordById(context.db, recordId), reason)
        return {}
    },

    undoDecision: async ({ recordId }, context) => {
        const record = await recordById(context.db, recordId)
        await undoDecision(context, record)
        await context.db
            .deleteFrom('allowedPhones')
            .where('membershipId', '=', record.membershipId)
            .where('hash', '=', record.sharedPhone ?? '')
            .execute()
        return {}
    },

    editRecord: async ({ recordId, time, reason }, context) => {
        await edit(context, await recordById(context.db, recordId), time, {
            reason,
            statedBy: 'owner',
        })
        return {}
    },

    addMissingRecord: async ({ recordId, time, reason }, context) => ({
        recordId: await addPartner(
            context,
            await recordById(context.db, recordId),
            time,
            { reason, statedBy: 'owner' },
        ),
    }),

    addSession: async ({ membershipId, reason, ...span }, context) =>
        addWork(context, await memberById(context.db, membershipId), span, {
            reason,
            statedBy: 'owner',
        }),

    acceptPoorReception: async ({ recordIds }, context) => {
        const records = await recordsInContext(context.db, recordIds)
        const covered = records.filter((record) => record.poorReception)
        for (const { id } of covered)
            await accept(context, await recordById(context.db, id))
        return { accepted: covered.length }
    },

    clearMarks: async ({ recordIds }, context) => {
        const records = await context.db
            .selectFrom('clockRecords')
            .select(['id', 'status', 'mark'])
            .where('id', 'in', recordIds)
            .execute()
        await clearMarks(context, idsOf(records.filter(hasRoutineMark)))
        return {}
    },
}
