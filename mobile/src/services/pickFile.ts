import { getDocumentAsync } from 'expo-document-picker'
import {
    launchImageLibraryAsync,
    UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker'
import { readPicked } from './readPicked'

export type FileKind = 'photo' | 'pdf'

export interface PickedFile {
    readonly name: string
    /** Null when the file is over the limit, and so was never read into memory. */
    readonly bytes: Uint8Array | null
}

/** Shows the system's picker, which needs no permission. Null when the user backs out. */
export async function pickFile(
    kind: FileKind,
    maxBytes: number,
): Promise<PickedFile | null> {
    if (kind === 'pdf') {
        const pdf = (await getDocumentAsync({ type: 'application/pdf' }))
            .assets?.[0]
        return pdf
            ? { name: pdf.name, bytes: await readPicked(pdf, maxBytes) }
            : null
    }
    // Recompressed, since a camera's original can be over the limit; and as JPEG, since most browsers cannot draw an iPhone's HEIC.
    const photo = (
        await launchImageLibraryAsync({
            mediaTypes: ['images'],
            quality: 0.8,
            preferredAssetRepresentationMode:
                UIImagePickerPreferredAssetRepresentationMode.Compatible,
        })
    ).assets?.[0]
    return photo
        ? {
              name: photo.fileName ?? 'photo',
              bytes: await readPicked(photo, maxBytes),
          }
        : null
}
