// What a QR picture holds: the store's id and one of its codes.
import { Id } from '../contract/fields'

export interface ScannedCode {
    readonly storeId: string
    readonly code: string
}

export const qrText = ({ storeId, code }: ScannedCode): string =>
    `${storeId}:${code}`

/** Null for a picture that is not ours, such as a menu's. */
export function readQrText(text: string): ScannedCode | null {
    const [, storeId = '', code = ''] =
        /^([^:]+):([LP]\.[\w.-]{1,100})$/.exec(text) ?? []
    return Id.safeParse(storeId).success ? { storeId, code } : null
}

export const isLiveCode = (code: string): boolean => code.startsWith('L.')
