import type { MyMembership } from '@staff/core/contract/account'
import type { Day } from '@staff/core/time/seoul'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useWrite } from '@/api/useWrite'
import { Callout } from '@/components/Callout'
import { EmptyState } from '@/components/EmptyState'
import { layout } from '@/components/layout'
import { TaskButton } from '@/components/TaskButton'
import { useMe } from '@/context/me'

interface MembershipNotesProps {
    readonly today: Day
    readonly canClock: boolean
}

/** Says why there is no button yet, or no longer. */
export function MembershipNotes({
    today,
    canClock,
}: MembershipNotesProps): ReactNode {
    const { t } = useTranslation()
    const { memberships } = useMe()
    const withdraw = useWrite('withdrawApplication')

    function noteOn({
        state,
        storeName,
        joinedAt,
        leftAt,
    }: MyMembership): string | null {
        if (joinedAt === null) return t('home.pending', { storeName })
        if (joinedAt > today)
            return t('home.notStartedYet', { storeName, joinedAt })
        return state === 'active' && leftAt !== null
            ? t('home.leaving', { storeName, leftAt })
            : null
    }

    if (!canClock && memberships.every(({ state }) => state === 'left')) {
        return (
            <EmptyState
                icon="store-outline"
                text={t('home.former')}
                action={{
                    label: t('home.joinAnother'),
                    onPress: () => {
                        router.push('/join-store')
                    },
                }}
            />
        )
    }
    const notes = memberships.map((membership) => {
        const text = noteOn(membership)
        return (
            text !== null && (
                <View key={membership.id} style={layout.padded}>
                    <Callout tone="info" text={text}>
                        {membership.state === 'pending' && (
                            <TaskButton
                                label={t('home.withdraw')}
                                work={() =>
                                    withdraw({ membershipId: membership.id })
                                }
                            />
                        )}
                    </Callout>
                </View>
            )
        )
    })
    return <>{notes}</>
}
