import type { Notice } from '@staff/core/contract/inbox'
import type { PushPort } from './PushPort'

export interface LocalPush extends PushPort {
    emit(message: Notice): void
}

/** The port for tests: it delivers only what it is told to. */
export function createLocalPush(): LocalPush {
    const listeners = new Set<(message: Notice) => void>()
    return {
        register: () => Promise.resolve('local-push-token'),
        onMessage: (cb) => {
            listeners.add(cb)
            return () => listeners.delete(cb)
        },
        emit: (message) => {
            for (const listener of listeners) listener(message)
        },
    }
}
