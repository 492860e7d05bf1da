import { rosterCounts } from '@staff/core/attendance/roster'
import type { OwnerHome } from '@staff/core/contract/home'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useRead } from '@/api/useRead'
import { Loaded } from '@/components/Loaded'
import { Paged } from '@/components/Paged'
import { Screen } from '@/components/Screen'
import { SectionTitle } from '@/components/SectionTitle'
import { StoreSwitcher } from '@/components/StoreSwitcher'
import { SummaryCard, type Figure, type Tone } from '@/components/SummaryCard'
import { useStoreFilter } from '@/context/me'
import { useFormats } from '@/i18n/language'
import { CorrectionCard } from '@/screens/attendance/CorrectionCard'
import { ReviewGroups } from '@/screens/attendance/ReviewGroups'
import { useToday } from '@/state/useNow'
import { useClockShortcut } from '../clock/useClockShortcut'
import { MonthTotalsCard } from '../payroll/MonthTotalsCard'
import { MinimumWagePrompt } from './MinimumWagePrompt'
import { useStoreLabel } from './ownerStores'
import { Roster } from './Roster'
import { SetUpPrompts, WaitingForOwner } from './ToDo'

interface TodayCardProps {
    readonly home: OwnerHome
}

function TodayCard({ home: { roster, flagged } }: TodayCardProps): ReactNode {
    const { t } = useTranslation()
    const today = useFormats().day(useToday())
    const counts = rosterCounts(roster)
    const figure = (state: keyof typeof counts, tone: Tone): Figure => ({
        label: t(`home.state.${state}`),
        value: String(counts[state]),
        tone: counts[state] > 0 ? tone : undefined,
    })
    return (
        <SummaryCard
            figures={[
                figure('working', 'primary'),
                figure('late', 'tertiary'),
                figure('absent', 'error'),
            ]}
            status={
                flagged.total > 0
                    ? t('attendance.waiting', { count: flagged.total })
                    : today
            }
            statusTone={flagged.total > 0 ? 'tertiary' : undefined}
        />
    )
}

export function OwnerHomeScreen(): ReactNode {
    const { t } = useTranslation()
    const home = useRead('ownerHome', { storeId: useStoreFilter() })
    const storeLabel = useStoreLabel()
    useClockShortcut()
    return (
        <Screen
            kind="tab"
            title={t('nav.home')}
            header={<StoreSwitcher combinable />}
        >
            <Loaded query={home}>
                {(data) => (
                    <>
                        <SetUpPrompts home={data} />
                        <TodayCard home={data} />
                        {data.belowMinimum.map((below) => (
                            <MinimumWagePrompt
                                key={`${below.storeId}${below.year}`}
                                below={below}
                            />
                        ))}
                        {data.correctionRequests.length > 0 && (
                            <SectionTitle title={t('corrections.title')} />
                        )}
                        <Paged items={data.correctionRequests} first={3}>
                            {(request) => (
                                <CorrectionCard
                                    key={request.id}
                                    request={request}
                                    storeName={storeLabel(request.storeId)}
                                />
                            )}
                        </Paged>
                        {(['flagged', 'marked'] as const).map(
                            (queue) =>
                                data[queue].total > 0 && (
                                    <View key={queue}>
                                        <SectionTitle
                                            title={t(`home.${queue}`)}
                                        />
                                        <ReviewGroups
                                            records={data[queue].records}
                                            storeLabel={storeLabel}
                                        />
                                    </View>
                                ),
                        )}
                        <Roster roster={data.roster} />
                        <WaitingForOwner home={data} />
                        <MonthTotalsCard />
                    </>
                )}
            </Loaded>
        </Screen>
    )
}
