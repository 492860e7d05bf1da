import type { PayStub } from '@staff/core/contract/payStub'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { SummaryCard, type Tone } from '@/components/SummaryCard'
import { useFormats } from '@/i18n/language'

interface PayCardProps {
    readonly totals: Pick<PayStub, 'gross' | 'deductions' | 'net'>
    readonly status?: string
    readonly statusTone?: Tone
}

export function PayCard({ totals, ...status }: PayCardProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    return (
        <SummaryCard
            {...status}
            figures={[
                { label: t('payroll.gross'), value: format.won(totals.gross) },
                {
                    label: t('payroll.deductions'),
                    value: format.won(totals.deductions),
                },
                {
                    label: t('payroll.net'),
                    value: format.won(totals.net),
                    tone: 'primary',
                },
            ]}
        />
    )
}
