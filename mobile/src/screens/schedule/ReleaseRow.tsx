import type { ReleaseCause, ReleasedShift } from '@staff/core/contract/schedule'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useTask } from '@/api/useTask'
import { useWrite } from '@/api/useWrite'
import { Chips } from '@/components/Chips'
import { ColorRow } from '@/screens/shifts/ColorRow'
import { useShiftTimes } from '@/screens/shifts/useShiftTimes'

const CAUSES = ['dayOff', 'paidLeave', 'closed', 'planChanged'] as const

interface ReleaseRowProps {
    readonly release: ReleasedShift
}

/** A shift that was taken away. Why it was bears on pay, so the owner can correct that. */
export function ReleaseRow({ release }: ReleaseRowProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const timesOf = useShiftTimes()
    const change = useWrite('changeRelease')
    const task = useTask()
    const [isOpen, setOpen] = useState(false)
    const { id: releaseId, name, cause } = release
    return (
        <View>
            <ColorRow
                flush
                color={colors.outlineVariant}
                title={[t(`schedule.causes.${cause}`), name].join(' · ')}
                detail={timesOf(release)}
                icon="pencil-outline"
                onPress={() => {
                    setOpen(!isOpen)
                }}
            />
            {isOpen && (
                <Chips<(typeof CAUSES)[number] | ReleaseCause>
                    choices={CAUSES.map((value) => ({
                        value,
                        label: t(`schedule.causes.${value}`),
                    }))}
                    selected={[cause]}
                    onPress={(next) => {
                        if (next !== 'substitute')
                            task.start(() =>
                                change({
                                    releaseId,
                                    cause: next === 'planChanged' ? null : next,
                                }),
                            )
                    }}
                />
            )}
        </View>
    )
}
