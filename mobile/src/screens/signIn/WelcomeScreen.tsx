import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { Button } from '@/components/Button'
import { useRead } from '@/api/useRead'
import { Callout } from '@/components/Callout'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { Screen } from '@/components/Screen'
import { useHeldInvite } from '@/state/heldInvite'
import logo from '../../../assets/splash.png'
import { SignInChoices } from './SignInChoices'

export function WelcomeScreen(): ReactNode {
    const { t } = useTranslation()
    const options = useRead('signInOptions', {})
    const isInvited = useHeldInvite((invite) => invite.code !== null)

    return (
        <Screen kind="root" title="">
            <View style={styles.hero}>
                <Image aria-hidden source={logo} style={styles.logo} />
                <Text role="heading" variant="headlineMedium">
                    {t('common.appName')}
                </Text>
                <Text variant="bodyLarge" style={layout.centered}>
                    {t('signIn.tagline')}
                </Text>
            </View>
            <View style={[layout.padded, styles.choices]}>
                {isInvited && <Callout tone="info" text={t('invite.held')} />}
                <Loaded query={options}>
                    {(loaded) => <SignInChoices options={loaded} />}
                </Loaded>
                <Button
                    onPress={() => {
                        router.push('/privacy')
                    }}
                >
                    {t('nav.privacy')}
                </Button>
            </View>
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
    logo: { width: 96, height: 96 },
    choices: { width: '100%', maxWidth: 420, alignSelf: 'center' },
})
