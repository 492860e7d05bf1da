import type { PayStub } from '@staff/core/contract/payroll'
import type { Day } from '@staff/core/time/seoul'

/** `sentAt` is null for a draft. Once it is set, only `supersededAt` and `settledResult` change. */
export interface PayStubRow extends Omit<PayStub, 'state'> {
    storeId: string
    /** JSON of `Choices`. */
    choices: string
    /** Its hours, amounts and open findings in one string, to compare with a later calculation's. */
    result: string
    /** A later result whose difference the owner settled elsewhere. */
    settledResult: string | null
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
}
