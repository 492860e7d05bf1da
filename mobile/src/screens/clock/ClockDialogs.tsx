import { openSettings } from 'expo-linking'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'
import { Text } from 'react-native-paper'
import { isLost, isRefusal, messageOf } from '@/api/apiError'
import { AppDialog } from '@/components/AppDialog'
import { Button } from '@/components/Button'
import { layout } from '@/components/layout'
import { WriteButton } from '@/components/WriteButton'
import { useMe } from '@/context/me'
import { useOffline } from '@/state/connection'
import { AnswerDialog } from './AnswerDialog'
import type { ClockFlow, ClockStep } from './useClockFlow'

export interface WaysForward {
    /** Given when the store has QR on. */
    readonly onScan?: () => void
    readonly onForgot?: () => void
}

interface ClockDialogsProps extends WaysForward {
    readonly flow: ClockFlow
}

interface StepProps<Name> extends ClockDialogsProps {
    readonly step: Extract<ClockStep, { name: Name }>
}

function ConsentDialog({ flow, step }: StepProps<'consent'>): ReactNode {
    const { t } = useTranslation()
    return (
        <AppDialog
            title={t('clock.consent.title')}
            onClose={flow.close}
            actions={[false, true].map((agreed) => (
                <Button
                    key={String(agreed)}
                    mode={agreed ? 'contained' : 'text'}
                    onPress={() => {
                        flow.answerConsent(step.intent, agreed)
                    }}
                >
                    {t(
                        agreed
                            ? 'clock.consent.agree'
                            : 'clock.consent.decline',
                    )}
                </Button>
            ))}
        >
            <Text variant="bodyMedium">{t('clock.consent.text')}</Text>
        </AppDialog>
    )
}

function NoLocationDialog({
    flow,
    step,
    onScan,
}: StepProps<'noLocation'>): ReactNode {
    const { t } = useTranslation()
    const { intent, obstacle } = step
    const hasSettings = obstacle !== 'declined' && Platform.OS !== 'web'
    return (
        <AppDialog
            title={t(`clock.${obstacle}.title`)}
            onClose={flow.close}
            actions={<Button onPress={flow.close}>{t('common.cancel')}</Button>}
        >
            <Text variant="bodyMedium">{t(`clock.${obstacle}.text`)}</Text>
            <View style={layout.column}>
                {hasSettings && (
                    <Button
                        mode="contained"
                        onPress={() => {
                            flow.close()
                            void openSettings()
                        }}
                    >
                        {t('clock.openSettings')}
                    </Button>
                )}
                {onScan && (
                    <Button mode="contained-tonal" onPress={onScan}>
                        {t('clock.scan')}
                    </Button>
                )}
                <WriteButton
                    mode="outlined"
                    onPress={() => {
                        flow.goOnWithoutLocation(intent)
                    }}
                >
                    {t('clock.goOn')}
                </WriteButton>
            </View>
            <Text variant="bodySmall">{t('clock.goOnHint')}</Text>
        </AppDialog>
    )
}

function FailureDialog({ flow, step }: StepProps<'failed'>): ReactNode {
    const { t } = useTranslation()
    const { error, press } = step
    const wasOffline = useOffline() && isLost(error)
    const otherTitle = isRefusal(error) ? 'clock.notRecorded' : 'clock.noAnswer'
    return (
        <AppDialog
            title={t(
                wasOffline ? `clock.connect.${press.intent.kind}` : otherTitle,
            )}
            onClose={flow.close}
            actions={
                <>
                    <Button onPress={flow.close}>{t('common.close')}</Button>
                    {!isRefusal(error) && (
                        <WriteButton
                            mode="contained"
                            onPress={() => {
                                flow.retry(press)
                            }}
                        >
                            {t('common.retry')}
                        </WriteButton>
                    )}
                </>
            }
        >
            <Text variant="bodyMedium">
                {wasOffline ? t('clock.nothingQueued') : messageOf(error)}
            </Text>
        </AppDialog>
    )
}

/** Whatever the flow has to ask or tell. */
export function ClockDialogs(props: ClockDialogsProps): ReactNode {
    const { flow, onScan, onForgot } = props
    const { step } = flow
    const { memberships } = useMe()
    switch (step.name) {
        case 'consent':
            return <ConsentDialog {...props} step={step} />
        case 'noLocation':
            return <NoLocationDialog {...props} step={step} />
        case 'failed':
            return <FailureDialog {...props} step={step} />
        case 'answered':
            return (
                <AnswerDialog
                    reply={step.reply}
                    storeName={
                        memberships.find(
                            ({ storeId }) => storeId === step.storeId,
                        )?.storeName ?? ''
                    }
                    onScan={onScan}
                    onForgot={onForgot}
                    onClose={flow.close}
                />
            )
        default:
            return null
    }
}
