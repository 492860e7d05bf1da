// Stand-ins for contacts, the SMS composer and the file pickers.
import { beforeEach, jest } from '@jest/globals'

interface Belongings {
    contactsGranted: boolean
    /** The numbers of the contact that the user picks; null backs out. */
    contact: string[] | null
    texts: { to: string; message: string }[]
    /** What the user picks in either file picker; null backs out. */
    file: { name: string; bytes: Uint8Array; asJpeg?: Uint8Array } | null
}

const untouched = (): Belongings => ({
    contactsGranted: true,
    contact: null,
    texts: [],
    file: null,
})

const mockBelongings = untouched()

export const belongings = mockBelongings

beforeEach(() => {
    Object.assign(mockBelongings, untouched())
})

/** As the real pickers do, answers with a copy in the cache. */
function mockPick(options: {
    preferredAssetRepresentationMode?: string
}): Promise<object> {
    if (!mockBelongings.file)
        return Promise.resolve({ canceled: true, assets: null })
    const { name, bytes: original, asJpeg = original } = mockBelongings.file
    // An iPhone converts a photo only when asked to.
    const bytes =
        options.preferredAssetRepresentationMode === 'compatible'
            ? asJpeg
            : original
    const { File, Paths } =
        jest.requireActual<typeof import('expo-file-system')>(
            'expo-file-system',
        )
    const copy = new File(Paths.cache, 'picked')
    copy.write(bytes)
    return Promise.resolve({
        canceled: false,
        assets: [{ uri: copy.uri, name, fileName: name }],
    })
}

jest.mock('expo-document-picker', () => ({ getDocumentAsync: mockPick }))
jest.mock('expo-image-picker', () => ({
    launchImageLibraryAsync: mockPick,
    UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}))
// The picker of this older interface hands over the whole contact, whatever access the app has.
jest.mock('expo-contacts/legacy', () => ({
    requestPermissionsAsync: () =>
        Promise.resolve({ granted: mockBelongings.contactsGranted }),
    presentContactPickerAsync: () => {
        const phoneNumbers = mockBelongings.contact?.map((number) => ({
            number,
        }))
        return Promise.resolve(phoneNumbers ? { phoneNumbers } : null)
    },
}))
jest.mock('expo-sms', () => ({
    isAvailableAsync: () => Promise.resolve(true),
    sendSMSAsync: (to: string, message: string) => {
        mockBelongings.texts.push({ to, message })
        return Promise.resolve({ result: 'unknown' })
    },
}))
