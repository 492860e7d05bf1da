import { setStringAsync } from 'expo-clipboard'

/** Many desktop browsers have no share sheet, and every one has a clipboard. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
    if (!(await setStringAsync(message)))
        throw new Error('The clipboard refused the text')
    return 'copied'
}
