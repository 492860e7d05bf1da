import { z } from 'zod'

/** The figures that change by decree. */
export const RateName = z.enum([
    'minimumWage',
    'pension',
    'pensionFloor',
    'pensionCeiling',
    'health',
    'healthFloor',
    'healthCeiling',
    'careRatio',
    'employment',
])
export type RateName = z.infer<typeof RateName>
