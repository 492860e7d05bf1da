import { z } from 'zod'
import { SECOND } from '../time/seoul'
import { wholeNumber } from './fields'
import { Topic, type RouteTable } from './route'

/** Under the 30 seconds after which the strictest proxies give up on a reply. */
export const CHANGES_WAIT = 25 * SECOND

export const changeRoutes = {
    changes: {
        method: 'GET',
        path: '/changes',
        access: 'signedIn',
        summary:
            "What has changed for the caller since `after`, the last reply's cursor. It waits up to 25 seconds for a change",
        input: z.object({
            after: wholeNumber(0, Number.MAX_SAFE_INTEGER).optional(),
        }),
        reply: z.object({ topics: z.array(Topic), cursor: z.number() }),
    },
} as const satisfies RouteTable
