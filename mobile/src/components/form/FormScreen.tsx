import { useNavigation } from 'expo-router'
import {
    usePreventRemove,
    type NavigationAction,
} from 'expo-router/react-navigation'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from 'react-native-paper'
import type { FormStatus } from '@/api/useApiForm'
import { AppDialog } from '../AppDialog'
import { Callout } from '../Callout'
import { layout } from '../layout'
import { Screen } from '../Screen'
import { SubmitButton } from './SubmitButton'

interface FormScreenProps {
    readonly title: string
    /** Its save function leaves the screen; any other way out asks first. */
    readonly form: FormStatus
    readonly submitLabel?: string
    readonly children: ReactNode
}

export function FormScreen({
    title,
    form,
    submitLabel,
    children,
}: FormScreenProps): ReactNode {
    const { t } = useTranslation()
    const navigation = useNavigation()
    const [leaving, setLeaving] = useState<NavigationAction | null>(null)
    usePreventRemove(form.dirty && !form.pending && !form.saved, ({ data }) => {
        setLeaving(data.action)
    })
    const stay = (): void => {
        setLeaving(null)
    }

    return (
        <Screen
            title={title}
            footer={
                <>
                    {form.failure !== null && (
                        <Callout tone="error" text={form.failure} />
                    )}
                    <SubmitButton form={form} label={submitLabel} />
                </>
            }
        >
            <View style={layout.padded}>{children}</View>
            {leaving && (
                <AppDialog
                    title={t('common.discardTitle')}
                    onClose={stay}
                    actions={
                        <>
                            <Button onPress={stay}>
                                {t('common.keepEditing')}
                            </Button>
                            <Button
                                onPress={() => {
                                    navigation.dispatch(leaving)
                                }}
                            >
                                {t('common.discard')}
                            </Button>
                        </>
                    }
                />
            )}
        </Screen>
    )
}
