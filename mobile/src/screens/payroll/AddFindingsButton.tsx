import type { ListedStub } from '@staff/core/contract/payStub'
import { addAll } from '@staff/core/pay/answers'
import type { Month } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { useWrite } from '@/api/useWrite'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { DialogButton } from '@/components/DialogButton'
import { useFormats, useSharedWords } from '@/i18n/language'
import { DetailList } from '@/screens/stub/DetailList'

interface AddFindingsButtonProps {
    readonly storeId: string
    readonly month: Month
    readonly stubs: readonly ListedStub[]
}

/** Adds everyone's open findings that raise pay. Draws nothing while there are none. */
export function AddFindingsButton({
    storeId,
    month,
    stubs,
}: AddFindingsButtonProps): ReactNode {
    const { t } = useTranslation()
    const words = useSharedWords()
    const format = useFormats()
    const addFindings = useWrite('addRaisingFindings')
    const owed = stubs
        .map(({ id, name, version, state, findings }) => ({
            id,
            name,
            version,
            answers: state === 'draft' ? addAll(findings) : [],
        }))
        .filter(({ answers }) => answers.length > 0)
    if (owed.length === 0) return null
    return (
        <DialogButton
            mode="outlined"
            label={t('payroll.legal.addForAll', { count: owed.length })}
        >
            {(onClose) => (
                <ConfirmDialog
                    title={t('payroll.legal.title')}
                    text={t('payroll.legal.intro')}
                    confirmLabel={t('payroll.legal.addAll')}
                    onConfirm={() =>
                        addFindings({
                            storeId,
                            month,
                            versions: owed.map(({ version }) => version),
                        })
                    }
                    onClose={onClose}
                >
                    {owed.map(({ id, name, answers }) => (
                        <View key={id}>
                            <Text variant="titleSmall">{name}</Text>
                            <DetailList
                                details={answers.map(({ kind, amount }) => ({
                                    label: words(`pay.lines.${kind}`),
                                    value: format.won(amount),
                                }))}
                            />
                        </View>
                    ))}
                </ConfirmDialog>
            )}
        </DialogButton>
    )
}
