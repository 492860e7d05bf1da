import type { Provider } from '@staff/core/contract/account'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { WriteButton } from '@/components/WriteButton'

// The providers' button guidelines fix these colours, in light and dark alike.
const BRANDS = {
    kakao: {
        buttonColor: '#FEE500',
        textColor: 'rgba(0, 0, 0, 0.85)',
        symbolColor: '#000000',
        symbol: 'M12 1C5.4 1 0 5.2 0 10.3c0 3.2 2.1 6 5.2 7.7L3.9 23l5.8-3.6c.7.1 1.5.2 2.3.2 6.6 0 12-4.2 12-9.3S18.6 1 12 1z',
    },
    naver: {
        buttonColor: '#03A94D',
        textColor: '#FFFFFF',
        symbolColor: '#FFFFFF',
        symbol: 'M2 2h7l6.5 9.5V2H22v20h-7l-6.5-9.5V22H2z',
    },
}

interface ProviderButtonProps {
    readonly provider: Provider
    readonly disabled: boolean
    readonly onPress: () => void
}

export function ProviderButton({
    provider,
    ...button
}: ProviderButtonProps): ReactNode {
    const { t } = useTranslation()
    const { symbol, symbolColor, ...colors } = BRANDS[provider]
    return (
        <WriteButton
            {...button}
            {...colors}
            mode="contained"
            icon={({ size }) => (
                <Svg width={size} height={size} viewBox="0 0 24 24">
                    <Path d={symbol} fill={symbolColor} />
                </Svg>
            )}
            style={styles.button}
            contentStyle={styles.content}
        >
            {t(`signIn.${provider}`)}
        </WriteButton>
    )
}

const styles = StyleSheet.create({
    button: { borderRadius: 12 },
    content: { minHeight: 48 },
})
