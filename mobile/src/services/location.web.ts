import { WAIT_FOR_FIX, type LocationResult } from './reading'

/** The browser asks for permission itself, and its time limit starts once that is given. */
export const readLocation = (wait = WAIT_FOR_FIX): Promise<LocationResult> =>
    new Promise((resolve) => {
        navigator.geolocation.getCurrentPosition(
            ({ coords }) => {
                resolve({
                    outcome: 'read',
                    reading: {
                        lat: coords.latitude,
                        lng: coords.longitude,
                        accuracyM: coords.accuracy,
                        mock: false,
                    },
                })
            },
            (error) => {
                resolve({
                    outcome:
                        error.code === error.PERMISSION_DENIED
                            ? 'refused'
                            : 'noFix',
                })
            },
            { enableHighAccuracy: true, maximumAge: 0, timeout: wait },
        )
    })
