import type { MD3Theme } from 'react-native-paper'

/** Only Android has colours of the user's own; see the `.android` twin. */
export const withSystemColors = (theme: MD3Theme): MD3Theme => theme
