import type { Notice } from '@staff/core/contract/inbox'

export interface PushPort {
    /** Resolves with this device's token, for `PATCH /me`. */
    register(): Promise<string>
    /** Returns how to stop listening. */
    onMessage(cb: (message: Notice) => void): () => void
}
