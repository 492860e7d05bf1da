import { expect, test } from '@jest/globals'
import { ANNOUNCEMENT_PAGE } from '@staff/core/contract/announcements'
import { openStore } from '@staff/server/harness/setUp'
import { screen } from '@testing-library/react-native'
import {
    expectNoText,
    expectText,
    openApp,
    press,
    startStore,
    type,
} from '@/test/app'

test('acceptance check 10: "All stores" shows a combined net that is the sum of the two', async () => {
    const { server, owner } = await startStore()
    await openStore(owner, { name: 'Sample Branch' })
    await openApp(owner, '/owner/sales')
    for (const [store, gross, refunds] of [
        ['Sample Cafe', '500,000', '20,000'],
        ['Sample Branch', '300000원', '5000'],
    ] as const) {
        await press(store)
        await expectText(/No sales yet/)
        await press('Enter today’s sales')
        await type('Gross sales', gross)
        await type('Refunds and discounts', refunds)
        await press('Save')
        await expectNoText(/No sales yet/)
    }

    server.network.log.length = 0
    await press('All stores')
    await expectText('₩775,000')
    await expectText('₩480,000')
    await expectText('₩295,000')
    await screen.findByLabelText('Net sales by date · best day ₩775,000')
    expect(
        server.network.log.filter((request) => request.includes('/sales')),
    ).toEqual(['GET /sales?month=2027-03'])

    await press(/Mon, Mar 8/)
    await press('Sample Branch')
    await type('Refunds and discounts', '')
    await press('Save')
    await expectText('₩780,000')
})

test("a past day's entry is reopened, corrected and deleted, and bad amounts are named", async () => {
    const { owner, storeId } = await startStore()
    await owner.call('saveSales', {
        storeId,
        date: '2027-02-28',
        gross: 90_000,
        card: 60_000,
        cash: 30_000,
    })
    await openApp(owner, '/owner/sales')
    await press('Next month')
    await expectText('This month has not begun.')
    await press('This month')
    await press('Previous month')
    await press(/Sun, Feb 28/)
    await type('Cash', '-1')
    await press('Save')
    await expectText('Enter 0 or more.')
    expect(screen.getByDisplayValue('60,000')).toBeTruthy()
    await type('Cash', '30,000')
    await type('Refunds and discounts', '100,000')
    await expectText(/Refunds are more than gross/)
    await press('Save')
    await expectText('−₩10,000')
    await press(/Sun, Feb 28/)
    await press('Delete this entry')
    await press('Delete')
    await expectText(/No sales yet/)
})

test('the owner posts an announcement, which stays text and is pushed, and deletes it', async () => {
    const { owner, worker } = await startStore()
    await openApp(owner, '/owner/announcements')
    await press('Write an announcement')
    await type('Title', 'x'.repeat(61))
    await type('Message', 'The grinder is mended.')
    await press('Post')
    await expectText('Use at most 60 characters.')
    await type('Title', '<b>=1+1"')
    await press('Post')
    await expectText('<b>=1+1"')
    expect((await worker.call('inbox', {})).notices[0]).toMatchObject({
        body: 'The grinder is mended.',
    })
    await press('Delete <b>=1+1"')
    await press('Delete')
    await expectText(/No announcements yet/)
})

test('an employee reads back through the announcements, and cannot delete them', async () => {
    const { owner, worker, storeId } = await startStore()
    for (let index = 0; index <= ANNOUNCEMENT_PAGE; index++)
        await owner.call('postAnnouncement', {
            storeId,
            title: `No. ${index}`,
            body: 'Sample',
        })
    await openApp(worker, '/employee/announcements')
    await expectText('No. 1')
    await expectNoText('No. 0')
    await press('Show more')
    await expectText('No. 0')
    expect(screen.queryByLabelText(/Delete/)).toBeNull()
})

test("the owner edits a store's details, and creates another", async () => {
    const { owner } = await startStore()
    await openApp(owner, '/owner/store')
    await expectText('123-45-67891')
    await press('Edit store')
    await type('Store name', 'Sample Roastery')
    await press('Smaller radius')
    await press('Save')
    await expectText('Sample Roastery')
    await expectText('90 m')

    await press('Create another store')
    await type('Store name', 'Sample Branch')
    await type('Business registration number', '1234567891')
    await type('Address', '2 Sample-ro')
    await type('Latitude', '37.5')
    await type('Longitude', '127')
    await press('Create store')
    await screen.findByLabelText('Payroll')
    await press('Menu')
    await press('Store details')
    await expectText('2 Sample-ro')
    await press('Sample Roastery')
    await expectText('90 m')
})
