import type { ReplyOf } from '@staff/core/contract/routes'
import { dayOf, type Instant } from '@staff/core/time/seoul'
import { z } from 'zod'
import { drawCodes } from '../features/clock/qrCodes'
import { storeById } from '../queries/stores'
import type { Outcome } from '../harness/client'
import { readingFrom } from '../harness/clockSetUp'
import { WallTime } from './format'
import { observeStatus } from './status'
import {
    defineStep,
    refusalOf,
    type Observation,
    type Stage,
    type StepTable,
} from './step'

const reason = 'Scenario step'
const naming = { as: z.string().optional() }

function observePress(
    outcome: Outcome<'clock'>,
    name: string | undefined,
    { records }: Stage,
): Observation {
    if (outcome.error) return refusalOf(outcome)
    const { recordId, status, flagReason, marked } = outcome.reply
    if (name) records.set(name, recordId)
    return { refused: null, status, flagReason, marked }
}

function recordNamed(name: string, { records }: Stage): string {
    const id = records.get(name)
    if (!id) throw new Error(`No earlier step made a record named "${name}"`)
    return id
}

async function codesDrawnAt(
    time: Instant,
    { server, owner, storeId, drawnCodes }: Stage,
): Promise<ReplyOf<'qrCodes'> | undefined> {
    if (time === server.clock()) return owner.call('qrCodes', { storeId })
    // No route draws a code of the future.
    if (time > server.clock())
        return drawCodes(await storeById(server.database.read, storeId), time)
    return drawnCodes.get(time)
}

const pressStep = defineStep(
    {
        ...naming,
        do: z.enum(['in', 'out', 'colleagueIn']),
        phone: z.string().optional(),
        withheld: z.boolean().optional(),
        distanceM: z.number().nullish(),
        accuracyM: z.number().nullish(),
        mock: z.boolean().optional(),
        key: z.string().optional(),
        qr: z.enum(['live', 'poster']).optional(),
        qrFrom: WallTime.optional(),
    },
    async (step, stage) => {
        const { server, storeId } = stage
        const { phone, withheld } = step
        const worker =
            step.do === 'colleagueIn' ? await stage.colleague() : stage.worker
        const press = {
            kind: step.do === 'out' ? 'out' : 'in',
            phone,
            withheld,
            ...readingFrom(step),
        } as const
        const options = step.key
            ? { headers: { 'idempotency-key': step.key } }
            : {}
        if (!step.qr) {
            const outcome = await worker.attempt('clock', press, options)
            return observePress(outcome, step.as, stage)
        }
        const codes = await codesDrawnAt(step.qrFrom ?? server.clock(), stage)
        const scan = { ...press, storeId, code: codes?.[step.qr] ?? '' }
        const outcome = await worker.attempt('clockByQr', scan, options)
        return observePress(outcome, step.as, stage)
    },
)

export const clockSteps: StepTable = {
    in: pressStep,
    out: pressStep,
    colleagueIn: pressStep,
    status: (_step, stage) => observeStatus(stage),

    forgot: defineStep(
        { ...naming, leftAt: WallTime },
        async ({ leftAt, as }, stage) =>
            observePress(
                await stage.worker.attempt('reportClockOut', { leftAt }),
                as,
                stage,
            ),
    ),

    accept: defineStep({ record: z.string() }, async ({ record }, stage) =>
        refusalOf(
            await stage.owner.attempt('acceptRecord', {
                recordId: recordNamed(record, stage),
            }),
        ),
    ),

    reject: defineStep({ record: z.string() }, async ({ record }, stage) =>
        refusalOf(
            await stage.owner.attempt('rejectRecord', {
                recordId: recordNamed(record, stage),
                reason,
            }),
        ),
    ),

    edit: defineStep(
        { record: z.string(), time: WallTime },
        async ({ record, time }, stage) =>
            refusalOf(
                await stage.owner.attempt('editRecord', {
                    recordId: recordNamed(record, stage),
                    time,
                    reason,
                }),
            ),
    ),

    addSession: defineStep(
        { ...naming, in: WallTime, out: WallTime },
        async (step, { owner, worker, records }) => {
            const outcome = await owner.attempt('addSession', {
                membershipId: worker.membershipId,
                start: step.in,
                end: step.out,
                reason,
            })
            if (step.as && outcome.reply)
                records.set(step.as, outcome.reply.inRecordId)
            return refusalOf(outcome)
        },
    ),

    regenerateQr: async (_step, { owner, storeId }) =>
        refusalOf(await owner.attempt('regenerateQr', { storeId })),

    leave: async ({ at }, { owner, worker: { membershipId } }) =>
        refusalOf(
            await owner.attempt('endMembership', {
                membershipId,
                leftAt: dayOf(at),
            }),
        ),
}
