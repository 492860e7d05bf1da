import { readPoint } from '@staff/core/contract/fields'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTask } from '@/api/useTask'
import { Button } from '@/components/Button'
import { FieldNote } from '@/components/form/FieldNote'
import { TextField } from '@/components/form/TextField'
import { layout } from '@/components/layout'
import { readLocation } from '@/services/location'
import type { MapPort, PinPickerProps } from './MapPort'

function TypedCoordinates({ form }: PinPickerProps): ReactNode {
    const { t } = useTranslation()
    const locating = useTask()
    const [note, setNote] = useState<{ hint?: string; error?: string }>({
        hint: t('store.areaHint'),
    })

    function setPin([lat, lng]: [string, string]): void {
        const options = { shouldDirty: true, shouldValidate: true }
        form.setValue('lat', lat, options)
        form.setValue('lng', lng, options)
    }

    async function pinHere(): Promise<void> {
        const result = await readLocation()
        if (result.outcome !== 'read') {
            setNote({ error: t(`store.location.${result.outcome}`) })
            return
        }
        const { lat, lng, accuracyM } = result.reading
        setPin([lat.toFixed(6), lng.toFixed(6)])
        setNote(
            accuracyM === null
                ? {}
                : {
                      hint: t('store.located', {
                          accuracy: Math.ceil(accuracyM),
                      }),
                  },
        )
    }

    return (
        <View style={layout.column}>
            <Button
                mode="contained-tonal"
                icon="crosshairs-gps"
                loading={locating.pending}
                disabled={locating.pending}
                onPress={() => {
                    locating.start(pinHere)
                }}
            >
                {t('store.useMyLocation')}
            </Button>
            <FieldNote {...note} />
            <View style={styles.pair}>
                {(['lat', 'lng'] as const).map((axis) => (
                    <TextField
                        key={axis}
                        control={form.control}
                        name={axis}
                        label={t(`store.${axis}`)}
                        inputMode="decimal"
                        onEdited={(text) => {
                            // A map app copies both numbers together.
                            const point = readPoint(text)
                            if (point)
                                form.setValue(
                                    axis === 'lat' ? 'lng' : 'lat',
                                    point[axis === 'lat' ? 1 : 0],
                                    { shouldValidate: true },
                                )
                        }}
                        style={layout.grow}
                    />
                ))}
            </View>
        </View>
    )
}

export const localMap: MapPort = { PinPicker: TypedCoordinates }

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: 8 } })
