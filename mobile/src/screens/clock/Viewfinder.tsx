import { Camera, CameraView } from 'expo-camera'
import { openSettings } from 'expo-linking'
import { useEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppState, Platform, StyleSheet, View } from 'react-native'
import { ActivityIndicator, useTheme } from 'react-native-paper'
import { EmptyState } from '@/components/EmptyState'
import { prepareDecoder } from '@/services/decoder'

type CameraState = 'starting' | 'ready' | 'refused' | 'broken'

async function startCamera(): Promise<CameraState> {
    try {
        await prepareDecoder()
        const { granted } = await Camera.requestCameraPermissionsAsync()
        return granted ? 'ready' : 'refused'
    } catch {
        return 'broken'
    }
}

interface ViewfinderProps {
    /** Fires several times a second while a code is in view. */
    readonly onRead: (text: string) => void
}

export function Viewfinder({ onRead }: ViewfinderProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const [state, setState] = useState<CameraState>('starting')

    useEffect(() => {
        void startCamera().then(setState)
    }, [])

    // The way back from the phone's settings.
    useEffect(() => {
        if (state !== 'refused') return
        const subscription = AppState.addEventListener('change', () => {
            Camera.getCameraPermissionsAsync().then(
                ({ granted }) => {
                    if (granted) setState('ready')
                },
                () => undefined,
            )
        })
        return () => {
            subscription.remove()
        }
    }, [state])

    if (state === 'starting')
        return (
            <ActivityIndicator
                accessibilityLabel={t('common.loading')}
                style={styles.window}
            />
        )
    if (state !== 'ready') {
        const settings = {
            label: t('clock.openSettings'),
            onPress: () => void openSettings(),
        }
        return (
            <EmptyState
                icon="camera-off-outline"
                text={t(`clock.camera.${state}`)}
                action={
                    state === 'refused' && Platform.OS !== 'web'
                        ? settings
                        : undefined
                }
            />
        )
    }
    return (
        <View style={[styles.window, { backgroundColor: colors.scrim }]}>
            <CameraView
                style={StyleSheet.absoluteFill}
                barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
                onBarcodeScanned={({ data, raw }) => {
                    // On Android `data` is tidied for display, and `raw` is what the code holds.
                    onRead(raw ?? data)
                }}
                onMountError={() => {
                    setState('broken')
                }}
            />
            <View
                style={[styles.target, { borderColor: colors.inversePrimary }]}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    window: {
        flex: 1,
        margin: 16,
        borderRadius: 24,
        overflow: 'hidden',
        alignItems: 'center',
        justifyContent: 'center',
    },
    target: { width: 220, height: 220, borderWidth: 4, borderRadius: 24 },
})
