import type { ReplyOf } from '@staff/core/contract/routes'
import type { Day, Instant } from '@staff/core/time/seoul'
import { z } from 'zod'
import type { Harness } from '../harness/server'
import type { Worker, Workplace } from '../harness/setUp'
import type { Step } from './format'

/** The one store and the one member of a scenario, as it is being played. */
export interface Stage extends Workplace {
    readonly server: Harness
    readonly worker: Worker
    /** A second member, who is taken on when first needed. */
    readonly colleague: () => Promise<Worker>
    readonly shiftDates: readonly Day[]
    /** Record ids, by the names that steps gave them with `as`. */
    readonly records: Map<string, string>
    /** Codes drawn for later steps, by the time of drawing. */
    readonly drawnCodes: Map<Instant, ReplyOf<'qrCodes'>>
}

export type Observation = Readonly<Record<string, unknown>>
export type StepRunner = (step: Step, stage: Stage) => Promise<Observation>

/** Runners by the `do` that names them. */
export type StepTable = Readonly<Record<string, StepRunner>>

/** A kind of step: the keys that it takes, and what it does with them. */
export const defineStep =
    <Keys extends z.ZodRawShape>(
        keys: Keys,
        run: (
            step: z.output<z.ZodObject<Keys>>,
            stage: Stage,
        ) => Promise<Observation>,
    ): StepRunner =>
    (step, stage) => {
        const parsed = z.object(keys).safeParse(step)
        if (!parsed.success) throw new Error(z.prettifyError(parsed.error))
        return run(parsed.data, stage)
    }

/** The HTTP status of an error, else null. */
export const refusalOf = ({ status }: { status: number }): Observation => ({
    refused: status === 200 ? null : status,
})
