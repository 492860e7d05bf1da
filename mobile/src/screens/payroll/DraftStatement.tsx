import type { StubReview } from '@staff/core/contract/payStub'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { TouchableRipple } from 'react-native-paper'
import { useWrite } from '@/api/useWrite'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { DialogButton } from '@/components/DialogButton'
import { useFormats } from '@/i18n/language'
import { useOffline } from '@/state/connection'
import { AmountRow } from '../stub/AmountRow'
import { StatementView } from '../stub/StatementView'
import { AnsweredDays } from './DayQuestions'
import { DeductionsDialog, LineDialog, PayDateDialog } from './DraftDialogs'

interface StubProps {
    readonly stub: StubReview
}

function OwnLines({
    stub,
    advances = false,
}: StubProps & { readonly advances?: boolean }): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const offline = useOffline()
    const removeLine = useWrite('removeStubLine')
    const ownLines = stub.choices.ownLines.filter(
        ({ type }) => (type === 'advance') === advances,
    )
    const [removing, setRemoving] = useState<(typeof ownLines)[number]>()
    return (
        <>
            {ownLines.map((line) => (
                <TouchableRipple
                    key={line.key}
                    role="button"
                    accessibilityLabel={t('payroll.line.remove', line)}
                    disabled={offline}
                    onPress={() => {
                        setRemoving(line)
                    }}
                >
                    <AmountRow
                        name={line.name}
                        amount={format.won(
                            advances ? Math.abs(line.amount) : line.amount,
                        )}
                        working={
                            line.type === 'pay'
                                ? undefined
                                : t(`payroll.line.${line.type}`)
                        }
                        icon="delete-outline"
                    />
                </TouchableRipple>
            ))}
            {removing && (
                <ConfirmDialog
                    title={t('payroll.line.removeTitle')}
                    text={`${removing.name} · ${format.won(removing.amount)}`}
                    confirmLabel={t('common.delete')}
                    onConfirm={() =>
                        removeLine({ stubId: stub.id, key: removing.key })
                    }
                    onClose={() => {
                        setRemoving(undefined)
                    }}
                />
            )}
        </>
    )
}

/** The statement as the worker will get it, with the owner's means to change it. */
export function DraftStatement({ stub }: StubProps): ReactNode {
    const { t } = useTranslation()

    return (
        <>
            <StatementView
                statement={stub.statement}
                editing={{
                    ownLines: <OwnLines stub={stub} />,
                    advances: <OwnLines stub={stub} advances />,
                    pay: (
                        <DialogButton label={t('payroll.line.add')}>
                            {(onClose) => (
                                <LineDialog stub={stub} onClose={onClose} />
                            )}
                        </DialogButton>
                    ),
                    deductions: (
                        <DialogButton label={t('payroll.realDeductions.open')}>
                            {(onClose) => (
                                <DeductionsDialog
                                    stub={stub}
                                    onClose={onClose}
                                />
                            )}
                        </DialogButton>
                    ),
                    particulars: (
                        <DialogButton label={t('payroll.payDate.change')}>
                            {(onClose) => (
                                <PayDateDialog stub={stub} onClose={onClose} />
                            )}
                        </DialogButton>
                    ),
                }}
            />
            <AnsweredDays stub={stub} />
        </>
    )
}
