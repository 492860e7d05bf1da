// Clocks in and out through the API, as a phone or an owner would.
import type { ClockKind, PressReply } from '@staff/core/contract/clock'
import type { Notice } from '@staff/core/contract/inbox'
import type { InputOf, ReplyOf } from '@staff/core/contract/routes'
import { fromWallTime } from '@staff/core/time/seoul'
import type { NoticeKind } from '../features/inbox/notify'
import type { Client } from './client'
import { northOfStore, type Worker } from './setUp'

export interface SampleReading {
    /** Due north of the sample store; null is no fix. */
    readonly distanceM?: number | null
    readonly accuracyM?: number | null
    readonly mock?: boolean
}

export const readingFrom = ({
    distanceM = 40,
    accuracyM = 10,
    mock = false,
}: SampleReading = {}): Omit<InputOf<'clock'>, 'kind' | 'storeId'> => ({
    ...(distanceM !== null && { ...northOfStore(distanceM), accuracyM }),
    mock,
    platform: 'android',
})

/** A press at the server's present time; by default a good one, 40 m from the store. */
export const press = (
    worker: Client,
    kind: ClockKind,
    { storeId, ...reading }: SampleReading & { storeId?: string } = {},
): Promise<PressReply> =>
    worker.call('clock', { kind, storeId, ...readingFrom(reading) })

/** Adds a paid session that is already over, between two Seoul wall times. */
export const addWorkedSession = (
    { owner }: { readonly owner: Client },
    { membershipId }: Pick<Worker, 'membershipId'>,
    start: string,
    end: string,
): Promise<ReplyOf<'addSession'>> =>
    owner.call('addSession', {
        membershipId,
        start: fromWallTime(start),
        end: fromWallTime(end),
        reason: 'Sample work',
    })

/** A person's notices of the given kinds, from every page of the inbox, newest first. */
export async function noticesOf(
    person: Client,
    ...kinds: NoticeKind[]
): Promise<Notice[]> {
    const all: Notice[] = []
    let more = true
    while (more) {
        const page = await person.call('inbox', { before: all.at(-1)?.id })
        all.push(...page.notices)
        more = page.more
    }
    return all.filter(({ kind }) => kinds.includes(kind as NoticeKind))
}
