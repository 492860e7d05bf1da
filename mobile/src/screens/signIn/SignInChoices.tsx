import type { Provider } from '@staff/core/contract/account'
import type { ReplyOf } from '@staff/core/contract/routes'
import { useMutation } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import { useEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActivityIndicator, TextInput } from 'react-native-paper'
import { messageOf } from '@/api/apiError'
import { Callout } from '@/components/Callout'
import { FieldNote } from '@/components/form/FieldNote'
import { ProviderButton } from './ProviderButton'
import { beginSignIn, finishSignIn, signInWithToken } from './signInSteps'

interface SignInChoicesProps {
    readonly options: ReplyOf<'signInOptions'>
}

export function SignInChoices({
    options: { local, providers },
}: SignInChoicesProps): ReactNode {
    const { t } = useTranslation()
    const { ticket, failed } = useLocalSearchParams()
    const [name, setName] = useState('')
    const { mutate, isPending, error } = useMutation({
        mutationFn: (step: () => Promise<void>) => step(),
        networkMode: 'always',
        gcTime: 0,
    })

    useEffect(() => {
        if (typeof ticket === 'string') mutate(() => finishSignIn(ticket))
    }, [ticket, mutate])

    const signIn = (provider: Provider): Promise<void> =>
        local
            ? signInWithToken(
                  provider,
                  name.trim() || t('signIn.localDefaultName'),
              )
            : beginSignIn(provider)

    const failure = error ? messageOf(error) : failed && t('signIn.failed')

    if (providers.length === 0)
        return <Callout tone="warning" text={t('signIn.noProvider')} />
    return (
        <>
            {isPending && (
                <ActivityIndicator accessibilityLabel={t('signIn.working')} />
            )}
            {!isPending && failure && <Callout tone="error" text={failure} />}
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
            {providers.map((provider) => (
                <ProviderButton
                    key={provider}
                    provider={provider}
                    disabled={isPending}
                    onPress={() => {
                        mutate(() => signIn(provider))
                    }}
                />
            ))}
        </>
    )
}
