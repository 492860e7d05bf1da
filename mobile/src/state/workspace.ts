import type { FailedPress } from '@staff/core/attendance/failedPress'
import { persistedStore } from './persisted'

export type Role = 'owner' | 'employee'

interface Workspace {
    readonly role: Role | null
    /** The store that the owner last chose. */
    readonly storeId: string | null
    /** On the screens that can combine stores, whether they do. */
    readonly allStores: boolean
    /** The membership that an employee last chose, and the jobs that they had then. */
    readonly membership: { readonly id: string; readonly among: string } | null
    /** The shift or the work for which Home last chose the store by itself. */
    readonly followed: string | null
    /** The earliest press that could not be sent, until the worker has dealt with it. */
    readonly failedPress: FailedPress | null
    /** When this user agreed to their location being read. */
    readonly locationConsentAt: number | null
}

/** What the signed-in user has chosen on this device. Cleared at sign-out. */
export const useWorkspace = persistedStore<Workspace>('workspace', {
    role: null,
    storeId: null,
    allStores: false,
    membership: null,
    followed: null,
    failedPress: null,
    locationConsentAt: null,
})
