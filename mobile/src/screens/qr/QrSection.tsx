import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTask } from '@/api/useTask'
import { useWrite } from '@/api/useWrite'
import { Button } from '@/components/Button'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { layout } from '@/components/layout'
import { SectionTitle } from '@/components/SectionTitle'
import { SwitchRow } from '@/components/SwitchRow'
import { WriteButton } from '@/components/WriteButton'
import { useStore } from '@/context/me'
import { useOffline } from '@/state/connection'
import { report } from '@/state/snackbar'
import { DisplaySection } from './DisplaySection'

/** The QR settings of the chosen store. It has its own title and margins. */
export function QrSection(): ReactNode {
    const { t } = useTranslation()
    const { id: storeId, qrEnabled } = useStore()
    const offline = useOffline()
    const setEnabled = useWrite('setQrEnabled')
    const regenerate = useWrite('regenerateQr')
    const turningOn = useTask()
    const [asking, setAsking] = useState<'turnOff' | 'regenerate' | null>(null)

    async function confirm(): Promise<void> {
        if (asking === 'turnOff') {
            await setEnabled({ storeId, enabled: false })
            return
        }
        await regenerate({ storeId })
        report(t('qr.regenerated'))
    }

    return (
        <>
            <SectionTitle title={t('qr.title')} />
            <View style={layout.padded}>
                <SwitchRow
                    label={t('qr.allow')}
                    hint={t('qr.hint')}
                    value={qrEnabled}
                    disabled={offline || turningOn.pending}
                    onChange={(enabled) => {
                        if (enabled)
                            turningOn.start(() =>
                                setEnabled({ storeId, enabled }),
                            )
                        else setAsking('turnOff')
                    }}
                />
                {qrEnabled && (
                    <View style={layout.column}>
                        <Button
                            mode="contained-tonal"
                            icon="qrcode"
                            onPress={() => {
                                router.push('/owner/live-code')
                            }}
                        >
                            {t('qr.showLive')}
                        </Button>
                        <Button
                            mode="outlined"
                            icon="printer-outline"
                            onPress={() => {
                                router.push('/owner/poster')
                            }}
                        >
                            {t('qr.showPoster')}
                        </Button>
                        <WriteButton
                            icon="refresh"
                            onPress={() => {
                                setAsking('regenerate')
                            }}
                        >
                            {t('qr.renew')}
                        </WriteButton>
                    </View>
                )}
            </View>
            {qrEnabled && <DisplaySection storeId={storeId} />}
            {asking && (
                <ConfirmDialog
                    title={t(`qr.${asking}.title`)}
                    text={t(`qr.${asking}.text`)}
                    confirmLabel={t(`qr.${asking}.confirm`)}
                    onConfirm={confirm}
                    onClose={() => {
                        setAsking(null)
                    }}
                />
            )}
        </>
    )
}
