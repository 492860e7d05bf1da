import type { StubReview } from '@staff/core/contract/payStub'
import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useRead } from '@/api/useRead'
import { useWrite } from '@/api/useWrite'
import { Loaded } from '@/components/Loaded'
import { Screen } from '@/components/Screen'
import { WriteButton } from '@/components/WriteButton'
import { useFormats } from '@/i18n/language'
import { SeveranceSection } from '@/screens/staff/SeveranceSection'
import { report } from '@/state/snackbar'
import { PayCard } from '../stub/PayCard'
import { PdfButtons } from '../stub/PdfButtons'
import { StatementView } from '../stub/StatementView'
import { CorrectionNotice, SentNotice } from './Corrections'
import { DraftNotes } from './DraftNotes'
import { DraftStatement } from './DraftStatement'
import { LegalCheck } from './LegalCheck'
import { SendDialog } from './SendDialog'
import { useStubLook } from './stubLook'
import { ToSettle } from './ToSettle'

interface StubProps {
    readonly stub: StubReview
}

function SendButton({ stub }: StubProps): ReactNode {
    const { t } = useTranslation()
    const sendStub = useWrite('sendStub')
    const [isOpen, setOpen] = useState(false)
    return (
        <>
            <WriteButton
                mode="contained"
                icon="send"
                accessibilityLabel={t('payroll.send.one')}
                disabled={stub.waitsFor.length > 0}
                onPress={() => {
                    setOpen(true)
                }}
            >
                {t('payroll.send.one')}
            </WriteButton>
            {isOpen && (
                <SendDialog
                    stubs={[{ ...stub, name: stub.statement.worker.name }]}
                    onSend={async ([shown]) => {
                        await sendStub({
                            stubId: stub.id,
                            version: shown?.version,
                        })
                        report(t('payroll.send.done', { count: 1 }))
                    }}
                    onClose={() => {
                        setOpen(false)
                    }}
                />
            )}
        </>
    )
}

function Review({ stub }: StubProps): ReactNode {
    const format = useFormats()
    const { status, tone } = useStubLook()(stub)
    return (
        <>
            <PayCard
                totals={stub}
                status={`${format.month(stub.month)} · ${status}`}
                statusTone={tone}
            />
            {stub.state === 'sent' ? (
                <>
                    <SentNotice stub={stub} />
                    <StatementView statement={stub.statement} />
                </>
            ) : (
                <>
                    <CorrectionNotice stub={stub} />
                    <ToSettle stub={stub} />
                    {stub.hasSeverance && (
                        <SeveranceSection membershipId={stub.membershipId} />
                    )}
                    <LegalCheck stub={stub} />
                    <DraftNotes stub={stub} />
                    <DraftStatement stub={stub} />
                </>
            )}
        </>
    )
}

/** One stub for the owner: a draft to settle and send, or a sent one to export or correct. */
export function ReviewScreen(): ReactNode {
    const { t } = useTranslation()
    const { stubId } = useLocalSearchParams<{ stubId: string }>()
    const query = useRead('reviewStub', { stubId })
    const { data } = query
    return (
        <Screen
            title={data?.statement.worker.name ?? t('stub.title')}
            footer={
                data &&
                (data.state === 'sent' ? (
                    <PdfButtons stub={data} />
                ) : (
                    <SendButton stub={data} />
                ))
            }
        >
            <Loaded query={query}>{(stub) => <Review stub={stub} />}</Loaded>
        </Screen>
    )
}
