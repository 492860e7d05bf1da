// Stand-ins for the device modules that the shell and the shared services use.
import { beforeEach, jest } from '@jest/globals'
import type { FileContent } from '@staff/core/contract/route'
import Constants, { ExecutionEnvironment } from 'expo-constants'

const mockKeychain = new Map<string, string>()
const mockOutput: { files: FileContent[]; pages: string[] } = {
    files: [],
    pages: [],
}

const newSystem = () => ({
    hasDynamicColor: true,
    /** Android throws when it cannot decrypt what it stored. */
    keychainUnreadable: false,
    printError: null as string | null,
})
const mockSystem = newSystem()

export const system = mockSystem
export const keychain = mockKeychain
/** What the app handed to the share sheet, and the HTML that it printed or made a PDF of. */
export const output = mockOutput

// As in a built app. Otherwise expo-linking looks for Expo Go's address.
Constants.executionEnvironment = ExecutionEnvironment.Bare

beforeEach(() => {
    Object.assign(mockSystem, newSystem())
    mockKeychain.clear()
    mockOutput.files.length = 0
    mockOutput.pages.length = 0
})

jest.mock('expo-secure-store', () => ({
    getItemAsync: (key: string) =>
        mockSystem.keychainUnreadable
            ? Promise.reject(new Error('Could not decrypt the value'))
            : Promise.resolve(mockKeychain.get(key) ?? null),
    setItemAsync: (key: string, value: string) =>
        Promise.resolve(mockKeychain.set(key, value)),
    deleteItemAsync: (key: string) => Promise.resolve(mockKeychain.delete(key)),
}))
jest.mock('expo-crypto', () => ({
    ...jest.requireActual<object>('expo-crypto'),
    randomUUID: () => crypto.randomUUID(),
    getRandomBytes: (count: number) =>
        crypto.getRandomValues(new Uint8Array(count)),
}))
jest.mock('expo-localization', () => ({
    getLocales: () => [{ languageTag: 'en-US' }],
}))
jest.mock('@expo/ui/jetpack-compose', () => ({
    get isDynamicColorAvailable() {
        return mockSystem.hasDynamicColor
    },
    // Before Android 12, it answers with Material's baseline.
    getMaterialColors: () => ({
        primary: mockSystem.hasDynamicColor ? '#336699' : '#6750a4',
        surfaceContainerLow: '#eeeeff',
        surfaceContainer: '#e8e8ff',
        surfaceContainerHigh: '#e0e0ff',
    }),
}))
interface OpenPicker {
    /** Answers with a Date in the phone's own zone. */
    readonly onConfirm: (picked: Date) => void
    readonly onCancel: () => void
}

const mockWheel: { open: OpenPicker | null } = { open: null }
export const wheel = mockWheel

jest.mock(
    'react-native-modal-datetime-picker',
    () => (props: OpenPicker & { isVisible: boolean }) => {
        mockWheel.open = props.isVisible ? props : null
        return null
    },
)
jest.mock('@/services/files', () => ({
    forgetSharedFiles: () => mockOutput.files.splice(0),
    shareFile: (file: FileContent) =>
        Promise.resolve(mockOutput.files.push(file)),
}))
jest.mock('expo-print', () => ({
    printAsync: ({ html }: { html: string }) =>
        mockSystem.printError === null
            ? Promise.resolve(mockOutput.pages.push(html))
            : Promise.reject(
                  Object.assign(new Error('Printing did not complete'), {
                      code: mockSystem.printError,
                  }),
              ),
    printToFileAsync: ({ html }: { html: string }) => {
        mockOutput.pages.push(html)
        const { File, Paths } =
            jest.requireActual<typeof import('expo-file-system')>(
                'expo-file-system',
            )
        const file = new File(Paths.cache, 'printed.pdf')
        file.write('%PDF')
        return Promise.resolve({ uri: file.uri })
    },
}))
