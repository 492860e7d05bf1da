import type { ReactNode } from 'react'
import {
    chooseMembership,
    useEmployments,
    useMe,
    useMembership,
} from '@/context/me'
import { useFormats } from '@/i18n/language'
import { Chips } from './Chips'
import { StoreName } from './StoreName'

export function MembershipSwitcher(): ReactNode {
    const format = useFormats()
    const employments = useEmployments()
    const current = useMembership()
    const me = useMe()
    if (!current) return null
    if (employments.length < 2) return <StoreName name={current.storeName} />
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
            onPress={(id) => {
                chooseMembership(me, id)
            }}
        />
    )
}
