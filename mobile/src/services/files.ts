import type { FileContent } from '@staff/core/contract/route'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared')

/** The last file shared may be a stub or a health certificate. */
export function forgetSharedFiles(): void {
    const folder = sharedFolder()
    if (folder.exists) folder.delete()
}

/** Hands a file to the share sheet, from which it can be opened, saved or sent. */
export async function shareFile({
    name,
    type,
    bytes,
}: FileContent): Promise<void> {
    forgetSharedFiles()
    const folder = sharedFolder()
    folder.create()
    const file = new File(folder, name.replace(/[^\p{L}\p{N}._-]/gu, '_'))
    file.create()
    file.write(bytes)
    await shareAsync(file.uri, { mimeType: type })
}
