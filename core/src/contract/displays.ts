import { z } from 'zod'
import { MINUTE } from '../time/seoul'
import { Id, InviteCode } from './fields'
import { Done, type RouteTable } from './route'

export const MAX_DISPLAYS = 10
export const PAIRING_LIFETIME = 10 * MINUTE

export const Display = z.object({
    id: Id,
    pairedAt: z.number(),
    lastSeenAt: z.number(),
})
export type Display = z.infer<typeof Display>

export const displayRoutes = {
    displays: {
        method: 'GET',
        path: '/stores/:storeId/displays',
        access: 'owner',
        summary: "A store's counter displays",
        reply: z.array(Display),
    },
    startPairing: {
        method: 'POST',
        path: '/stores/:storeId/displays',
        access: 'owner',
        perMinute: 20,
        changes: null,
        summary: 'A code that pairs one display, in place of any earlier code',
        reply: z.object({ code: z.string(), expiresAt: z.number() }),
    },
    endDisplay: {
        method: 'DELETE',
        path: '/displays/:displayId',
        access: 'owner',
        summary: 'End a display',
        reply: Done,
    },
    pairDisplay: {
        method: 'POST',
        path: '/display/pair',
        access: 'public',
        perMinute: 10,
        summary: "Trade a pairing code for the display's token",
        input: z.object({ code: InviteCode }),
        reply: z.object({ token: z.string() }),
    },
    displayCode: {
        method: 'GET',
        path: '/display/code',
        access: 'display',
        summary:
            "The live code of the display's store, as text and as an SVG picture",
        reply: z.object({
            storeName: z.string(),
            now: z.number(),
            live: z.string(),
            liveUntil: z.number(),
            svg: z.string(),
        }),
    },
} as const satisfies RouteTable
