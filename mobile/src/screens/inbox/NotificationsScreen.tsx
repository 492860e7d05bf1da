import { useIsFocused } from 'expo-router'
import { useEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'
import { call } from '@/api/client'
import { useRead } from '@/api/useRead'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { Screen } from '@/components/Screen'
import { NoticeRow } from './NoticeRow'

export function NotificationsScreen(): ReactNode {
    const { t } = useTranslation()
    const [before, setBefore] = useState<string>()
    const inbox = useRead('inbox', { before })
    const newestUnread = inbox.data?.notices.find(({ read }) => !read)?.id
    const isFocused = useIsFocused()
    // What was new stays marked while the list is open.
    const [wereNew, setWereNew] = useState<readonly string[]>([])
    const unseen =
        inbox.data?.notices.filter(
            ({ id, read }) => !read && !wereNew.includes(id),
        ) ?? []
    if (unseen.length > 0)
        setWereNew([...wereNew, ...unseen.map(({ id }) => id)])
    useEffect(() => {
        // If this fails the badge stays, and the next visit tries again.
        if (newestUnread && isFocused)
            call('markInboxRead', { upTo: newestUnread }).catch(() => undefined)
    }, [newestUnread, isFocused])

    const turnTo = (label: string, id?: string): ReactNode => (
        <Button
            style={layout.card}
            onPress={() => {
                setBefore(id)
            }}
        >
            {label}
        </Button>
    )

    return (
        <Screen
            title={t('inbox.title')}
            scroll={false}
            header={before && turnTo(t('inbox.newest'))}
        >
            <Loaded query={inbox}>
                {({ notices, more }) => (
                    <FlatList
                        key={before}
                        data={notices}
                        renderItem={({ item }) => (
                            <NoticeRow
                                notice={{
                                    ...item,
                                    read: !wereNew.includes(item.id),
                                }}
                            />
                        )}
                        ListEmptyComponent={
                            <EmptyState
                                icon="bell-outline"
                                text={t('inbox.empty')}
                            />
                        }
                        ListFooterComponent={
                            <>
                                {more &&
                                    turnTo(
                                        t('inbox.older'),
                                        notices.at(-1)?.id,
                                    )}
                            </>
                        }
                    />
                )}
            </Loaded>
        </Screen>
    )
}
