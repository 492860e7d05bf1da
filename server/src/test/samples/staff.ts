import type { staffRoutes } from '@staff/core/contract/staff'
import type { storeRoutes } from '@staff/core/contract/stores'
import type { termRoutes } from '@staff/core/contract/terms'
import { hire, SAMPLE_STORE } from '../../harness/setUp'
import type { Samples, SampleStore } from './sample'

async function applicant({ server, store }: SampleStore): Promise<string> {
    const person = await server.signIn(`Applicant at ${store.inviteCode}`)
    return (await person.call('joinStore', { code: store.inviteCode })).id
}

const from = '2027-04-01'

export const staffSamples: Samples<
    typeof storeRoutes & typeof staffRoutes & typeof termRoutes
> = {
    createStore: () => ({
        input: {
            ...SAMPLE_STORE,
            radiusM: 80,
            weekStartDay: 0,
            payday: 5,
            fivePlusStaff: true,
        },
    }),
    updateStore: ({ storeId }) => ({
        input: { storeId, ...SAMPLE_STORE, radiusM: 80 },
    }),
    renewInviteCode: ({ storeId }) => ({ input: { storeId } }),
    findInvitation: ({ store }) => ({ input: { code: store.inviteCode } }),
    joinStore: ({ store }) => ({ input: { code: store.inviteCode } }),
    listMembers: ({ storeId }) => ({ input: { storeId } }),
    member: ({ worker: { membershipId } }) => ({ input: { membershipId } }),
    activateMember: async (store) => ({
        input: {
            membershipId: await applicant(store),
            legalName: 'Applicant',
            joinedAt: from,
            hourlyWage: 10_700,
            fixedWeekdays: [1],
        },
    }),
    declineMember: async (store) => ({
        input: { membershipId: await applicant(store) },
    }),
    withdrawApplication: async ({ server, store }) => {
        const person = await server.signIn(`Applicant at ${store.inviteCode}`)
        const { id } = await person.call('joinStore', {
            code: store.inviteCode,
        })
        return { input: { membershipId: id }, applicant: person }
    },
    removeMember: async (store) => {
        const person = await store.server.signIn(
            `Hired at ${store.store.inviteCode}`,
        )
        const { membershipId } = await hire(store, person)
        return { input: { membershipId }, applicant: person }
    },
    raiseToMinimum: ({ storeId }) => ({ input: { storeId, year: 2027 } }),
    graces: ({ storeId }) => ({ input: { storeId } }),
    setGrace: ({ storeId }) => ({
        input: { storeId, from, graceBeforeMin: 10, graceAfterMin: 5 },
    }),
    updateMember: ({ worker: { membershipId } }) => ({
        input: {
            membershipId,
            legalName: 'Renamed',
            joinedAt: '2021-01-01',
            fixedWeekdays: [2],
        },
    }),
    endMembership: ({ worker: { membershipId } }) => ({
        input: { membershipId, leftAt: from },
    }),
    resumeMembership: async ({ owner, worker: { membershipId } }) => {
        await owner.call('endMembership', { membershipId, leftAt: from })
        return { input: { membershipId } }
    },
    setPayTerms: ({ worker: { membershipId } }) => ({
        input: {
            membershipId,
            from,
            payType: 'monthly',
            monthlySalary: 2_500_000,
            deductionType: 'itemised',
            agreedWeek: [
                {
                    weekday: 1,
                    start: '09:00',
                    end: '18:00',
                    breakMin: 60,
                    breakStart: '12:00',
                },
            ],
            allowances: [{ name: 'Meals', amount: 100_000, meal: true }],
            withholding: { dependants: 2, children: 1, reportedPay: 2_400_000 },
        },
    }),
    deletePayTerms: async ({ owner, worker: { membershipId } }) => {
        await owner.call('setPayTerms', {
            membershipId,
            from,
            hourlyWage: 11_000,
        })
        return { input: { membershipId, from } }
    },
    storeSizes: ({ storeId }) => ({ input: { storeId } }),
    setStoreSize: ({ storeId }) => ({
        input: { storeId, from, fivePlusStaff: true },
    }),
    deleteStoreSize: async ({ owner, storeId }) => {
        await owner.call('setStoreSize', { storeId, from, fivePlusStaff: true })
        return { input: { storeId, from } }
    },
}
