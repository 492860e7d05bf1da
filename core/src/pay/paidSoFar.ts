import type { PayStub } from '../contract/payStub'
import type { Day } from '../time/seoul'

type Sent = Pick<PayStub, 'net' | 'payDate' | 'paidSoFar'> & {
    readonly settled: number
}

/** What has been paid for a month, by its stub in force: its net once its pay date has passed, and what was settled elsewhere. */
export const proposePaidSoFar = (
    { net, payDate, paidSoFar, settled }: Sent,
    today: Day,
): number => Math.max(0, (payDate < today ? net : (paidSoFar ?? 0)) + settled)

/** Below zero when too much was paid. */
export const stillToPay = ({
    net,
    paidSoFar,
}: Pick<PayStub, 'net' | 'paidSoFar'>): number => net - (paidSoFar ?? 0)
