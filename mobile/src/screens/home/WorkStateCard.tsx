import type { EmployeeHome } from '@staff/core/contract/home'
import { dayOf, HOUR, SECOND } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Text, useTheme } from 'react-native-paper'
import { layout } from '@/components/layout'
import { SummaryCard } from '@/components/SummaryCard'
import { useEmployments } from '@/context/me'
import { useFormats } from '@/i18n/language'
import { useNow } from '@/state/useNow'

const NONE = '–'

/** 1:05:09 */
function stopwatch(elapsed: number): string {
    const minutesAndSeconds = new Date(elapsed).toISOString().slice(14, 19)
    return `${Math.floor(elapsed / HOUR)}:${minutesAndSeconds}`
}

interface WorkStateCardProps {
    readonly home: EmployeeHome
}

/** Working or not, with the running time on the server's clock. */
export function WorkStateCard({ home }: WorkStateCardProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const { colors } = useTheme()
    const now = useNow(SECOND)
    const { openSession: session, nextShift } = home
    const employments = useEmployments()
    const storeName = employments.find(
        ({ storeId }) => storeId === session?.storeId,
    )?.storeName
    const timeOf = (instant: number | null | undefined): string =>
        typeof instant === 'number' ? format.time(instant) : NONE

    if (!session) {
        const isToday = nextShift?.date === dayOf(now)
        const day = nextShift ? format.shortDay(nextShift.date) : NONE
        return (
            <SummaryCard
                figures={[
                    {
                        label: t('home.nextShift'),
                        value: isToday ? t('common.current.day') : day,
                    },
                    {
                        label: t('home.starts'),
                        value: timeOf(nextShift?.start),
                    },
                    { label: t('home.ends'), value: timeOf(nextShift?.end) },
                ]}
                status={t('home.notClockedIn')}
            />
        )
    }
    return (
        <SummaryCard
            figures={[
                {
                    label: t('attendance.kind.in'),
                    value: timeOf(session.start),
                },
                {
                    label: t('home.elapsed'),
                    value: stopwatch(Math.max(0, now - session.start)),
                    tone: 'primary',
                },
                { label: t('home.ends'), value: timeOf(session.scheduledEnd) },
            ]}
            status={[
                t('home.state.working'),
                employments.length > 1 && storeName,
            ]
                .filter(Boolean)
                .join(' · ')}
            statusTone="primary"
        >
            {session.flagged && (
                <Text
                    variant="bodySmall"
                    style={[layout.centered, { color: colors.tertiary }]}
                >
                    {t('home.inAwaitsReview')}
                </Text>
            )}
        </SummaryCard>
    )
}
