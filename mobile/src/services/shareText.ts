import { Share } from 'react-native'

/** expo-sharing shares files only, so text and links go through React Native's own sheet. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
    await Share.share({ message })
    return 'shared'
}
