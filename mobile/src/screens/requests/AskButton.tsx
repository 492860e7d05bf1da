import type { MyMembership } from '@staff/core/contract/account'
import type { Shift } from '@staff/core/contract/schedule'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { Button } from '@/components/Button'
import { AppDialog } from '@/components/AppDialog'
import { Loaded } from '@/components/Loaded'
import { WriteButton } from '@/components/WriteButton'
import { ShiftRow } from '@/screens/shifts/ShiftRow'
import { RequestDialog } from './RequestDialog'
import { useOwnShifts } from './useOwnShifts'

interface AskButtonProps {
    readonly membership: MyMembership
}

interface AskDialogProps extends AskButtonProps {
    readonly onClose: () => void
}

/** Chooses the shift, then shows the request form for it. */
function AskDialog({ membership, onClose }: AskDialogProps): ReactNode {
    const { t } = useTranslation()
    const { query, canAskAbout } = useOwnShifts(membership)
    const [chosen, setChosen] = useState<Shift>()
    if (chosen) return <RequestDialog shift={chosen} onClose={onClose} />

    const row = (shift: Shift): ReactNode => (
        <ShiftRow
            key={shift.id}
            flush
            shift={shift}
            icon="chevron-right"
            onPress={() => {
                setChosen(shift)
            }}
        />
    )
    return (
        <AppDialog
            title={t('requests.whichShift')}
            onClose={onClose}
            actions={<Button onPress={onClose}>{t('common.cancel')}</Button>}
        >
            <Loaded query={query}>
                {({ shifts }) =>
                    shifts.some(canAskAbout) ? (
                        <View>{shifts.filter(canAskAbout).map(row)}</View>
                    ) : (
                        <Text variant="bodyMedium">
                            {t('requests.noShift')}
                        </Text>
                    )
                }
            </Loaded>
        </AppDialog>
    )
}

export function AskButton({ membership }: AskButtonProps): ReactNode {
    const { t } = useTranslation()
    const [open, setOpen] = useState(false)
    return (
        <>
            <WriteButton
                mode="contained"
                onPress={() => {
                    setOpen(true)
                }}
            >
                {t('requests.ask')}
            </WriteButton>
            {open && (
                <AskDialog
                    membership={membership}
                    onClose={() => {
                        setOpen(false)
                    }}
                />
            )}
        </>
    )
}
