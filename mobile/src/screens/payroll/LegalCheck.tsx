import type { Answer, Finding } from '@staff/core/contract/payDraft'
import type { StubReview } from '@staff/core/contract/payStub'
import { addAll } from '@staff/core/pay/answers'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card, Icon, Text, useTheme } from 'react-native-paper'
import { useWrite } from '@/api/useWrite'
import { Callout } from '@/components/Callout'
import { layout } from '@/components/layout'
import { SectionTitle } from '@/components/SectionTitle'
import { useFormats, useSharedWords } from '@/i18n/language'
import { LineItem } from '../stub/LineItem'
import { TaskButton } from '@/components/TaskButton'

interface StubProps {
    readonly stub: StubReview
}

interface FindingProps extends StubProps {
    readonly finding: Finding
}

function FindingItem({ stub, finding }: FindingProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const words = useSharedWords()
    const format = useFormats()
    const adjust = useWrite('adjustDraft')
    const { kind, amount, answer } = finding
    const give = (given: Answer) => () =>
        adjust({ stubId: stub.id, answers: [{ kind, amount, answer: given }] })

    if (answer !== 'open') {
        const color =
            answer === 'added' ? colors.secondary : colors.onSurfaceVariant
        return (
            <View style={[layout.row, styles.answered]}>
                <Icon
                    source={
                        answer === 'added'
                            ? 'check-circle-outline'
                            : 'minus-circle-outline'
                    }
                    size={20}
                    color={color}
                />
                <View style={layout.grow}>
                    <Text variant="bodyMedium">
                        {words(`pay.lines.${kind}`)}
                    </Text>
                    <Text variant="bodySmall" style={{ color }}>
                        {[
                            format.won(amount),
                            t(`payroll.legal.${answer}`),
                        ].join(' · ')}
                    </Text>
                </View>
                {answer === 'added' && amount > 0 ? (
                    <TaskButton
                        label={t('payroll.legal.remove')}
                        work={give('dismissed')}
                    />
                ) : (
                    <TaskButton
                        label={t(
                            amount > 0 ? 'payroll.legal.add' : 'common.undo',
                        )}
                        work={give(amount > 0 ? 'added' : 'open')}
                    />
                )}
            </View>
        )
    }
    return (
        <Card mode="outlined" style={layout.card}>
            <LineItem
                line={finding}
                statement={stub.statement}
                withRule={false}
            />
            <View style={styles.question}>
                <Text variant="bodySmall">{words(`pay.rules.${kind}`)}</Text>
                <View style={layout.actions}>
                    <TaskButton
                        label={t('payroll.legal.dismiss')}
                        work={give('dismissed')}
                    />
                    <TaskButton
                        mode="contained-tonal"
                        label={t(
                            amount > 0
                                ? 'payroll.legal.add'
                                : 'payroll.legal.takeOff',
                        )}
                        work={give('added')}
                    />
                </View>
            </View>
        </Card>
    )
}

function LowWageNotice({ stub }: StubProps): ReactNode {
    const { t } = useTranslation()
    const adjust = useWrite('adjustDraft')
    const { lowWage } = stub
    if (!lowWage) return null
    const { added, shortfall } = lowWage
    const text = [
        t(added ? 'payroll.legal.toppedUp' : 'payroll.legal.lowWage', lowWage),
        lowWage.salaryHours !== null && t('payroll.legal.salaryHours', lowWage),
    ]
    return (
        <Callout
            tone={added ? 'info' : 'warning'}
            text={text.filter(Boolean).join(' ')}
        >
            {(added || shortfall > 0) && (
                <TaskButton
                    label={t(
                        added ? 'common.undo' : 'payroll.legal.addShortfall',
                    )}
                    work={() =>
                        adjust({ stubId: stub.id, minimumWageAdded: !added })
                    }
                />
            )}
        </Callout>
    )
}

/** What the law may owe beyond the five lines, for the owner to add or dismiss. */
export function LegalCheck({ stub }: StubProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const adjust = useWrite('adjustDraft')
    const { findings, lowWage } = stub
    const answers = addAll(findings)
    const isClear = findings.length === 0 && !lowWage
    return (
        <>
            <SectionTitle title={t('payroll.legal.title')}>
                {answers.length > 0 && (
                    <TaskButton
                        label={t('payroll.legal.addAll')}
                        work={() => adjust({ stubId: stub.id, answers })}
                    />
                )}
            </SectionTitle>
            {(isClear || stub.waitsFor.includes('unansweredFinding')) && (
                <Text
                    variant="bodyMedium"
                    style={[styles.intro, { color: colors.onSurfaceVariant }]}
                >
                    {t(isClear ? 'payroll.legal.clear' : 'payroll.legal.intro')}
                </Text>
            )}
            {findings.map((finding) => (
                <FindingItem key={finding.kind} stub={stub} finding={finding} />
            ))}
            {lowWage && (
                <View style={layout.padded}>
                    <LowWageNotice stub={stub} />
                </View>
            )}
            <Text
                variant="bodySmall"
                style={[styles.intro, { color: colors.onSurfaceVariant }]}
            >
                {t('payroll.legal.notCovered')}
            </Text>
        </>
    )
}

const styles = StyleSheet.create({
    intro: { paddingHorizontal: 16 },
    answered: { paddingLeft: 16, paddingRight: 8, paddingVertical: 4 },
    question: { paddingHorizontal: 16, paddingBottom: 12, gap: 8 },
})
