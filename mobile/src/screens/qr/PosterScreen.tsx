import { posterHtml } from '@staff/core/attendance/poster'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { useRead } from '@/api/useRead'
import { useTask } from '@/api/useTask'
import { Button } from '@/components/Button'
import { Callout } from '@/components/Callout'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { Screen } from '@/components/Screen'
import { useStoreAtOpening } from '@/context/me'
import { shareFile } from '@/services/files'
import { printPage } from '@/services/print'
import { StoreCode, type Drawing } from './StoreCode'

const pngOf = (drawing: Drawing): Promise<string> =>
    new Promise((resolve) => {
        drawing.toDataURL(resolve)
    })

export function PosterScreen(): ReactNode {
    const { t } = useTranslation()
    const { id: storeId, name } = useStoreAtOpening()
    const codes = useRead('qrCodes', { storeId }, { secret: true })
    const [drawing, setDrawing] = useState<Drawing | null>(null)
    const task = useTask()

    const outputs = {
        print: (png: string) =>
            printPage(
                posterHtml({
                    storeName: name,
                    title: t('qr.title'),
                    steps: t('qr.posterSteps'),
                    png,
                }),
            ),
        share: (png: string) =>
            shareFile({
                name: `${name} QR.png`,
                type: 'image/png',
                bytes: Uint8Array.from(atob(png), (byte) => byte.charCodeAt(0)),
            }),
    }

    return (
        <Screen
            title={t('qr.posterTitle')}
            footer={(['print', 'share'] as const).map((way) => (
                <Button
                    key={way}
                    mode={way === 'print' ? 'contained' : 'outlined'}
                    icon={way === 'print' ? 'printer-outline' : 'share-variant'}
                    disabled={!drawing || task.pending}
                    onPress={() => {
                        if (drawing)
                            task.start(() => pngOf(drawing).then(outputs[way]))
                    }}
                >
                    {t(`qr.${way}`)}
                </Button>
            ))}
        >
            <Loaded query={codes}>
                {({ poster }) => (
                    <View style={layout.padded}>
                        <Text variant="titleLarge" style={layout.centered}>
                            {name}
                        </Text>
                        <StoreCode
                            storeId={storeId}
                            code={poster}
                            onDrawn={setDrawing}
                        />
                        <Callout tone="info" text={t('qr.posterHint')} />
                    </View>
                )}
            </Loaded>
        </Screen>
    )
}
