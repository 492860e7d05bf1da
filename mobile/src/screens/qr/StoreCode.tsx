import { qrText, type ScannedCode } from '@staff/core/attendance/qrText'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'

const LARGEST = 480
const QUIET_ZONE = 32

export interface Drawing {
    /** Calls back with a PNG in base64. */
    readonly toDataURL: (callback: (png: string) => void) => void
}

interface StoreCodeProps extends ScannedCode {
    readonly onDrawn?: (drawing: Drawing | null) => void
}

/** Black on white in either theme, which is what cameras read. */
export function StoreCode({ onDrawn, ...code }: StoreCodeProps): ReactNode {
    const { t } = useTranslation()
    const { width, height } = useWindowDimensions()
    return (
        <View
            accessible
            role="img"
            aria-label={t('qr.picture')}
            style={styles.frame}
        >
            <QRCode
                value={qrText(code)}
                size={Math.min(width - 32, height * 0.55, LARGEST)}
                quietZone={QUIET_ZONE}
                getRef={onDrawn}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    frame: { alignSelf: 'center', borderRadius: 12, overflow: 'hidden' },
})
