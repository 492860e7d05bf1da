import type { ShiftType } from '@staff/core/contract/schedule'
import { spanOn } from '@staff/core/time/interval'
import type { ReactNode } from 'react'
import { useToday } from '@/state/useNow'
import { ColorRow, type RowProps } from '@/screens/shifts/ColorRow'
import { useShiftTimes } from '@/screens/shifts/useShiftTimes'

interface ShiftTypeRowProps extends RowProps {
    readonly type: ShiftType
}

export function ShiftTypeRow({ type, ...row }: ShiftTypeRowProps): ReactNode {
    const timesOf = useShiftTimes()
    const span = spanOn(useToday(), type.start, type.end)
    return (
        <ColorRow
            {...row}
            color={type.color}
            title={type.name}
            detail={timesOf({ ...span, breakMin: type.breakMin })}
        />
    )
}
