import type { Line, Statement } from '@staff/core/contract/payStatement'
import { detailsOf, wordLine } from '@staff/core/pay/wording'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { useLanguage, useSharedWords } from '@/i18n/language'
import { AmountRow } from './AmountRow'
import { DetailList } from './DetailList'

interface LineItemProps {
    readonly line: Line
    readonly statement: Statement
    /** Off where the rule is on show already. */
    readonly withRule?: boolean
}

/** A line with its formula. It opens to its rule, and to its days or weeks. */
export function LineItem({
    line,
    statement,
    withRule = true,
}: LineItemProps): ReactNode {
    const { colors } = useTheme()
    const language = useLanguage()
    const words = useSharedWords()
    const [isOpen, setOpen] = useState(false)
    const worded = wordLine(line, statement, language)
    if (line.kind === 'own' || (!withRule && line.rows.length === 0))
        return <AmountRow {...worded} />
    const details = isOpen ? detailsOf(line, statement, language) : []
    return (
        <View>
            <TouchableRipple
                role="button"
                aria-expanded={isOpen}
                onPress={() => {
                    setOpen(!isOpen)
                }}
            >
                <AmountRow
                    {...worded}
                    weight={line.amount === 0 ? 'quiet' : 'usual'}
                    icon={isOpen ? 'chevron-up' : 'chevron-down'}
                />
            </TouchableRipple>
            {isOpen && (
                <View
                    style={[
                        styles.working,
                        { backgroundColor: colors.elevation.level2 },
                    ]}
                >
                    {withRule && (
                        <Text variant="bodySmall">
                            {words(`pay.rules.${line.kind}`)}
                        </Text>
                    )}
                    {details.length > 0 && (
                        <DetailList details={details} variant="bodySmall" />
                    )}
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    working: {
        marginHorizontal: 16,
        marginTop: 4,
        marginBottom: 8,
        padding: 12,
        borderRadius: 12,
        gap: 10,
    },
})
