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
 * Sets up what a route needs and returns a call that succeeds: the owner's, or the
 * worker's for a `self` route. It fills in every id field, optional ones too.
 */
export type Sample<Name extends RouteName> = (
    store: SampleStore,
) => Promise<SampleCall<Name>> | SampleCall<Name>

export interface SampleCall<Name extends RouteName> {
    readonly input: InputOf<Name>
    readonly upload?: Buffer
    /** Who makes the call, when it is not the usual one. */
    readonly caller?: Person
}

export type Samples<Table> = {
    readonly [Name in keyof Table & RouteName]: Sample<Name>
}
