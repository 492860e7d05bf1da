import { jest } from '@jest/globals'
import { configure } from '@testing-library/react-native'
import 'react-native-gesture-handler/jestSetup'
import './devices/clock'
import './devices/pickers'
import './devices/phone'
import './devices/schedule'
import './devices/shell'

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual(
        '@react-native-async-storage/async-storage/jest/async-storage-mock',
    ),
)
jest.mock('react-native-worklets', () =>
    jest.requireActual('react-native-worklets/src/mock'),
)

// Timers are fake, so this is a count of polls, not a wait.
configure({ asyncUtilTimeout: 5000 })

// The router's drawer causes this one warning in every file; all others still show.
const warn = console.warn.bind(console)
console.warn = (...parts: unknown[]) => {
    if (!String(parts[0]).startsWith('InteractionManager has been deprecated'))
        warn(...parts)
}
