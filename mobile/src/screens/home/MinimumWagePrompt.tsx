import type { OwnerHome } from '@staff/core/contract/home'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { useWrite } from '@/api/useWrite'
import { Callout } from '@/components/Callout'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { DialogButton } from '@/components/DialogButton'
import { layout } from '@/components/layout'
import { report } from '@/state/snackbar'
import { useStoreLabel } from './ownerStores'

interface MinimumWagePromptProps {
    readonly below: OwnerHome['belowMinimum'][number]
}

export function MinimumWagePrompt({
    below,
}: MinimumWagePromptProps): ReactNode {
    const { t } = useTranslation()
    const raise = useWrite('raiseToMinimum')
    const { storeId, year, minimum, names } = below
    const storeName = useStoreLabel()(storeId)
    return (
        <View style={layout.padded}>
            <Callout
                tone="warning"
                text={[
                    storeName,
                    t('home.minimum.below', {
                        year,
                        minimum,
                        count: names.length,
                    }),
                ]
                    .filter(Boolean)
                    .join(' · ')}
            >
                <DialogButton mode="contained" label={t('home.minimum.raise')}>
                    {(onClose) => (
                        <ConfirmDialog
                            title={t('home.minimum.title', { minimum })}
                            text={t('home.minimum.text', { year })}
                            confirmLabel={t('home.minimum.confirm')}
                            onConfirm={async () => {
                                report(
                                    t('home.minimum.done', {
                                        count: (await raise({ storeId, year }))
                                            .raised,
                                    }),
                                )
                            }}
                            onClose={onClose}
                        >
                            <Text variant="titleSmall">{names.join(', ')}</Text>
                        </ConfirmDialog>
                    )}
                </DialogButton>
            </Callout>
        </View>
    )
}
