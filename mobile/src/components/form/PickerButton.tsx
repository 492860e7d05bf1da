import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import DateTimePicker from 'react-native-modal-datetime-picker'
import { useTheme } from 'react-native-paper'
import { IconButton } from '../IconButton'
import { PICKER_ICONS, type PickerButtonProps } from './picker'

/** The picker works in the phone's zone, so only the digits on its face are carried over. */
function faceOf(picked: Date, mode: PickerButtonProps['mode']): string {
    const face = new Date(
        picked.getTime() - picked.getTimezoneOffset() * 60_000,
    ).toISOString()
    return mode === 'date' ? face.slice(0, 10) : face.slice(11, 16)
}

export function PickerButton({
    mode,
    label,
    value,
    onPick,
}: PickerButtonProps): ReactNode {
    const { t, i18n } = useTranslation()
    const { dark } = useTheme()
    const [open, setOpen] = useState(false)
    return (
        <>
            <IconButton
                icon={PICKER_ICONS[mode]}
                accessibilityLabel={label}
                onPress={() => {
                    setOpen(true)
                }}
            />
            <DateTimePicker
                isVisible={open}
                mode={mode}
                date={
                    new Date(
                        mode === 'date'
                            ? `${value}T12:00`
                            : `2001-01-01T${value}`,
                    )
                }
                locale={i18n.language}
                is24Hour
                isDarkModeEnabled={dark}
                themeVariant={dark ? 'dark' : 'light'}
                confirmTextIOS={t('common.save')}
                cancelTextIOS={t('common.cancel')}
                onCancel={() => {
                    setOpen(false)
                }}
                onConfirm={(picked) => {
                    setOpen(false)
                    onPick(faceOf(picked, mode))
                }}
            />
        </>
    )
}
