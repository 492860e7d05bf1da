// Stand-ins for the device modules that clocking in uses.
import { beforeEach, jest } from '@jest/globals'

interface Gps {
    granted: boolean
    precise: boolean
    /** Null never answers, like a phone with no fix. */
    position: {
        lat: number
        lng: number
        accuracyM?: number
        mocked?: boolean
        ageMs?: number
    } | null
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

const mockGps: Gps = { granted: true, precise: true, position: null }
const mockLens: Lens = { granted: true, show: null }
const mockLauncher: Launcher = { shortcuts: [], choose: null }

export const gps = mockGps
export const lens = mockLens
export const launcher = mockLauncher

beforeEach(() => {
    Object.assign(mockGps, { granted: true, precise: true, position: null })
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
        getCurrentPositionAsync: () =>
            new Promise((resolve) => {
                if (!mockGps.position) return
                const {
                    lat,
                    lng,
                    accuracyM = 10,
                    mocked,
                    ageMs = 0,
                } = mockGps.position
                resolve({
                    coords: {
                        latitude: lat,
                        longitude: lng,
                        accuracy: accuracyM,
                    },
                    timestamp: Date.now() - ageMs,
                    // iOS never reports it.
                    mocked: isAndroid() ? mocked : undefined,
                })
            }),
    }
})

jest.mock('expo-camera', () => {
    const permission = () => Promise.resolve({ granted: mockLens.granted })
    return {
        Camera: {
            requestCameraPermissionsAsync: permission,
            getCameraPermissionsAsync: permission,
        },
        CameraView: (props: {
            onBarcodeScanned: (read: { data: string }) => void
        }) => {
            mockLens.show = (data) => {
                props.onBarcodeScanned({ data })
            }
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
