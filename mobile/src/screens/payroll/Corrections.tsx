import type { StubReview } from '@staff/core/contract/payStub'
import { stillToPay } from '@staff/core/pay/paidSoFar'
import { dayOf } from '@staff/core/time/seoul'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useWrite } from '@/api/useWrite'
import { Button } from '@/components/Button'
import { Callout } from '@/components/Callout'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { DialogButton } from '@/components/DialogButton'
import { layout } from '@/components/layout'
import { TaskButton } from '@/components/TaskButton'
import { useSharedWords } from '@/i18n/language'
import { PaidSoFarDialog } from './DraftDialogs'

interface StubProps {
    readonly stub: StubReview
}

/** A stub and its correction take each other's place, so that Back leads to the month. */
function turnTo(stubId: string): void {
    router.replace(`/owner/stub/${stubId}`)
}

interface TurnButtonProps {
    readonly stubId: string | null
    readonly label: string
}

function TurnButton({ stubId, label }: TurnButtonProps): ReactNode {
    if (stubId === null) return null
    return (
        <Button
            onPress={() => {
                turnTo(stubId)
            }}
        >
            {label}
        </Button>
    )
}

/** For a draft that corrects a sent stub. */
export function CorrectionNotice({ stub }: StubProps): ReactNode {
    const { t } = useTranslation()
    const discard = useWrite('discardCorrection')
    const { id: stubId, correctsId } = stub
    if (correctsId === null) return null
    return (
        <View style={layout.padded}>
            <Callout
                tone="info"
                text={t('payroll.correction.draft', {
                    paidSoFar: stub.paidSoFar,
                    toPay: stillToPay(stub),
                })}
            >
                <DialogButton label={t('payroll.correction.changePaid')}>
                    {(onClose) => (
                        <PaidSoFarDialog stub={stub} onClose={onClose} />
                    )}
                </DialogButton>
                <TurnButton
                    stubId={correctsId}
                    label={t('payroll.correction.openEarlier')}
                />
                <DialogButton label={t('payroll.correction.discard')}>
                    {(onClose) => (
                        <ConfirmDialog
                            title={t('payroll.correction.discardTitle')}
                            text={t('payroll.correction.discardText')}
                            confirmLabel={t('payroll.correction.discard')}
                            onConfirm={async () => {
                                await discard({ stubId })
                                turnTo(correctsId)
                            }}
                            onClose={onClose}
                        />
                    )}
                </DialogButton>
            </Callout>
        </View>
    )
}

function SettleButton({ stub }: StubProps): ReactNode {
    const { t } = useTranslation()
    const settle = useWrite('settleStub')
    return (
        <DialogButton label={t('payroll.correction.settled')}>
            {(onClose) => (
                <ConfirmDialog
                    title={t('payroll.correction.settleTitle')}
                    text={t('payroll.correction.settleText')}
                    confirmLabel={t('payroll.correction.settled')}
                    onConfirm={() =>
                        settle({ stubId: stub.id, version: stub.version })
                    }
                    onClose={onClose}
                />
            )}
        </DialogButton>
    )
}

function driftKey(difference: number): 'same' | 'more' | 'less' {
    if (difference === 0) return 'same'
    return difference > 0 ? 'more' : 'less'
}

/** What has happened to a sent stub since, and the way to correct it. */
export function SentNotice({ stub }: StubProps): ReactNode {
    const { t } = useTranslation()
    const words = useSharedWords()
    const correct = useWrite('correctStub')
    const {
        id: stubId,
        correctionId,
        correctsId,
        supersededAt,
        outOfDateBy,
    } = stub
    const earlier = (
        <TurnButton
            stubId={correctsId}
            label={t('payroll.correction.openEarlier')}
        />
    )
    const startCorrection = async (): Promise<void> => {
        turnTo((await correct({ stubId })).id)
    }

    if (correctionId !== null) {
        const text =
            supersededAt === null
                ? t('payroll.correction.underWay')
                : words('pay.statement.superseded', {
                      date: dayOf(supersededAt),
                  })
        return (
            <View style={layout.padded}>
                <Callout tone="info" text={text}>
                    {earlier}
                    <TurnButton
                        stubId={correctionId}
                        label={t('payroll.correction.open')}
                    />
                </Callout>
            </View>
        )
    }
    if (outOfDateBy === null) {
        return (
            <View style={[layout.wrap, styles.buttons]}>
                {earlier}
                <TaskButton
                    mode="outlined"
                    label={t('payroll.correction.start')}
                    work={startCorrection}
                />
            </View>
        )
    }
    return (
        <View style={layout.padded}>
            <Callout
                tone="warning"
                text={t(
                    `payroll.correction.${driftKey(outOfDateBy - stub.settled)}`,
                    { difference: Math.abs(outOfDateBy - stub.settled) },
                )}
            >
                <SettleButton stub={stub} />
                <TaskButton
                    mode="contained"
                    label={t('payroll.correction.start')}
                    work={startCorrection}
                />
            </Callout>
        </View>
    )
}

const styles = StyleSheet.create({
    buttons: { justifyContent: 'flex-end', paddingHorizontal: 16 },
})
