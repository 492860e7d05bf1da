import type { Display } from '@staff/core/contract/displays'
import type { ReplyOf } from '@staff/core/contract/routes'
import { MINUTE } from '@staff/core/time/seoul'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { List, Text } from 'react-native-paper'
import { useRead } from '@/api/useRead'
import { useWrite } from '@/api/useWrite'
import { AppDialog } from '@/components/AppDialog'
import { Button } from '@/components/Button'
import { Callout } from '@/components/Callout'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { layout } from '@/components/layout'
import { SectionTitle } from '@/components/SectionTitle'
import { SwipeRow } from '@/components/SwipeRow'
import { TaskButton } from '@/components/TaskButton'
import { serverUrl } from '@/services/serverUrl'

interface DisplaySectionProps {
    readonly storeId: string
}

/** The screens at the counter that show the live code while the owner is away. */
export function DisplaySection({ storeId }: DisplaySectionProps): ReactNode {
    const { t } = useTranslation()
    // A display's being seen is no change that the feed tells of.
    const displays =
        useRead('displays', { storeId }, { pollEvery: MINUTE }).data ?? []
    const startPairing = useWrite('startPairing')
    const endDisplay = useWrite('endDisplay')
    const [pairing, setPairing] = useState<
        ReplyOf<'startPairing'> & { before: number }
    >()
    const [ending, setEnding] = useState<Display>()
    const isPaired = pairing && displays.length > pairing.before
    const close = (): void => {
        setPairing(undefined)
    }
    return (
        <>
            <SectionTitle title={t('qr.display.title')}>
                <TaskButton
                    label={t('qr.display.pair')}
                    work={() =>
                        startPairing({ storeId }).then((started) => {
                            setPairing({ ...started, before: displays.length })
                        })
                    }
                />
            </SectionTitle>
            {displays.length === 0 && (
                <View style={layout.padded}>
                    <Text variant="bodyMedium">{t('qr.display.none')}</Text>
                </View>
            )}
            {displays.map((display) => (
                <SwipeRow
                    key={display.id}
                    remove={{
                        icon: 'link-off',
                        label: t('qr.display.end'),
                        onAction: () => {
                            setEnding(display)
                        },
                    }}
                >
                    <List.Item
                        title={t('qr.display.paired', display)}
                        description={t('qr.display.lastSeen', display)}
                        left={(props) => <List.Icon {...props} icon="tablet" />}
                    />
                </SwipeRow>
            ))}
            {pairing && (
                <AppDialog
                    title={t('qr.display.pair')}
                    onClose={close}
                    actions={
                        <Button onPress={close}>{t('common.close')}</Button>
                    }
                >
                    {isPaired ? (
                        <Callout tone="info" text={t('qr.display.done')} />
                    ) : (
                        <>
                            <Text variant="bodyMedium">
                                {t('qr.display.steps')}
                            </Text>
                            <Text
                                selectable
                                variant="titleMedium"
                                style={layout.centered}
                            >{`${serverUrl}/display`}</Text>
                            <Text
                                selectable
                                variant="headlineLarge"
                                style={[layout.centered, layout.figure]}
                            >
                                {pairing.code}
                            </Text>
                            <Text variant="bodySmall">
                                {t('qr.display.expires', pairing)}
                            </Text>
                        </>
                    )}
                </AppDialog>
            )}
            {ending && (
                <ConfirmDialog
                    title={t('qr.display.endTitle')}
                    text={t('qr.display.endText')}
                    confirmLabel={t('qr.display.endIt')}
                    onConfirm={() => endDisplay({ displayId: ending.id })}
                    onClose={() => {
                        setEnding(undefined)
                    }}
                />
            )}
        </>
    )
}
