import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card, List, Text } from 'react-native-paper'
import { layout } from '@/components/layout'
import { chooseMembership, useEmployments, useMe } from '@/context/me'
import { AgreedWeekLines } from '@/screens/terms/AgreedWeekLines'
import { useWorkspace, type Role } from '@/state/workspace'
import { goHome } from '@/utils/goBack'
import { employmentLine } from '../staff/employmentLine'
import { Workdays } from '../staff/Workdays'

interface StoreCardProps {
    readonly name: string
    readonly as: Role
    readonly standing?: string
    /** Makes it the store that the role's screens show. */
    readonly choose: () => void
    readonly children?: ReactNode
}

function StoreCard({
    name,
    as: role,
    standing,
    choose,
    children,
}: StoreCardProps): ReactNode {
    const { t } = useTranslation()
    return (
        <Card style={layout.card}>
            <List.Item
                role="button"
                title={name}
                titleNumberOfLines={2}
                description={[t(`nav.${role}`), standing]
                    .filter(Boolean)
                    .join(' · ')}
                right={(props) => <List.Icon {...props} icon="chevron-right" />}
                style={styles.item}
                onPress={() => {
                    choose()
                    useWorkspace.setState({ role })
                    goHome()
                }}
            />
            {children && <View style={styles.foot}>{children}</View>}
        </Card>
    )
}

/** Every store that the user owns or works at. Opening one switches to their role there. */
export function MyStores(): ReactNode {
    const { t } = useTranslation()
    const me = useMe()
    const { stores, memberships } = me
    const employments = useEmployments()
    const pending = memberships.filter(({ state }) => state === 'pending')
    return (
        <>
            {stores.length > 0 && memberships.length > 0 && (
                <View style={layout.padded}>
                    <Text variant="bodyMedium">{t('profile.switchHint')}</Text>
                </View>
            )}
            {stores.map(({ id, name }) => (
                <StoreCard
                    key={id}
                    name={name}
                    as="owner"
                    choose={() => {
                        useWorkspace.setState({ storeId: id, allStores: false })
                    }}
                />
            ))}
            {[...pending, ...employments].map((membership) => (
                <StoreCard
                    key={membership.id}
                    name={membership.storeName}
                    as="employee"
                    standing={employmentLine(membership, t)}
                    choose={() => {
                        chooseMembership(me, membership.id)
                    }}
                >
                    {membership.state === 'active' && (
                        <>
                            <Workdays weekdays={membership.fixedWeekdays} />
                            {membership.agreedWeek.length > 0 && (
                                <View style={styles.week}>
                                    <Text variant="labelLarge">
                                        {t('terms.week.title')}
                                    </Text>
                                    <AgreedWeekLines
                                        week={membership.agreedWeek}
                                    />
                                </View>
                            )}
                        </>
                    )}
                </StoreCard>
            ))}
        </>
    )
}

const styles = StyleSheet.create({
    item: { paddingRight: 12 },
    week: { paddingHorizontal: 16, paddingVertical: 6, gap: 2 },
    foot: { paddingBottom: 10 },
})
