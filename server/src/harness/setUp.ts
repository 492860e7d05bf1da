// Sets up sample stores through the API, as an owner would.
import type { InputOf } from '@staff/core/contract/routes'
import type { Shift } from '@staff/core/contract/schedule'
import type { Store } from '@staff/core/contract/stores'
import type { Day } from '@staff/core/time/seoul'
import type { ShiftTimes } from '@staff/core/time/shiftTimes'
import type { Person } from './client'

export const SAMPLE_STORE = {
    name: 'Sample Cafe',
    bizRegNo: '123-45-67891',
    industry: 'cafe',
    address: '1 Sample-ro, Jung-gu, Seoul',
    lat: 37.5665,
    lng: 126.978,
} as const

const METRES_PER_DEGREE = (6_371_000 * Math.PI) / 180

/** The point some metres due north of the sample store. */
export const northOfStore = (metres: number): { lat: number; lng: number } => ({
    lat: SAMPLE_STORE.lat + metres / METRES_PER_DEGREE,
    lng: SAMPLE_STORE.lng,
})

export interface Workplace {
    readonly owner: Person
    readonly store: Store
    readonly storeId: string
}

export interface Worker extends Person {
    readonly membershipId: string
}

export async function openStore(
    owner: Person,
    details: Partial<InputOf<'createStore'>> = {},
): Promise<Workplace> {
    const store = await owner.call('createStore', {
        ...SAMPLE_STORE,
        ...details,
    })
    return { owner, store, storeId: store.id }
}

export async function hire(
    { owner, store }: Workplace,
    person: Person,
    terms: Partial<InputOf<'activateMember'>> = {},
): Promise<Worker> {
    const { id: membershipId } = await person.call('joinStore', {
        code: store.inviteCode,
    })
    await owner.call('activateMember', {
        membershipId,
        legalName: person.name,
        joinedAt: '2020-01-01',
        hourlyWage: 10_000,
        ...terms,
    })
    return { ...person, membershipId }
}

export interface PlannedShift extends Omit<ShiftTimes, 'breakMin'> {
    readonly date: Day
    readonly breakMin?: number
}

/** Assigns a shift from a passing shift type, and publishes its week. The date may be past. */
export async function publishShift(
    { owner, storeId }: Workplace,
    { membershipId }: Pick<Worker, 'membershipId'>,
    { date, start, end, breakMin, breakStart }: PlannedShift,
): Promise<Shift> {
    const type = await owner.call('createShiftType', {
        storeId,
        name: 'Sample',
        color: '#3f7fbf',
        start,
        end,
        breakMin,
        breakStart,
    })
    const shift = await owner.call('assignShift', {
        membershipId,
        shiftTypeId: type.id,
        date,
        confirmed: true,
    })
    await owner.call('deleteShiftType', { shiftTypeId: type.id })
    await owner.call('publishWeek', { storeId, week: date })
    return { ...shift, published: true }
}
