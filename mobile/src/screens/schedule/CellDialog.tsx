import type {
    ReleasedShift,
    Shift,
    ShiftType,
    WeekSchedule,
} from '@staff/core/contract/schedule'
import type { UseQueryResult } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { isRefusal } from '@/api/apiError'
import { useFailure } from '@/api/useFailure'
import { useWrite } from '@/api/useWrite'
import { AppDialog } from '@/components/AppDialog'
import { Button } from '@/components/Button'
import { Callout } from '@/components/Callout'
import { IconButton } from '@/components/IconButton'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { SectionTitle } from '@/components/SectionTitle'
import { WriteButton } from '@/components/WriteButton'
import { ShiftDialog } from '@/screens/shifts/ShiftDialog'
import { ShiftRow } from '@/screens/shifts/ShiftRow'
import { useOffline } from '@/state/connection'
import type { Cell } from './MemberRow'
import { ReleaseRow } from './ReleaseRow'
import { ShiftTypeRow } from './ShiftTypeRow'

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
    readonly schedule: WeekSchedule
    readonly types: UseQueryResult<ShiftType[]>
    readonly onClose: () => void
}

/** One member's day: its shifts to change, and the types to add with one tap. */
export function CellDialog({
    cell: { member, date },
    schedule: { shifts, released, requestedShiftIds },
    types,
    onClose,
}: CellDialogProps): ReactNode {
    const { t } = useTranslation()
    const assign = useWrite('assignShift')
    const remove = useWrite('removeShift')
    const [changing, setChanging] = useState<Shift>()
    const [pending, setPending] = useState(false)
    const [failure, setFailure] = useFailure()
    // The server asks before it puts a shift over an approved day off.
    const [asked, setAsked] = useState<{ text: string; shiftTypeId: string }>()
    const disabled = useOffline() || pending
    if (changing) return <ShiftDialog shift={changing} onClose={onClose} />

    function closeAfter(write: Promise<unknown>, shiftTypeId = ''): void {
        setPending(true)
        setAsked(undefined)
        write.then(onClose, (error: unknown) => {
            const isAsked =
                isRefusal(error) && error.reply?.confirmable === true
            if (isAsked) setAsked({ text: error.message, shiftTypeId })
            setFailure(isAsked ? null : error)
            setPending(false)
        })
    }

    function add(shiftTypeId: string, confirmed?: boolean): void {
        closeAfter(
            assign({ membershipId: member.id, shiftTypeId, date, confirmed }),
            shiftTypeId,
        )
    }

    const isHere = (shift: Shift | ReleasedShift): boolean =>
        shift.membershipId === member.id && shift.date === date
    const heldRow = (shift: Shift): ReactNode => (
        <View key={shift.id} style={layout.row}>
            <View style={layout.grow}>
                <ShiftRow
                    flush
                    shift={shift}
                    title={shift.name}
                    note={
                        requestedShiftIds.includes(shift.id)
                            ? t('requests.requested')
                            : undefined
                    }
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
                add(type.id)
            }}
        />
    )

    return (
        <AppDialog
            title={t('schedule.grid.cell', { name: member.name, date })}
            onClose={onClose}
            busy={pending}
            notice={
                asked ? (
                    <Callout urgent tone="warning" text={asked.text}>
                        <WriteButton
                            onPress={() => {
                                add(asked.shiftTypeId, true)
                            }}
                        >
                            {t('schedule.grid.addAnyway')}
                        </WriteButton>
                    </Callout>
                ) : (
                    failure && <Callout tone="error" text={failure.text} />
                )
            }
            actions={
                <Button disabled={pending} onPress={onClose}>
                    {t('common.close')}
                </Button>
            }
        >
            <View>
                {shifts.filter(isHere).map(heldRow)}
                {released.filter(isHere).map((release) => (
                    <ReleaseRow key={release.id} release={release} />
                ))}
                <SectionTitle flush title={t('schedule.grid.addShift')} />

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
