import { useRef, type CSSProperties, type ReactNode } from 'react'
import { View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { IconButton } from '../IconButton'
import { PICKER_ICONS, type PickerButtonProps } from './picker'

/** Opens the browser's own picker, from an input that is never seen. */
export function PickerButton({
    mode,
    label,
    value,
    onPick,
}: PickerButtonProps): ReactNode {
    const { dark } = useTheme()
    const input = useRef<HTMLInputElement>(null)
    return (
        <View>
            <input
                ref={input}
                type={mode}
                value={value}
                aria-hidden
                tabIndex={-1}
                style={{ ...unseen, colorScheme: dark ? 'dark' : 'light' }}
                onChange={(event) => {
                    onPick(event.target.value)
                }}
            />
            <IconButton
                icon={PICKER_ICONS[mode]}
                accessibilityLabel={label}
                onPress={() => input.current?.showPicker()}
            />
        </View>
    )
}

const unseen: CSSProperties = {
    position: 'absolute',
    bottom: 0,
    width: 1,
    height: 1,
    opacity: 0,
    pointerEvents: 'none',
}
