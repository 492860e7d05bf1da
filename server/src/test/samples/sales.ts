import type { salesRoutes } from '@staff/core/contract/sales'
import type { Samples } from './sample'

const date = '2027-03-07'
const takings = {
    date,
    gross: 500_000,
    refunds: 8000,
    card: 400_000,
    cash: 92_000,
}

export const salesSamples: Samples<typeof salesRoutes> = {
    sales: async ({ owner, storeId }) => {
        await owner.call('saveSales', { storeId, ...takings })
        return { input: { storeId, month: '2027-03' } }
    },
    saveSales: ({ storeId }) => ({ input: { storeId, ...takings } }),
    deleteSales: async ({ owner, storeId }) => {
        await owner.call('saveSales', { storeId, ...takings })
        return { input: { storeId, date } }
    },
}
