import type { OwnerHome, RosterState } from '@staff/core/contract/home'
import { SECOND } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useRead } from '@/api/useRead'
import { Loaded } from '@/components/Loaded'
import { Screen } from '@/components/Screen'
import { StoreSwitcher } from '@/components/StoreSwitcher'
import { SummaryCard, type Figure, type Tone } from '@/components/SummaryCard'
import { useStoreFilter } from '@/context/me'
import { useFormats } from '@/i18n/language'
import { useToday } from '@/state/useNow'
import { useClockShortcut } from '../clock/useClockShortcut'
import { MonthTotalsCard } from '../payroll/MonthTotalsCard'
import { FlaggedRecords, MarkedRecords } from './ReviewQueues'
import { Roster } from './Roster'
import { SetUpPrompts, WaitingForOwner } from './ToDo'

const REFRESH_EVERY = 2 * SECOND

interface TodayCardProps {
    readonly home: OwnerHome
}

function TodayCard({ home: { roster, flagged } }: TodayCardProps): ReactNode {
    const { t } = useTranslation()
    const today = useFormats().day(useToday())
    const figure = (
        state: RosterState,
        tone: Tone,
        { length }: unknown[],
    ): Figure => ({
        label: t(`home.state.${state}`),
        value: String(length),
        tone: length > 0 ? tone : undefined,
    })
    const arrived = roster.filter(
        ({ arrival, overlong }) => arrival !== null && !overlong,
    )
    return (
        <SummaryCard
            figures={[
                figure(
                    'working',
                    'primary',
                    arrived.filter(({ state }) => state !== 'done'),
                ),
                figure(
                    'late',
                    'tertiary',
                    arrived.filter(({ lateMin }) => lateMin > 0),
                ),
                figure(
                    'absent',
                    'error',
                    roster.filter(({ state }) => state === 'absent'),
                ),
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
    const home = useRead(
        'ownerHome',
        { storeId: useStoreFilter() },
        { pollEvery: REFRESH_EVERY },
    )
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
                        <FlaggedRecords queue={data.flagged} />
                        <MarkedRecords queue={data.marked} />
                        <Roster roster={data.roster} />
                        <WaitingForOwner home={data} />
                        <MonthTotalsCard />
                    </>
                )}
            </Loaded>
        </Screen>
    )
}
