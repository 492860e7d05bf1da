import type { ClockRecord, RecordStatus } from '@staff/core/contract/attendance'
import { router } from 'expo-router'
import type { Tone } from '@/components/SummaryCard'

export const KIND_ICONS = { in: 'login', out: 'logout' }

export const STATUS_TONES: Record<RecordStatus, Tone> = {
    accepted: 'onSurfaceVariant',
    acceptedByOwner: 'secondary',
    flagged: 'tertiary',
    rejected: 'error',
    rejectedByOwner: 'error',
}

export function openRecord({ id }: Pick<ClockRecord, 'id'>): void {
    router.push(`/record/${id}`)
}
