import type { ReactNode } from 'react'
import { useEmployments, useMembership } from '@/context/me'
import { useFormats } from '@/i18n/language'
import { useWorkspace } from '@/state/workspace'
import { Chips } from './Chips'

/** Draws nothing for an employee of one store. */
export function MembershipSwitcher(): ReactNode {
    const format = useFormats()
    const employments = useEmployments()
    const current = useMembership()
    if (!current || employments.length < 2) return null
    return (
        <Chips
            strip
            choices={employments.map(({ id, storeName, leftAt }) => ({
                value: id,
                label: leftAt
                    ? `${storeName} (–${format.fullDay(leftAt)})`
                    : storeName,
            }))}
            selected={[current.id]}
            onPress={(membershipId) => {
                useWorkspace.setState({ membershipId })
            }}
        />
    )
}
