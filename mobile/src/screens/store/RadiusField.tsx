import Slider from '@react-native-community/slider'
import { RADIUS_M } from '@staff/core/contract/stores'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { IconButton } from '@/components/IconButton'
import { layout } from '@/components/layout'
import type { StoreForm } from './MapPort'

const STEP_M = 10

interface RadiusFieldProps {
    readonly form: StoreForm
}

export function RadiusField({ form }: RadiusFieldProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const {
        field: { value, onChange },
    } = useController({ control: form.control, name: 'radiusM' })
    const radius = Number(value)
    return (
        <View>
            <View style={layout.row}>
                <Text variant="labelLarge" style={layout.grow}>
                    {t('store.radius')}
                </Text>
                <Text variant="titleMedium" style={layout.figure}>
                    {t('store.metres', { value: radius })}
                </Text>
            </View>
            <View style={layout.row}>
                <IconButton
                    icon="minus"
                    accessibilityLabel={t('store.narrower')}
                    onPress={() => {
                        onChange(Math.max(RADIUS_M.min, radius - STEP_M))
                    }}
                />
                <Slider
                    accessibilityLabel={t('store.radius')}
                    style={layout.grow}
                    minimumValue={RADIUS_M.min}
                    maximumValue={RADIUS_M.max}
                    step={STEP_M}
                    value={radius}
                    onValueChange={onChange}
                    thumbTintColor={colors.primary}
                    minimumTrackTintColor={colors.primary}
                    maximumTrackTintColor={colors.outlineVariant}
                />
                <IconButton
                    icon="plus"
                    accessibilityLabel={t('store.wider')}
                    onPress={() => {
                        onChange(Math.min(RADIUS_M.max, radius + STEP_M))
                    }}
                />
            </View>
        </View>
    )
}
