import { minutesOverdue } from '@staff/core/attendance/roster'
import type { RosterEntry } from '@staff/core/contract/home'
import { dayOf, SECOND, type Instant } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { List, Text } from 'react-native-paper'
import { layout } from '@/components/layout'
import { Paged } from '@/components/Paged'
import { SectionTitle } from '@/components/SectionTitle'
import { useFormats, useSharedWords } from '@/i18n/language'
import { linkTo } from '@/state/useLinkedDay'
import { useNow } from '@/state/useNow'
import { openAtStore, useStoreLabel } from './ownerStores'
import { StateTag } from './StateTag'

interface RosterRowProps {
    readonly entry: RosterEntry
    readonly now: Instant
}

function RosterRow({ entry, now }: RosterRowProps): ReactNode {
    const today = dayOf(now)
    const { t } = useTranslation()
    const words = useSharedWords()
    const format = useFormats()
    const storeLabel = useStoreLabel()
    const {
        name,
        storeId,
        membershipId,
        shift,
        state,
        arrival,
        leftAt,
        overlong,
    } = entry
    const lateMin =
        shift && state === 'notStarted'
            ? minutesOverdue(shift, now)
            : entry.lateMin
    const clocked = (
        kind: 'in' | 'out',
        time: number | null,
    ): string | null => {
        if (time === null) return null
        const when =
            dayOf(time) === today ? format.time(time) : format.moment(time)
        return [t(`attendance.kind.${kind}`), when].join(' ')
    }
    const planned = [
        storeLabel(storeId),
        shift && `${shift.name} ${format.span(shift)}`,
        !shift && !overlong && words('clock.unscheduled'),
    ]
    const happened = [
        clocked('in', arrival),
        clocked('out', leftAt),
        lateMin > 0 &&
            t(arrival === null ? 'home.overdueBy' : 'attendance.lateBy', {
                lateMin,
            }),
    ]
    const date = shift?.date ?? (arrival === null ? today : dayOf(arrival))
    return (
        <List.Item
            role="button"
            title={name}
            description={[planned, happened]
                .map((parts) => parts.filter(Boolean).join(' · '))
                .filter(Boolean)
                .join('\n')}
            descriptionNumberOfLines={0}
            style={styles.row}
            right={() =>
                overlong ? (
                    <StateTag look="absent" label={t('home.noClockOut')} />
                ) : (
                    <StateTag look={state} label={t(`home.state.${state}`)} />
                )
            }
            onPress={() => {
                openAtStore(storeId, {
                    pathname: '/owner/attendance',
                    params: linkTo({ date, membershipId }),
                })
            }}
        />
    )
}

interface RosterProps {
    readonly roster: readonly RosterEntry[]
}

export function Roster({ roster }: RosterProps): ReactNode {
    const { t } = useTranslation()
    const now = useNow(15 * SECOND)
    return (
        <>
            <SectionTitle title={t('home.roster')} />
            {roster.length === 0 && (
                <View style={layout.padded}>
                    <Text variant="bodyMedium">{t('home.emptyRoster')}</Text>
                </View>
            )}
            <Paged items={roster}>
                {(entry) => (
                    <RosterRow
                        key={
                            entry.shift?.id ??
                            [
                                entry.membershipId,
                                entry.arrival,
                                entry.leftAt,
                            ].join()
                        }
                        entry={entry}
                        now={now}
                    />
                )}
            </Paged>
        </>
    )
}

const styles = StyleSheet.create({
    row: { paddingVertical: 2, paddingRight: 16 },
})
