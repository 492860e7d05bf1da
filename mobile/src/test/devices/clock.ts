// Stand-ins for the device modules that clocking in uses.
import { beforeEach, jest } from '@jest/globals'

interface Gps {
    granted: boolean
    /** Null never answers, like a phone with no fix. */
    position: {
        lat: number
        lng: number
        accuracyM?: number
        mocked?: boolean
    } | null
}

const mockGps: Gps = { granted: true, position: null }

export const gps = mockGps

beforeEach(() => {
    Object.assign(mockGps, { granted: true, position: null })
})

jest.mock('expo-location', () => ({
    Accuracy: { High: 4 },
    requestForegroundPermissionsAsync: () =>
        Promise.resolve({ granted: mockGps.granted }),
    getCurrentPositionAsync: () =>
        new Promise((resolve) => {
            if (!mockGps.position) return
            const { lat, lng, accuracyM = 10, mocked } = mockGps.position
            resolve({
                coords: { latitude: lat, longitude: lng, accuracy: accuracyM },
                timestamp: Date.now(),
                mocked,
            })
        }),
}))
