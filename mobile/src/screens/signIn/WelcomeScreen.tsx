import type { Provider } from '@staff/core/contract/account'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Avatar, Text, TextInput } from 'react-native-paper'
import { call } from '@/api/client'
import { useRead } from '@/api/useRead'
import { useTask } from '@/api/useTask'
import { FieldNote } from '@/components/form/FieldNote'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { Screen } from '@/components/Screen'
import { WriteButton } from '@/components/WriteButton'
import { useSignIn } from '@/state/signIn'

// The providers' button guidelines fix these colours, in light and dark alike.
const BRANDS = {
    kakao: {
        buttonColor: '#FEE500',
        textColor: 'rgba(0, 0, 0, 0.85)',
        icon: 'chat',
    },
    naver: {
        buttonColor: '#03A94D',
        textColor: '#FFFFFF',
        icon: 'alpha-n-box',
    },
}

export function WelcomeScreen(): ReactNode {
    const { t } = useTranslation()
    const options = useRead('signInOptions', {})
    const task = useTask()
    const [name, setName] = useState('')

    async function signIn(provider: Provider): Promise<void> {
        const token = name.trim() || t('signIn.localDefaultName')
        const { sessionToken } = await call(
            provider === 'kakao' ? 'signInWithKakao' : 'signInWithNaver',
            { token },
        )
        useSignIn.setState({ token: sessionToken })
    }

    return (
        <Screen kind="root" title="">
            <View style={styles.hero}>
                <Avatar.Icon icon="store-clock-outline" size={88} />
                <Text role="heading" variant="headlineMedium">
                    {t('common.appName')}
                </Text>
                <Text variant="bodyLarge" style={layout.centered}>
                    {t('signIn.tagline')}
                </Text>
            </View>
            <Loaded query={options}>
                {({ local }) => (
                    <View style={[layout.padded, styles.buttons]}>
                        {local && (
                            <View>
                                <TextInput
                                    mode="outlined"
                                    label={t('signIn.localName')}
                                    accessibilityLabel={t('signIn.localName')}
                                    value={name}
                                    onChangeText={setName}
                                />
                                <FieldNote hint={t('signIn.localHint')} />
                            </View>
                        )}
                        {(['kakao', 'naver'] as const).map((provider) => (
                            <WriteButton
                                key={provider}
                                mode="contained"
                                {...BRANDS[provider]}
                                style={styles.button}
                                contentStyle={styles.buttonContent}
                                disabled={task.pending}
                                onPress={() => {
                                    task.start(() => signIn(provider))
                                }}
                            >
                                {t(`signIn.${provider}`)}
                            </WriteButton>
                        ))}
                    </View>
                )}
            </Loaded>
        </Screen>
    )
}

const styles = StyleSheet.create({
    hero: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 12,
        padding: 24,
    },
    buttons: { width: '100%', maxWidth: 420, alignSelf: 'center' },
    button: { borderRadius: 12 },
    buttonContent: { minHeight: 48 },
})
