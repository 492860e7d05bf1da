import { randomUUID } from 'expo-crypto'
import { serverNow } from '@/state/connection'

/** The time leads, so that the server's index of keys grows at one end. */
export const newIdempotencyKey = (): string => `${serverNow()}-${randomUUID()}`
