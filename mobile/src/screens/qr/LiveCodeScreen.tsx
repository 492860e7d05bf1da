import { SECOND } from '@staff/core/time/seoul'
import { useKeepAwake } from 'expo-keep-awake'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useRead } from '@/api/useRead'
import { EmptyState } from '@/components/EmptyState'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { Screen } from '@/components/Screen'
import { useStoreAtOpening } from '@/context/me'
import { useFormats } from '@/i18n/language'
import { useNow } from '@/state/useNow'
import { StoreCode } from './StoreCode'

/** A quarter of a code's life, so that one or two failed refreshes go unnoticed. */
const REDRAW_EVERY = 15 * SECOND
const TIME_TO_SEND = 5 * SECOND

export function LiveCodeScreen(): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const { id: storeId, name } = useStoreAtOpening()
    const now = useNow(SECOND)
    // A browser may have refused the lock, and then has none to release.
    useKeepAwake(undefined, { suppressDeactivateWarnings: true })
    const codes = useRead(
        'qrCodes',
        { storeId },
        { pollEvery: REDRAW_EVERY, secret: true },
    )
    return (
        <Screen title={t('qr.liveTitle')}>
            <Loaded query={codes}>
                {({ live, liveUntil }) => (
                    <View style={[layout.padded, styles.stage]}>
                        <Text variant="titleLarge" style={layout.centered}>
                            {name}
                        </Text>
                        <Text
                            variant="displaySmall"
                            style={[layout.centered, layout.figure]}
                        >
                            {format.time(now)}
                        </Text>
                        {now < liveUntil - TIME_TO_SEND ? (
                            <StoreCode storeId={storeId} code={live} />
                        ) : (
                            <EmptyState
                                icon="qrcode-remove"
                                text={t('qr.liveExpired')}
                            />
                        )}
                        <Text variant="bodyMedium" style={layout.centered}>
                            {t('qr.liveHint')}
                        </Text>
                    </View>
                )}
            </Loaded>
        </Screen>
    )
}

const styles = StyleSheet.create({
    stage: { flexGrow: 1, justifyContent: 'center' },
})
