import { jest } from '@jest/globals'
import { Platform } from 'react-native'

// Metro writes this into the code that it compiles, and SWC does not.
process.env.EXPO_OS = Platform.OS

// The preset's is a mock function, which keeps each of React's millions of calls.
performance.now = Date.now

// Each of React Native's exports is a getter that calls `require`, which is slow under Jest.
const reactNative = jest.requireActual<object>('react-native')
for (const [name, property] of Object.entries(
    Object.getOwnPropertyDescriptors(reactNative),
)) {
    if (!property.get) continue
    let value: unknown
    Object.defineProperty(reactNative, name, {
        get: (): unknown => (value ??= property.get?.()),
    })
}
