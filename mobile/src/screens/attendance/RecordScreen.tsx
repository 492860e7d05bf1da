import { obstacleToAction } from '@staff/core/attendance/review'
import type { RecordChange } from '@staff/core/contract/attendance'
import type { ReplyOf } from '@staff/core/contract/routes'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { List, Text, useTheme } from 'react-native-paper'
import { useRead } from '@/api/useRead'
import { DialogButton } from '@/components/DialogButton'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { Screen } from '@/components/Screen'
import { SectionTitle } from '@/components/SectionTitle'
import { useMe } from '@/context/me'
import { useFormats, useSharedWords } from '@/i18n/language'
import { RecordActions } from './RecordActions'
import { RecordFacts } from './RecordFacts'
import { STATUS_TONES } from './recordLook'
import { AskToChangeDialog } from './TimeDialog'

const CHANGE_ICONS: Record<RecordChange['action'], string> = {
    added: 'plus',
    edited: 'pencil-outline',
    accepted: 'check',
    rejected: 'close',
    undone: 'undo',
}

interface RecordProps {
    readonly record: ReplyOf<'clockRecord'>
}

function History({ record }: RecordProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const { history, method, platform, serverTime, time } = record
    const [first] = history
    const pressed = {
        id: record.id,
        icon: 'cellphone',
        title: t('attendance.firstRecorded', { time: first?.fromTime ?? time }),
        lines: [
            [
                t(`attendance.method.${method}`),
                platform && t(`attendance.platform.${platform}`),
                format.moment(serverTime),
            ]
                .filter(Boolean)
                .join(' · '),
        ],
    }
    const changes = history.map((change) => ({
        id: change.id,
        icon: CHANGE_ICONS[change.action],
        title: t(`attendance.change.${change.action}`, {
            from: change.fromTime ?? change.toTime,
            to: change.toTime,
        }),
        lines: [
            change.reason,
            `${change.byName} · ${format.moment(change.at)}`,
        ],
    }))
    const events = first?.action === 'added' ? changes : [pressed, ...changes]
    return events.map(({ id, icon, title, lines }) => (
        <List.Item
            key={id}
            title={title}
            titleNumberOfLines={0}
            description={lines.filter(Boolean).join('\n')}
            descriptionNumberOfLines={0}
            left={(props) => <List.Icon {...props} icon={icon} />}
        />
    ))
}

function RecordDetails({ record }: RecordProps): ReactNode {
    const { t } = useTranslation()
    const words = useSharedWords()
    const format = useFormats()
    const { colors } = useTheme()
    const isOwner = useMe().stores.some(({ id }) => id === record.storeId)
    return (
        <>
            <View style={layout.padded}>
                <View>
                    <Text variant="titleMedium">{record.name}</Text>
                    <Text variant="headlineSmall" style={layout.figure}>
                        {t(`attendance.kind.${record.kind}`)}{' '}
                        {format.moment(record.time)}
                    </Text>
                    <Text
                        variant="labelLarge"
                        style={{ color: colors[STATUS_TONES[record.status]] }}
                    >
                        {words(`clock.status.${record.status}`)}
                    </Text>
                </View>
                <RecordFacts record={record} />
                {isOwner ? (
                    <RecordActions
                        record={record}
                        undoable={['accepted', 'rejected'].includes(
                            record.history.at(-1)?.action ?? '',
                        )}
                    />
                ) : (
                    obstacleToAction('edit', record) === null && (
                        <DialogButton
                            mode="outlined"
                            label={t('corrections.askToChange')}
                        >
                            {(onClose) => (
                                <AskToChangeDialog
                                    record={record}
                                    onClose={onClose}
                                />
                            )}
                        </DialogButton>
                    )
                )}
            </View>
            <SectionTitle title={t('attendance.history')} />
            <History record={record} />
        </>
    )
}

/** One record and its history, for the owner and the worker alike. */
export function RecordScreen(): ReactNode {
    const { t } = useTranslation()
    const { recordId } = useLocalSearchParams<{ recordId: string }>()
    const record = useRead('clockRecord', { recordId })
    return (
        <Screen title={t('attendance.recordTitle')}>
            <Loaded query={record}>
                {(data) => <RecordDetails record={data} />}
            </Loaded>
        </Screen>
    )
}
