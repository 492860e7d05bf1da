import Constants from 'expo-constants'

/** Set by PUBLIC_URL when the app is built. Without it, a development server on this machine. */
export const serverUrl =
    (Constants.expoConfig?.extra?.serverUrl as string | undefined) ??
    'http://localhost:3000'
