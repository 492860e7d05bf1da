// Stand-ins for the device modules that clocking in uses.
import { beforeEach, jest } from '@jest/globals'

interface Fix {
    lat: number
    lng: number
    accuracyM?: number
    mocked?: boolean
    ageMs?: number
}

interface Gps {
    granted: boolean
    precise: boolean
    turnedOn: boolean
    /** What the user answers when Android offers to turn location on. */
    agreesToTurnOn: boolean
    /** Null never answers, like a phone with no fix. */
    position: Fix | null
    /** Better fixes that a watch gets later. */
    later: (Fix & { afterMs: number })[]
    watches: number
}

interface Lens {
    granted: boolean
    /** Shows the open camera a code. */
    show: ((text: string) => void) | null
}

interface Launcher {
    shortcuts: { id: string; title: string }[]
    choose: ((shortcut: { id: string }) => void) | null
}

const newGps = (): Gps => ({
    granted: true,
    precise: true,
    turnedOn: true,
    agreesToTurnOn: false,
    position: null,
    later: [],
    watches: 0,
})
const mockGps = newGps()
const mockLens: Lens = { granted: true, show: null }
const mockLauncher: Launcher = { shortcuts: [], choose: null }

export const gps = mockGps
export const lens = mockLens
export const launcher = mockLauncher

beforeEach(() => {
    Object.assign(mockGps, newGps())
    Object.assign(mockLens, { granted: true, show: null })
    Object.assign(mockLauncher, { shortcuts: [], choose: null })
})

jest.mock('expo-location', () => {
    const isAndroid = () =>
        jest.requireActual<typeof import('react-native')>('react-native')
            .Platform.OS === 'android'
    return {
        Accuracy: { High: 4 },
        requestForegroundPermissionsAsync: () => {
            const { granted, precise } = mockGps
            const android = { accuracy: precise ? 'fine' : 'coarse' }
            const ios = { accuracy: precise ? 'full' : 'reduced' }
            return Promise.resolve(
                isAndroid() ? { granted, android } : { granted, ios },
            )
        },
        hasServicesEnabledAsync: () => Promise.resolve(mockGps.turnedOn),
        enableNetworkProviderAsync: () => {
            mockGps.turnedOn = mockGps.agreesToTurnOn
            return mockGps.turnedOn
                ? Promise.resolve()
                : Promise.reject(new Error('Unsatisfied device settings'))
        },
        watchPositionAsync: (
            options: { distanceInterval?: number },
            tell: (position: object) => void,
        ) => {
            const { position, later } = mockGps
            // Android's default for high accuracy reports again only after 50 m.
            const updates =
                isAndroid() && options.distanceInterval === undefined
                    ? []
                    : later
            const timers = [
                ...(position ? [{ ...position, afterMs: 0 }] : []),
                ...updates,
            ].map(({ lat, lng, accuracyM = 10, mocked, ageMs = 0, afterMs }) =>
                setTimeout(() => {
                    tell({
                        coords: {
                            latitude: lat,
                            longitude: lng,
                            accuracy: accuracyM,
                        },
                        timestamp: Date.now() - ageMs,
                        // iOS never reports it.
                        mocked: isAndroid() ? mocked : undefined,
                    })
                }, afterMs),
            )
            mockGps.watches++
            return Promise.resolve({
                remove: () => {
                    mockGps.watches--
                    timers.forEach(clearTimeout)
                },
            })
        },
    }
})

jest.mock('expo-camera', () => {
    const { useEffect } = jest.requireActual<typeof import('react')>('react')
    const { Platform } =
        jest.requireActual<typeof import('react-native')>('react-native')
    const permission = () => Promise.resolve({ granted: mockLens.granted })
    return {
        Camera: {
            requestCameraPermissionsAsync: permission,
            getCameraPermissionsAsync: permission,
        },
        CameraView: (props: {
            onBarcodeScanned: (read: { data: string; raw?: string }) => void
        }) => {
            useEffect(() => {
                mockLens.show = (text) => {
                    // Android's `data` is ML Kit's display value, which may leave something out.
                    props.onBarcodeScanned(
                        Platform.OS === 'android'
                            ? { data: text.slice(0, -1), raw: text }
                            : { data: text },
                    )
                }
                return () => {
                    mockLens.show = null
                }
            })
            return null
        },
    }
})

jest.mock('expo-quick-actions', () => ({
    setItems: (shortcuts: Launcher['shortcuts']) => {
        mockLauncher.shortcuts = shortcuts
        return Promise.resolve()
    },
    addListener: (listener: Launcher['choose']) => {
        mockLauncher.choose = listener
        return { remove: () => undefined }
    },
}))
