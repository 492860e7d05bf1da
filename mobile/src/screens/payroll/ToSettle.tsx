import type { StubReview } from '@staff/core/contract/payStub'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { SectionTitle } from '@/components/SectionTitle'
import { CorrectionCard } from '@/screens/attendance/CorrectionCard'
import { ReviewGroups } from '@/screens/attendance/ReviewGroups'
import { DayQuestions } from './DayQuestions'
import { MonthQuestions } from './MonthQuestions'

interface ToSettleProps {
    readonly stub: StubReview
}

/** Everything but the legal check and severance that holds a draft up, each with the means to settle it. */
export function ToSettle({ stub }: ToSettleProps): ReactNode {
    const { t } = useTranslation()
    if (
        stub.waitsFor.every(
            (blocker) =>
                blocker === 'unansweredFinding' || blocker === 'severance',
        )
    )
        return null
    return (
        <>
            <SectionTitle title={t('payroll.settle.title')} />
            <MonthQuestions stub={stub} />
            <ReviewGroups records={stub.records} />
            {stub.correctionRequests.map((request) => (
                <CorrectionCard key={request.id} request={request} />
            ))}
            <DayQuestions stub={stub} />
        </>
    )
}
