import { postsOf } from '@staff/core/attendance/clockable'
import { dayOf, SECOND } from '@staff/core/time/seoul'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useRead } from '@/api/useRead'
import { Callout } from '@/components/Callout'
import { Chips } from '@/components/Chips'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { MembershipSwitcher } from '@/components/MembershipSwitcher'
import { Screen } from '@/components/Screen'
import { WriteButton } from '@/components/WriteButton'
import { useMe } from '@/context/me'
import { useSharedWords } from '@/i18n/language'
import { report } from '@/state/snackbar'
import { useNow } from '@/state/useNow'
import { ClockPanel } from '../clock/ClockPanel'
import { ForgotDialog } from '../clock/ForgotDialog'
import { useClockOutReminder } from '../clock/useClockOutReminder'
import { useClockShortcut } from '../clock/useClockShortcut'
import { EstimateCard } from '@/screens/stub/EstimateCard'
import { LatestAnnouncement } from './LatestAnnouncement'
import { MembershipNotes } from './MembershipNotes'
import { MyWeek } from './MyWeek'
import { WorkStateCard } from './WorkStateCard'

const REFRESH_EVERY = 15 * SECOND

export function EmployeeHomeScreen(): ReactNode {
    const { t } = useTranslation()
    const { memberships } = useMe()
    const now = useNow(REFRESH_EVERY)
    const home = useRead('employeeHome', {}, { pollEvery: REFRESH_EVERY })
    const words = useSharedWords()
    const [chosen, setChosen] = useState<{ storeId: string; until?: string }>()
    const [askingWhenLeft, setAskingWhenLeft] = useState(false)
    useClockOutReminder(home.data)
    useClockShortcut()

    const session = home.data?.openSession ?? null
    const nextShift = home.data?.nextShift
    // A choice of store lasts until the next shift is another.
    const chosenId =
        chosen?.until === nextShift?.id ? chosen?.storeId : undefined
    const { posts, post } = postsOf(memberships, dayOf(now), {
        openAt: session?.storeId,
        preferred: [chosenId, nextShift?.storeId],
    })
    function choose(storeId: string): void {
        if (!session) setChosen({ storeId, until: nextShift?.id })
        else if (storeId !== session.storeId)
            report(words('errors.clockedInElsewhere'))
    }
    function askWhenLeft(): void {
        setAskingWhenLeft(true)
    }

    return (
        <Screen
            kind="tab"
            title={t('nav.home')}
            header={
                post &&
                posts.length > 1 && (
                    <Chips
                        strip
                        choices={posts.map(({ storeId, storeName }) => ({
                            value: storeId,
                            label: storeName,
                        }))}
                        selected={[post.storeId]}
                        onPress={choose}
                    />
                )
            }
            footer={
                post &&
                home.data && (
                    <ClockPanel
                        post={post}
                        session={session}
                        onForgot={askWhenLeft}
                    />
                )
            }
        >
            {session && now > session.overdueAt && (
                <View style={layout.padded}>
                    <Callout
                        tone="warning"
                        text={t('home.overdue', { start: session.start })}
                    >
                        <WriteButton mode="contained" onPress={askWhenLeft}>
                            {t('clock.whenLeft')}
                        </WriteButton>
                    </Callout>
                </View>
            )}
            <MembershipNotes today={dayOf(now)} canClock={post !== undefined} />
            <Loaded query={home}>
                {(data) => (
                    <>
                        {post && <WorkStateCard home={data} />}
                        <EstimateCard />
                        <MembershipSwitcher />
                        {memberships.some(
                            ({ state }) => state === 'active',
                        ) && <MyWeek week={data.week} />}
                        {data.announcement && (
                            <LatestAnnouncement
                                announcement={data.announcement}
                            />
                        )}
                    </>
                )}
            </Loaded>
            {session && askingWhenLeft && (
                <ForgotDialog
                    session={session}
                    onClose={() => {
                        setAskingWhenLeft(false)
                    }}
                />
            )}
        </Screen>
    )
}
