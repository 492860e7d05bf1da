import type { InputOf, RouteName } from '@staff/core/contract/routes'
import type { Person } from '../../harness/client'
import type { Harness } from '../../harness/server'
import type { Worker, Workplace } from '../../harness/setUp'

/** A Monday morning. */
export const TEST_START = '2027-03-08T08:00'

/** A store at `TEST_START`, with two active members and nothing else. */
export interface SampleStore extends Workplace {
    readonly server: Harness
    readonly worker: Worker
    readonly colleague: Worker
}

/**
 * Sets up what a route needs and returns a call that succeeds for whoever `whoMayCall`
 * lists first. It fills in every id field, optional ones too.
 */
export type Sample<Name extends RouteName> = (
    store: SampleStore,
) => Promise<SampleCall<Name>> | SampleCall<Name>

export interface SampleCall<Name extends RouteName> {
    readonly input: InputOf<Name>
    readonly upload?: Buffer
    /** The person whom the call is about, when that is not the worker. */
    readonly applicant?: Person
    /** The token of the store's display, when the sample has paired one. */
    readonly displayToken?: string
}

export type Samples<Table> = {
    readonly [Name in keyof Table & RouteName]: Sample<Name>
}
