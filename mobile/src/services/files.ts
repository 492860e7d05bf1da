import type { FileContent } from '@staff/core/contract/route'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

/** Hands a file to the share sheet, from which it can be opened, saved or sent. */
export async function shareFile({
    name,
    type,
    bytes,
}: FileContent): Promise<void> {
    // Emptied each time, so that stubs and documents do not pile up on the phone.
    const folder = new Directory(Paths.cache, 'shared')
    if (folder.exists) folder.delete()
    folder.create()
    const file = new File(folder, name.replace(/[^\p{L}\p{N}._-]/gu, '_'))
    file.create()
    file.write(bytes)
    await shareAsync(file.uri, { mimeType: type })
}
