import { MembershipState, type ListedMember } from '@staff/core/contract/staff'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { SectionList, StyleSheet, View } from 'react-native'
import { List, Text, useTheme } from 'react-native-paper'
import { Button } from '@/components/Button'
import { useRead } from '@/api/useRead'
import { EmptyState } from '@/components/EmptyState'
import { Loaded } from '@/components/Loaded'
import { Screen } from '@/components/Screen'
import { SectionTitle } from '@/components/SectionTitle'
import { StoreSwitcher } from '@/components/StoreSwitcher'
import { useStore } from '@/context/me'
import { ExpiryBadge } from '@/components/ExpiryBadge'
import { employmentLine } from './employmentLine'

const ICONS = {
    pending: 'account-clock-outline',
    active: 'account-outline',
    left: 'account-off-outline',
}

const byState = (members: readonly ListedMember[]) =>
    MembershipState.options
        .map((key) => ({
            key,
            data: members
                .filter(({ state }) => state === key)
                .sort((a, b) => a.name.localeCompare(b.name)),
        }))
        .filter(({ data }) => data.length > 0)

interface MemberRowProps {
    readonly member: ListedMember
}

function MemberRow({ member }: MemberRowProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const {
        id,
        listedName: name,
        state,
        healthCertExpired,
        accountDeleted,
    } = member
    const color =
        state === 'pending' ? colors.tertiary : colors.onSurfaceVariant
    return (
        <List.Item
            role="button"
            title={name}
            description={() => (
                <View style={styles.description}>
                    <Text variant="bodyMedium" style={{ color }}>
                        {[
                            employmentLine(member, t),
                            accountDeleted && t('staff.accountDeleted'),
                        ]
                            .filter(Boolean)
                            .join(' · ')}
                    </Text>
                    {healthCertExpired && state === 'active' && (
                        <ExpiryBadge text={t('staff.healthCertExpired')} />
                    )}
                </View>
            )}
            left={({ style }) => (
                <List.Icon style={style} color={color} icon={ICONS[state]} />
            )}
            right={(props) => <List.Icon {...props} icon="chevron-right" />}
            onPress={() => {
                router.push(`/owner/member/${id}`)
            }}
        />
    )
}

export function StaffScreen(): ReactNode {
    const { t } = useTranslation()
    const members = useRead('listMembers', { storeId: useStore().id })
    return (
        <Screen
            title={t('nav.staff')}
            scroll={false}
            header={<StoreSwitcher />}
            footer={
                <Button
                    mode="contained"
                    icon="account-plus-outline"
                    onPress={() => {
                        router.push('/owner/invite')
                    }}
                >
                    {t('staff.invite')}
                </Button>
            }
        >
            <Loaded query={members}>
                {(list) => (
                    <SectionList
                        sections={byState(list)}
                        initialNumToRender={20}
                        stickySectionHeadersEnabled={false}
                        renderSectionHeader={({ section: { key, data } }) => (
                            <SectionTitle
                                title={[
                                    t(`staff.states.${key}`),
                                    data.length,
                                ].join(' · ')}
                            />
                        )}
                        renderItem={({ item }) => <MemberRow member={item} />}
                        ListEmptyComponent={
                            <EmptyState
                                icon="account-multiple-outline"
                                text={t('staff.empty')}
                            />
                        }
                    />
                )}
            </Loaded>
        </Screen>
    )
}

const styles = StyleSheet.create({ description: { gap: 4 } })
