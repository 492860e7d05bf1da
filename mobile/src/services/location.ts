import { SECOND } from '@staff/core/time/seoul'
import * as Location from 'expo-location'
import { Platform } from 'react-native'

const GIVE_UP_AFTER = 10 * SECOND
const STALE_AFTER = 30 * SECOND

export interface Reading {
    readonly lat: number
    readonly lng: number
    readonly accuracyM: number | null
    /** Only Android reports a faked location. */
    readonly mock: boolean
}

export type LocationResult =
    | { readonly outcome: 'read'; readonly reading: Reading }
    | { readonly outcome: 'refused' | 'approximate' | 'noFix' }

// On the web expo-location would reuse a reading of any age. These pass through to the browser.
const freshInBrowser =
    Platform.OS === 'web' ? { maximumAge: 0, timeout: GIVE_UP_AFTER } : {}

function currentPosition(): Promise<Location.LocationObject | null> {
    return new Promise((resolve) => {
        // getCurrentPositionAsync has no timeout of its own.
        const timer = setTimeout(() => {
            resolve(null)
        }, GIVE_UP_AFTER)
        void Location.getCurrentPositionAsync({
            accuracy: Location.Accuracy.High,
            ...freshInBrowser,
        })
            .catch(() => null)
            .then((position) => {
                clearTimeout(timer)
                resolve(position)
            })
    })
}

/** Asks for permission if need be, and takes one precise reading. */
export async function readLocation(): Promise<LocationResult> {
    const permission = await Location.requestForegroundPermissionsAsync().catch(
        () => null,
    )
    if (!permission?.granted) return { outcome: 'refused' }
    if (
        permission.android?.accuracy === 'coarse' ||
        permission.ios?.accuracy === 'reduced'
    ) {
        return { outcome: 'approximate' }
    }
    const position = await currentPosition()
    if (!position || Date.now() - position.timestamp > STALE_AFTER)
        return { outcome: 'noFix' }
    const { latitude, longitude, accuracy } = position.coords
    return {
        outcome: 'read',
        reading: {
            lat: latitude,
            lng: longitude,
            // iOS gives a negative accuracy for a position that it does not trust.
            accuracyM: accuracy !== null && accuracy >= 0 ? accuracy : null,
            mock: position.mocked ?? false,
        },
    }
}
