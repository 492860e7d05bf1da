import type { attendanceRoutes } from '@staff/core/contract/attendance'
import type { Handlers } from '../../http/context'
import { notFound, Refusal } from '../../http/refusal'
import { memberById } from '../../queries/members'
import {
    accept,
    addRecord,
    checkEditable,
    clearMarks,
    edit,
    reject,
} from './changes'
import { attendanceCsv } from './csv'
import { memberLog, ownerLog } from './log'
import { recordsInContext } from './review'
import { recordById } from '../../queries/records'
import { halvesWith, saveSession } from './sessions'

export const attendanceHandlers: Handlers<typeof attendanceRoutes> = {
    attendanceLog: ownerLog,
    attendanceCsv,
    myAttendance: memberLog,

    clockRecord: async ({ recordId }, { db }) => {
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
        return { ...record, history }
    },

    acceptRecord: async ({ recordId }, context) => {
        await accept(context, await recordById(context.db, recordId))
        return {}
    },

    rejectRecord: async ({ recordId, reason }, context) => {
        await reject(context, await recordById(context.db, recordId), reason)
        return {}
    },

    editRecord: async ({ recordId, time, reason }, context) => {
        const record = await recordById(context.db, recordId)
        await edit(context, record, time, reason)
        return {}
    },

    addMissingRecord: async ({ recordId, time, reason }, context) => {
        const { db } = context
        const record = await recordById(db, recordId)
        checkEditable(record)
        const halves = await halvesWith(db, record)
        if (halves?.out) throw new Refusal(409, 'nothingMissing')
        const { storeId, membershipId } = record
        const added = await addRecord(
            context,
            { storeId, membershipId, time, kind: halves ? 'out' : 'in' },
            reason,
        )
        await saveSession(
            context,
            halves ? { ...halves, out: added } : { in: added, out: record },
        )
        // Its only doubt is settled. A doubt about its location still needs a decision.
        if (record.flagReason === 'no_clock_in')
            await accept(context, await recordById(db, recordId))
        return { recordId: added.id }
    },

    addSession: async ({ membershipId, start, end, reason }, context) => {
        const { storeId } = await memberById(context.db, membershipId)
        const add = (kind: 'in' | 'out', time: number) =>
            addRecord(context, { storeId, membershipId, kind, time }, reason)
        const halves = {
            in: await add('in', start),
            out: await add('out', end),
        }
        await saveSession(context, halves)
        return { inRecordId: halves.in.id, outRecordId: halves.out.id }
    },

    acceptPoorReception: async ({ recordIds }, context) => {
        const records = await recordsInContext(context.db, recordIds)
        const covered = records.filter((record) => record.poorReception)
        for (const { id } of covered)
            await accept(context, await recordById(context.db, id))
        return { accepted: covered.length }
    },

    clearMarks: async ({ recordIds }, context) => {
        await clearMarks(context, recordIds)
        return {}
    },
}
