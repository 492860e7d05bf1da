import type { Shift, ShiftType } from '@staff/core/contract/schedule'
import type { UseQueryResult } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button, IconButton } from 'react-native-paper'
import { messageOf } from '@/api/apiError'
import { useWrite } from '@/api/useWrite'
import { AppDialog } from '@/components/AppDialog'
import { Callout } from '@/components/Callout'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { SectionTitle } from '@/components/SectionTitle'
import { useOffline } from '@/state/connection'
import { ShiftDialog } from '@/screens/shifts/ShiftDialog'
import { ShiftRow } from '@/screens/shifts/ShiftRow'
import { ShiftTypeRow } from './ShiftTypeRow'
import type { Cell } from './WeekGrid'

interface NoTypesPromptProps {
    readonly onLeave?: () => void
}

export function NoTypesPrompt({ onLeave }: NoTypesPromptProps): ReactNode {
    const { t } = useTranslation()
    return (
        <Callout tone="info" text={t('schedule.grid.noTypes')}>
            <Button
                onPress={() => {
                    onLeave?.()
                    router.push('/owner/shift-types')
                }}
            >
                {t('schedule.grid.addTypes')}
            </Button>
        </Callout>
    )
}

interface CellDialogProps {
    readonly cell: Cell
    /** Those of the whole week. */
    readonly shifts: readonly Shift[]
    readonly types: UseQueryResult<ShiftType[]>
    readonly onClose: () => void
}

/** One member's day: its shifts to change, and the types to add with one tap. */
export function CellDialog({
    cell: { member, date },
    shifts,
    types,
    onClose,
}: CellDialogProps): ReactNode {
    const { t } = useTranslation()
    const assign = useWrite('assignShift')
    const remove = useWrite('removeShift')
    const [changing, setChanging] = useState<Shift>()
    const [pending, setPending] = useState(false)
    const [failure, setFailure] = useState<string>()
    const disabled = useOffline() || pending
    if (changing) return <ShiftDialog shift={changing} onClose={onClose} />

    function closeAfter(write: Promise<unknown>): void {
        setPending(true)
        write.then(onClose, (error: unknown) => {
            setFailure(messageOf(error))
            setPending(false)
        })
    }

    const held = shifts.filter(
        (shift) => shift.membershipId === member.id && shift.date === date,
    )
    const heldRow = (shift: Shift): ReactNode => (
        <View key={shift.id} style={layout.row}>
            <View style={layout.grow}>
                <ShiftRow
                    flush
                    shift={shift}
                    title={shift.name}
                    icon="pencil-outline"
                    onPress={() => {
                        setChanging(shift)
                    }}
                />
            </View>
            {!shift.published && (
                <IconButton
                    icon="delete-outline"
                    accessibilityLabel={t('schedule.grid.removeDraft', {
                        name: shift.name,
                    })}
                    disabled={disabled}
                    onPress={() => {
                        closeAfter(remove({ shiftId: shift.id }))
                    }}
                />
            )}
        </View>
    )
    const typeRow = (type: ShiftType): ReactNode => (
        <ShiftTypeRow
            key={type.id}
            flush
            type={type}
            icon="plus"
            disabled={disabled}
            onPress={() => {
                const membershipId = member.id
                closeAfter(assign({ membershipId, shiftTypeId: type.id, date }))
            }}
        />
    )

    return (
        <AppDialog
            title={t('schedule.grid.cell', { name: member.name, date })}
            onClose={onClose}
            actions={<Button onPress={onClose}>{t('common.close')}</Button>}
        >
            <View>
                {held.map(heldRow)}
                <SectionTitle flush title={t('schedule.grid.addShift')} />
                {failure !== undefined && (
                    <Callout tone="error" text={failure} />
                )}
                <Loaded query={types}>
                    {(all) =>
                        all.length > 0 ? (
                            all.map(typeRow)
                        ) : (
                            <NoTypesPrompt onLeave={onClose} />
                        )
                    }
                </Loaded>
            </View>
        </AppDialog>
    )
}
