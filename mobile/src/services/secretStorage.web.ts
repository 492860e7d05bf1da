import type { StateStorage } from 'zustand/middleware'

/** A browser has no keychain, so this is only as private as the browser's profile. */
export const secretStorage: StateStorage = localStorage
