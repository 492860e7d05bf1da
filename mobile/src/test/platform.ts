import { Platform } from 'react-native'

// Metro writes this into the code that it compiles, and SWC does not.
process.env.EXPO_OS = Platform.OS

// The preset's is a mock function, which keeps each of React's millions of calls.
performance.now = Date.now
