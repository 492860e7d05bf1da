import { inForceOn } from '@staff/core/time/dated'
import type { Day } from '@staff/core/time/seoul'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { IconButton } from '@/components/IconButton'
import { layout } from '@/components/layout'
import { useOffline } from '@/state/connection'
import { report } from '@/state/snackbar'
import { useToday } from '@/state/useNow'
import type { Editing } from './FromField'

interface HistoryProps<Entry> {
    /** Oldest first. */
    readonly entries: readonly Entry[]
    readonly describe: (entry: Entry) => string
    readonly detail?: (entry: Entry) => ReactNode
    readonly onEdit: (entry: Editing<Entry>) => void
    readonly onDelete: (entry: Entry) => Promise<unknown>
}

/** A setting's entries, newest first, each with the date from which it holds. */
export function History<Entry extends { readonly from: Day }>({
    entries,
    describe,
    detail,
    onEdit,
    onDelete,
}: HistoryProps<Entry>): ReactNode {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const offline = useOffline()
    const current = inForceOn(entries, useToday())
    const [deleting, setDeleting] = useState<Entry>()
    const hasSeveral = entries.length > 1
    return (
        <>
            {[...entries].reverse().map((entry) => {
                const { from } = entry
                const isFirst = entry === entries[0]
                const since = isFirst
                    ? t('terms.sinceStart')
                    : t('terms.since', { from })
                return (
                    <View key={from} style={styles.entry}>
                        <View style={layout.grow}>
                            <Text variant="bodyLarge">{describe(entry)}</Text>
                            {detail?.(entry)}
                            <Text
                                variant="bodyMedium"
                                style={{ color: colors.onSurfaceVariant }}
                            >
                                {hasSeveral && entry === current
                                    ? `${since} · ${t('terms.current')}`
                                    : since}
                            </Text>
                        </View>
                        {hasSeveral && (
                            <IconButton
                                icon="delete-outline"
                                accessibilityLabel={t('terms.deleteEntry', {
                                    since,
                                })}
                                disabled={offline}

                                onPress={() => {
                                    setDeleting(entry)
                                }}
                            />
                        )}
                        <IconButton
                            icon="pencil-outline"
                            accessibilityLabel={t('terms.editEntry', { since })}
                            disabled={offline}

                            onPress={() => {
                                onEdit({ ...entry, replaces: from, isFirst })
                            }}
                        />
                    </View>
                )
            })}
            {deleting && (
                <ConfirmDialog
                    title={t('terms.deleteTitle')}
                    text={t('terms.deleteText')}
                    confirmLabel={t('common.delete')}
                    onConfirm={async () => {
                        await onDelete(deleting)
                        report(t('common.deleted'))
                    }}
                    onClose={() => {
                        setDeleting(undefined)
                    }}
                >
                    <Text variant="titleSmall">{describe(deleting)}</Text>
                </ConfirmDialog>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    entry: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: 16,
        paddingRight: 8,
        paddingVertical: 6,
    },
})
