import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Text, useTheme } from 'react-native-paper'

interface FieldNoteProps {
    readonly error?: string
    readonly hint?: string
}

export function FieldNote({ error, hint }: FieldNoteProps): ReactNode {
    const { colors } = useTheme()
    if (!error && !hint) return null
    return (
        <Text
            role={error ? 'alert' : undefined}
            variant="bodySmall"
            style={[
                styles.note,
                { color: error ? colors.error : colors.onSurfaceVariant },
            ]}
        >
            {error ?? hint}
        </Text>
    )
}

const styles = StyleSheet.create({
    note: { marginTop: 4, marginHorizontal: 4 },
})
