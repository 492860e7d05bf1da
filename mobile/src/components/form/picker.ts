export interface PickerButtonProps {
    readonly mode: 'date' | 'time'
    readonly label: string
    /** `YYYY-MM-DD` or `HH:MM`, as is the value picked. */
    readonly value: string
    readonly onPick: (value: string) => void
}

export const PICKER_ICONS = { date: 'calendar', time: 'clock-outline' }
