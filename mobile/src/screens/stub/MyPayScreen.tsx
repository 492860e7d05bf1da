import type { PayStub } from '@staff/core/contract/payStub'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'
import { useRead } from '@/api/useRead'
import { EmptyState } from '@/components/EmptyState'
import { Loaded } from '@/components/Loaded'
import { MembershipSwitcher } from '@/components/MembershipSwitcher'
import { Screen } from '@/components/Screen'
import { SectionTitle } from '@/components/SectionTitle'
import { useMembership } from '@/context/me'
import { useFormats } from '@/i18n/language'
import { EstimateCard, LastMonthEstimateCard } from './EstimateCard'
import { StubRow, type StubLook } from './StubRow'

interface MyStubsProps {
    readonly membershipId: string
}

function MyStubs({ membershipId }: MyStubsProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const stubs = useRead('sentStubs', { membershipId })

    function lookOf({ supersededAt, earlierNet, payDate }: PayStub): StubLook {
        if (supersededAt !== null)
            return {
                icon: 'history',
                tone: 'onSurfaceVariant',
                status: t('stub.replaced'),
            }
        const status = [
            earlierNet !== null && t('stub.corrected'),
            t('stub.paidOn', { payDate }),
        ]
            .filter(Boolean)
            .join(' · ')
        return { icon: 'file-document-outline', tone: 'secondary', status }
    }

    return (
        <Loaded query={stubs}>
            {(data) => (
                <FlatList
                    data={data}
                    ListHeaderComponent={
                        <>
                            <EstimateCard />
                            <LastMonthEstimateCard />
                            <SectionTitle title={t('stub.list')} />
                        </>
                    }
                    ListEmptyComponent={
                        <EmptyState
                            icon="file-document-outline"
                            text={t('stub.none')}
                        />
                    }
                    renderItem={({ item }) => (
                        <StubRow
                            {...lookOf(item)}
                            title={format.month(item.month)}
                            net={item.net}
                            onPress={() => {
                                router.push(`/employee/stub/${item.id}`)
                            }}
                        />
                    )}
                />
            )}
        </Loaded>
    )
}

export function MyPayScreen(): ReactNode {
    const { t } = useTranslation()
    const membership = useMembership()
    return (
        <Screen
            kind="tab"
            title={t('nav.pay')}
            header={<MembershipSwitcher />}
            scroll={false}
        >
            {membership ? (
                <MyStubs membershipId={membership.id} />
            ) : (
                <EmptyState icon="cash-multiple" text={t('stub.notHired')} />
            )}
        </Screen>
    )
}
