import type { Member } from '@staff/core/contract/staff'
import type { TFunction } from 'i18next'

/** Where a membership stands, in a line. */
export function employmentLine(
    { state, joinedAt, leftAt }: Pick<Member, 'state' | 'joinedAt' | 'leftAt'>,
    t: TFunction,
): string {
    if (joinedAt === null) return t('staff.waiting')
    if (leftAt === null) return t('staff.since', { joinedAt })
    return t(state === 'left' ? 'staff.leftOn' : 'staff.leavesOn', { leftAt })
}
