import { File, Paths } from 'expo-file-system'

export async function readPicked(
    { uri }: { readonly uri: string },
    maxBytes: number,
): Promise<Uint8Array | null> {
    const file = new File(uri)
    const bytes = file.size > maxBytes ? null : await file.bytes()
    // The pickers hand over a copy, which should not outlast a sign-out.
    if (file.uri.startsWith(Paths.cache.uri)) file.delete()
    return bytes
}
