import { persistedStore } from './persisted'

interface Delivery {
    readonly pushToken: string | null
    /** The unread notices that this device has announced; null until it first asks. */
    readonly announced: readonly string[] | null
}

export const useDelivery = persistedStore<Delivery>('delivery', {
    pushToken: null,
    announced: null,
})
