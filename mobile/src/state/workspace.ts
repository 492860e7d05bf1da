import { persistedStore } from './persisted'

export type Role = 'owner' | 'employee'

interface Workspace {
    readonly role: Role | null
    /** The store that the owner last chose. */
    readonly storeId: string | null
    /** On the screens that can combine stores, whether they do. */
    readonly allStores: boolean
    /** The membership that an employee of several stores last chose. */
    readonly membershipId: string | null
    /** When this user agreed to their location being read. */
    readonly locationConsentAt: number | null
}

/** What the signed-in user has chosen on this device. Cleared at sign-out. */
export const useWorkspace = persistedStore<Workspace>('workspace', {
    role: null,
    storeId: null,
    allStores: false,
    membershipId: null,
    locationConsentAt: null,
})
