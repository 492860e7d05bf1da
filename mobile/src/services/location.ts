import { WORST_GOOD_ACCURACY_M } from '@staff/core/attendance/verdict'
import { SECOND } from '@staff/core/time/seoul'
import * as Location from 'expo-location'
import { Platform } from 'react-native'
import { WAIT_FOR_FIX, type LocationResult, type Reading } from './reading'

const STALE_AFTER = 30 * SECOND

const accuracyOf = (reading: Reading | null): number =>
    reading?.accuracyM ?? Infinity

const readingOf = ({
    coords: { latitude, longitude, accuracy },
    mocked = false,
}: Location.LocationObject): Reading => ({
    lat: latitude,
    lng: longitude,
    // iOS gives a negative accuracy for a position that it does not trust.
    accuracyM: accuracy !== null && accuracy >= 0 ? accuracy : null,
    mock: mocked,
})

/** iOS starts with the last fix that it has. Android's are new, and dated by the satellites, so the phone's clock cannot judge them. */
const isStale = ({ timestamp }: Location.LocationObject): boolean =>
    Platform.OS === 'ios' && Date.now() - timestamp > STALE_AFTER

/** The first good reading, or the best one at the deadline. */
async function bestReading(wait: number): Promise<Reading | null> {
    const seen: { best: Reading | null } = { best: null }
    let finish = (): void => undefined
    const finished = new Promise<void>((resolve) => (finish = resolve))
    const watch = await Location.watchPositionAsync(
        {
            accuracy: Location.Accuracy.High,
            distanceInterval: 0,
            timeInterval: SECOND / 2,
            mayShowUserSettingsDialog: false,
        },
        (position) => {
            const reading = readingOf(position)
            if (
                isStale(position) ||
                accuracyOf(reading) > accuracyOf(seen.best)
            )
                return
            seen.best = reading
            if (accuracyOf(reading) <= WORST_GOOD_ACCURACY_M) finish()
        },
    )
    const timer = setTimeout(finish, wait)
    await finished
    clearTimeout(timer)
    watch.remove()
    return seen.best
}

/** Android offers to turn it on, in a dialog of its own. */
const isTurnedOn = async (): Promise<boolean> =>
    (await Location.hasServicesEnabledAsync()) ||
    (Platform.OS === 'android' &&
        Location.enableNetworkProviderAsync().then(
            () => true,
            () => false,
        ))

/** Asks for permission if need be, and takes one precise reading. */
export async function readLocation(
    wait = WAIT_FOR_FIX,
): Promise<LocationResult> {
    if (!(await isTurnedOn())) return { outcome: 'off' }
    const permission = await Location.requestForegroundPermissionsAsync().catch(
        () => null,
    )
    if (!permission?.granted) return { outcome: 'refused' }
    if (
        permission.android?.accuracy === 'coarse' ||
        permission.ios?.accuracy === 'reduced'
    )
        return { outcome: 'approximate' }
    const reading = await bestReading(wait).catch(() => null)
    return reading ? { outcome: 'read', reading } : { outcome: 'noFix' }
}
