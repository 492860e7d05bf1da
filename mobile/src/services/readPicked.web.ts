export async function readPicked(
    { file }: { readonly file?: File },
    maxBytes: number,
): Promise<Uint8Array | null> {
    if (!file) throw new Error('The picker gave no file')
    return file.size > maxBytes
        ? null
        : new Uint8Array(await file.arrayBuffer())
}
