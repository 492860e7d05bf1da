import { jest } from '@jest/globals'
import { configure } from '@testing-library/react-native'
import 'react-native-gesture-handler/jestSetup'
import './devices/clock'
import './devices/office'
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
