import { useIsFocused, useNavigation } from 'expo-router'
import {
    usePreventRemove,
    type NavigationAction,
} from 'expo-router/react-navigation'
import { useEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { FormStatus } from '@/api/useApiForm'
import { report } from '@/state/snackbar'
import { AppDialog } from '../AppDialog'
import { Button } from '../Button'
import { layout } from '../layout'
import { Screen } from '../Screen'
import { FormNotice } from './FormNotice'
import { SubmitButton } from './SubmitButton'

interface FormScreenProps {
    readonly title: string
    readonly form: FormStatus
    /** Leaves the screen once it is saved and in front. Any other way out asks first. */
    readonly leave?: () => void
    readonly submitLabel?: string
    readonly children: ReactNode
}

export function FormScreen({
    title,
    form,
    leave,
    submitLabel,
    children,
}: FormScreenProps): ReactNode {
    const { t } = useTranslation()
    const navigation = useNavigation()
    const [leaving, setLeaving] = useState<NavigationAction | null>(null)
    const isDone = useIsFocused() && form.saved
    usePreventRemove(
        (form.dirty || form.pending) && !form.saved,
        ({ data }) => {
            if (form.pending) report(t('common.stillSaving'))
            else setLeaving(data.action)
        },
    )
    useEffect(() => {
        if (isDone) leave?.()
    }, [isDone, leave])
    const stay = (): void => {
        setLeaving(null)
    }

    return (
        <Screen
            title={title}
            footer={
                <>
                    <FormNotice form={form} />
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
