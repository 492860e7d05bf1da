import { z } from 'zod'
import { Id, InstantField, problem, text } from './fields'
import { Done, type RouteTable } from './route'

export const ClockKind = z.enum(['in', 'out'])
export type ClockKind = z.infer<typeof ClockKind>

export const ClockPlatform = z.enum(['android', 'ios', 'web'])
export type ClockPlatform = z.infer<typeof ClockPlatform>

export const FlagReason = z.enum([
    'mock_location',
    'no_fix',
    'low_accuracy',
    'no_clock_in',
    'forgot_clock_out',
    'overlong',
    'shared_phone',
    'location_withheld',
])
export type FlagReason = z.infer<typeof FlagReason>

export const RejectReason = z.enum([
    'outside',
    'qr_off',
    'qr_expired',
    'qr_unknown',
])
export type RejectReason = z.infer<typeof RejectReason>

export const Mark = z.enum([
    'poster_unconfirmed',
    'browser',
    'new_phone',
    'live_far',
    'location_withheld',
])
export type Mark = z.infer<typeof Mark>

/** Of one member, in 24 hours: presses that opened and closed no work. Each is kept for the owner. */
export const MAX_STRAY_PRESSES_A_DAY = 100

const orNull = <Field extends z.ZodType>(field: Field) =>
    field.nullable().default(null)

const Press = z
    .object({
        lat: orNull(z.number().min(-90).max(90)),
        lng: orNull(z.number().min(-180).max(180)),
        accuracyM: orNull(z.number().min(0)),
        mock: orNull(z.boolean()),
        platform: orNull(ClockPlatform),
        /** The worker did not let the app read the location. */
        withheld: z.boolean().optional(),
        /** Made at random when the app was installed. Only its hash is stored. */
        phone: text(100).nullish(),
    })
    .refine(
        ({ lat, lng }) => lat !== null || lng === null,
        problem('required', 'lat'),
    )
    .refine(
        ({ lat, lng }) => lng !== null || lat === null,
        problem('required', 'lng'),
    )
export type Press = z.infer<typeof Press>

export const PressReply = z.object({
    status: z.enum(['accepted', 'flagged', 'rejected']),
    flagReason: FlagReason.nullable(),
    rejectReason: RejectReason.nullable(),
    /** Accepted, and shown to the owner all the same. */
    marked: z.boolean(),
    recordId: Id,
    kind: ClockKind,
    time: z.number(),
    distanceM: z.number().nullable(),
})
export type PressReply = z.infer<typeof PressReply>

export const clockRoutes = {
    clock: {
        method: 'POST',
        path: '/clock',
        access: 'self',
        perMinute: 120,
        summary: 'Clock in or out with a location reading',
        input: Press.safeExtend({
            kind: ClockKind,
            method: z.literal('gps').default('gps'),
            storeId: Id.optional(),
        }),
        reply: PressReply,
    },
    clockByQr: {
        method: 'POST',
        path: '/clock/qr',
        access: 'self',
        perMinute: 120,
        summary:
            'Clock with a scanned code; without a kind, out if a session is open, else in',
        input: Press.safeExtend({
            storeId: Id,
            code: text(200),
            kind: ClockKind.optional(),
        }),
        reply: PressReply,
    },
    reportClockOut: {
        method: 'POST',
        path: '/clock/forgot',
        access: 'self',
        summary: 'Close the open session at the time when the worker left',
        input: z.object({
            leftAt: InstantField,
            platform: orNull(ClockPlatform),
        }),
        reply: PressReply,
    },
    qrCodes: {
        method: 'GET',
        path: '/stores/:storeId/qr',
        access: 'owner',
        summary: "A store's live code, drawn now, and its poster code",
        reply: z.object({
            live: z.string(),
            liveUntil: z.number(),
            poster: z.string(),
        }),
    },
    setQrEnabled: {
        method: 'PUT',
        path: '/stores/:storeId/qr',
        access: 'owner',
        changes: 'store',
        summary:
            'Turn QR on, or off, which ends both codes and every display for good',
        input: z.object({ enabled: z.boolean() }),
        reply: Done,
    },
    regenerateQr: {
        method: 'POST',
        path: '/stores/:storeId/qr/regenerate',
        access: 'owner',
        changes: 'store',
        summary: 'End both codes and make new ones',
        reply: Done,
    },
} as const satisfies RouteTable
