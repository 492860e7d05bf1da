import type { FileContent } from '@staff/core/contract/route'
import { MINUTE } from '@staff/core/time/seoul'

/** Downloads are the user's own, and the app keeps no copy. */
export const forgetSharedFiles = (): void => undefined

/** In a browser, sharing a file is downloading it. */
export function shareFile({ name, type, bytes }: FileContent): Promise<void> {
    const link = document.createElement('a')
    link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type }))
    link.download = name
    link.click()
    setTimeout(() => {
        URL.revokeObjectURL(link.href)
    }, MINUTE)
    return Promise.resolve()
}
