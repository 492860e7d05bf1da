import type { Statement } from '@staff/core/contract/payStatement'
import { wordDeductions } from '@staff/core/pay/deductionWording'
import {
    differenceOf,
    footnotesOf,
    particularsOf,
    printedLines,
} from '@staff/core/pay/wording'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider, Text, useTheme } from 'react-native-paper'
import { layout } from '@/components/layout'
import { SectionTitle } from '@/components/SectionTitle'
import { useFormats, useLanguage, useSharedWords } from '@/i18n/language'
import { AmountRow } from './AmountRow'
import { DetailList } from './DetailList'
import { LineItem } from './LineItem'

interface StatementViewProps {
    readonly statement: Statement
    /** A draft's controls: a button for each section, and its own lines in place of the printed ones. */
    readonly editing?: Readonly<
        Record<
            'pay' | 'deductions' | 'particulars' | 'ownLines' | 'advances',
            ReactNode
        >
    >
}

export function StatementView({
    statement,
    editing,
}: StatementViewProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const words = useSharedWords()
    const language = useLanguage()
    const format = useFormats()
    const { deductionItems, gross, deductions, net } = statement
    return (
        <>
            <SectionTitle title={words('pay.statement.pay')}>
                {editing?.pay}
            </SectionTitle>
            {printedLines(statement, language).map((line, index) => {
                if (!('kind' in line))
                    return (
                        <AmountRow key={line.name} weight="quiet" {...line} />
                    )
                if (editing && line.kind === 'own') return null
                return (
                    <LineItem
                        key={`${line.kind}${index}`}
                        line={line}
                        statement={statement}
                    />
                )
            })}
            {editing?.ownLines}
            <Divider style={styles.divider} />
            <AmountRow
                weight="total"
                name={words('pay.statement.gross')}
                amount={format.won(gross)}
            />
            <SectionTitle title={words('pay.statement.deductions')}>
                {editing?.deductions}
            </SectionTitle>
            {wordDeductions(
                deductionItems.filter(
                    ({ kind }) => !(editing && kind === 'advance'),
                ),
                gross,
                language,
            ).map((item, index) => (
                <AmountRow key={`${item.name}${index}`} {...item} />
            ))}
            {editing?.advances}
            {deductionItems.length > 0 && <Divider style={styles.divider} />}
            <AmountRow
                weight="total"
                name={words('pay.statement.totalDeductions')}
                working={
                    deductionItems.length === 0
                        ? words('pay.statement.noDeductions')
                        : undefined
                }
                amount={format.won(deductions)}
            />
            <View
                style={[
                    styles.net,
                    { backgroundColor: colors.elevation.level2 },
                ]}
            >
                <AmountRow
                    weight="total"
                    name={words('pay.statement.net')}
                    amount={format.won(net)}
                />
                {differenceOf(statement, language).map(({ label, value }) => (
                    <AmountRow key={label} name={label} amount={value} />
                ))}
            </View>
            <SectionTitle title={t('stub.particulars')}>
                {editing?.particulars}
            </SectionTitle>
            <View style={layout.padded}>
                <DetailList details={particularsOf(statement, language)} />
                <Text
                    variant="bodySmall"
                    style={{ color: colors.onSurfaceVariant }}
                >
                    {footnotesOf(statement, language).join('\n')}
                </Text>
            </View>
        </>
    )
}

const styles = StyleSheet.create({
    divider: { marginHorizontal: 16 },
    net: { marginVertical: 8, paddingVertical: 4 },
})
