import type { SlotAnswer } from '@staff/core/contract/payDraft'
import type { PayStub } from '@staff/core/contract/payStub'
import type { RateName } from '@staff/core/contract/rates'
import type { Day, Instant } from '@staff/core/time/seoul'

/** `sentAt` is null for a draft. Once it is set, only `supersededAt`, `settled` and `facts` change. */
export interface PayStubRow extends Omit<PayStub, 'state'> {
    storeId: string
    /** JSON of `Choices`. */
    choices: string
    /** Its hours, amounts and open findings in one string, to compare with a later calculation's. */
    result: string
    /** What was paid beyond its net, outside the app. */
    settled: number
    /** JSON of `PayFacts`, as they were when it was sent or last settled. Null if it was out of date in format 1. */
    facts: string | null
    /** JSON of `Statement`, frozen when it is sent. A draft's is calculated when it is read. */
    statement: string | null
}

/** A public holiday that was declared after the official calendar came out. */
export interface ExtraHolidayRow {
    date: Day
    name: string
}

export interface PayrollTables {
    payStubs: PayStubRow
    extraHolidays: ExtraHolidayRow
    /** What the operator added to the rates that ship. */
    addedRates: { name: RateName; from: Day; value: number }
    slotAnswers: { membershipId: string; start: Instant; answer: SlotAnswer }
}
