import { expect, jest, test } from '@jest/globals'
import { MAX_DOCUMENT_BYTES } from '@staff/core/contract/documents'
import { SAMPLE_PNG, samplePdf } from '@staff/server/harness/sampleFiles'
import { screen } from '@testing-library/react-native'
import { File, Paths } from 'expo-file-system'
import { Share } from 'react-native'
import {
    expectNoText,
    expectText,
    openApp,
    press,
    restartApp,
    startStore,
    type,
} from '@/test/app'
import { belongings } from '@/test/devices/pickers'
import { output } from '@/test/devices/shell'

const ODD_NAME = '<b>=1+1"'

test('the owner declines one applicant and takes on another, whose name stays text', async () => {
    const { server, owner, store, storeId } = await startStore()
    for (const name of ['Jun', 'Stranger'])
        await (
            await server.signIn(name)
        ).call('joinStore', { code: store.inviteCode })
    await openApp(owner)
    await press('Menu')
    await press('Staff')
    await expectText('Asking to join · 2')
    await press(/Stranger/)
    await type('Legal name', 'Half typed')
    await press('Decline')
    await press('Decline')
    await expectText('Asking to join · 1')

    await press(/Jun/)
    await type('Legal name', ODD_NAME)
    await type('Hire date', '2026.2.30')
    await press('Sat')
    await press('Take on')
    await expectText(/Enter a date that exists/)
    await type('Hire date', '2026.2.3')
    await type('Start', '9시')
    await type('End', '오후 2:00')
    await type('Hourly wage', '10,700')
    await press('Take on')
    await expectText(ODD_NAME)
    await expectText('Feb 3, 2026')
    await expectText(/10,700/)
    await press('Back')
    await expectText('On the staff · 2')
    expect((await owner.call('listMembers', { storeId }))[1]).toMatchObject({
        name: ODD_NAME,
        state: 'active',
        fixedWeekdays: [6],
    })
})

test('the owner edits a member, ends their employment, takes that back, and later rehires them', async () => {
    const { owner, worker, store } = await startStore()
    await openApp(owner, '/owner/staff')
    await press(/Mina/)
    await press('Edit employment')
    await press('Wed')
    await press('Mon')
    await press('Save')
    await screen.findByLabelText('Fixed workdays: Mon, Wed')

    await press('End employment')
    await type('Last day', '2019-12-31')
    await press('Set last day')
    await expectText('The last day cannot be before the hire date.')
    await type('Last day', '2027-03-01')
    await press('Set last day')
    await expectText(/To work here again/)
    await press('Take back last day')
    await press('Keep on staff')
    await expectNoText(/To work here again/)

    await owner.call('endMembership', {
        membershipId: worker.membershipId,
        leftAt: '2027-03-07',
    })
    const { id } = await worker.call('joinStore', { code: store.inviteCode })
    await restartApp(`/owner/member/${id}`)
    await expectText(
        'Mina asked to join Sample Cafe. They worked here until Mar 7, 2027.',
    )
    await type('Hourly wage', '11000')
    await press('Take on')
    await expectText('Staff number')
    expect(await owner.call('member', { membershipId: id })).toMatchObject({
        staffNumber: 1,
        joinedAt: '2027-03-08',
    })
})

test('an invitation goes by text or, with contacts refused, by link; a new code replaces the old', async () => {
    const { owner, store } = await startStore()
    const share = jest
        .spyOn(Share, 'share')
        .mockResolvedValue({ action: 'sharedAction' })
    await openApp(owner, '/owner/staff')
    await press('Invite staff')
    await press('Text someone in Contacts')
    belongings.contact = []
    await press('Text someone in Contacts')
    await expectText(/has no phone number/)
    belongings.contact = ['02-000-0000', '+82 10-0000-0000']
    await press('Text someone in Contacts')
    expect(belongings.texts).toEqual([
        {
            to: '+82 10-0000-0000',
            message: expect.stringContaining(`/join/${store.inviteCode}`),
        },
    ])

    belongings.contactsGranted = false
    await press('Text someone in Contacts')
    await expectText(/Contacts are not allowed/)
    await press('Get a new code')
    await press('Replace code')
    await expectNoText(store.inviteCode)
    await press('Share the link')
    const [renewed] = (await owner.call('me', {})).stores
    expect(share).toHaveBeenCalledWith({
        message: expect.stringContaining(`/join/${renewed?.inviteCode ?? ''}`),
    })
})

test('an employee is told why a file will not do, then uploads, opens and deletes a PDF', async () => {
    const { worker } = await startStore()
    await openApp(worker)
    await press('Menu')
    await press('My documents')
    await expectText(/No documents yet/)
    await press('Add document')
    await press('PDF')
    await press('Upload')
    await screen.findByRole('alert', { name: /Choose a photo or a PDF/ })
    belongings.file = {
        name: 'scan.pdf',
        bytes: samplePdf(MAX_DOCUMENT_BYTES + 1),
    }
    await press('PDF')
    await expectText(/over 10 MB/)
    belongings.file = { name: 'page.pdf', bytes: Buffer.from('<html>') }
    await press('PDF')
    await press('Upload')
    await expectText(/not a PDF or a photo/)
    belongings.file = { name: '근로계약서.pdf', bytes: samplePdf() }
    await press('PDF')
    await press('Upload')
    expect(new File(Paths.cache, 'picked').exists).toBe(false)

    await press('근로계약서.pdf')
    expect(output.files).toEqual([
        {
            name: '근로계약서.pdf',
            type: 'application/pdf',
            bytes: new Uint8Array(samplePdf()),
        },
    ])
    await press('Delete 근로계약서.pdf')
    await press('Delete')
    await expectText(/No documents yet/)
})

test('an expired health certificate is badged on the member and in the staff list, until it is renewed', async () => {
    const { owner, worker } = await startStore()
    await openApp(owner, '/owner/staff')
    await press(/Mina/)
    await press('Add document')
    belongings.file = { name: 'card.png', bytes: SAMPLE_PNG }
    await press('Photo')
    await press('Health certificate')
    await press('Upload')
    await expectText('Fill this in.')
    await type('Valid until', '2027-03-07')
    await press('Upload')
    await expectText('Expired Mar 7, 2027')
    await expectText('Added by the owner, Mar 8, 2027')
    await press('card.png')
    expect((await screen.findByLabelText('card.png')).props.source).toEqual({
        uri: `data:image/png;base64,${SAMPLE_PNG.toString('base64')}`,
    })
    await press('Zoom in')
    await press('Share or save')
    expect(output.files).toMatchObject([{ name: 'card.png' }])
    await press('Close')
    await press('Back')
    await expectText('Health certificate expired')
    await owner.call(
        'uploadDocument',
        {
            membershipId: worker.membershipId,
            type: 'health_cert',
            expiresOn: '2028-03-07',
        },
        { upload: SAMPLE_PNG },
    )
    await expectNoText('Health certificate expired')
    await press(/Mina/)
    await expectText('Ended Mar 7, 2027, and renewed')
})
