import { expect, test } from '@jest/globals'
import {
    MAX_DOCUMENT_BYTES,
    MAX_DOCUMENTS_PER_MEMBER,
} from '@staff/core/contract/documents'
import type { InputOf } from '@staff/core/contract/routes'
import { SAMPLE_PNG, samplePdf } from '../../harness/sampleFiles'
import { testStore } from '../../test/testServer'

async function arrange() {
    const place = await testStore()
    const { membershipId } = place.worker
    const upload = (
        bytes: Buffer,
        fields: Partial<InputOf<'uploadDocument'>> = {},
        sender = place.worker.attempt,
    ) =>
        sender(
            'uploadDocument',
            { membershipId, type: 'other', ...fields },
            { upload: bytes },
        )
    return { ...place, membershipId, upload }
}

test('exactly 10 MiB is stored and comes back whole to the owner; a byte more is refused', async () => {
    const { owner, upload } = await arrange()
    const bytes = samplePdf(MAX_DOCUMENT_BYTES).fill(0xfe, 100)
    const { reply } = await upload(bytes)
    const file = await owner.call('documentFile', {
        documentId: reply?.id ?? '',
    })
    expect(file.type).toBe('application/pdf')
    expect(bytes.equals(file.bytes)).toBe(true)
    expect((await upload(samplePdf(MAX_DOCUMENT_BYTES + 1))).status).toBe(413)
})

test.each([
    ['image/png', SAMPLE_PNG],
    ['image/jpeg', Buffer.from('ffd8ffe000104a464946', 'hex')],
    ['image/webp', Buffer.from('RIFF\0\0\0\0WEBPVP8 ')],
    ['image/heif', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0')],
])(
    '%s is known by its content, whatever its name',
    async (contentType, bytes) => {
        const { upload } = await arrange()
        expect(
            (await upload(bytes, { fileName: 'scan.pdf' })).reply,
        ).toMatchObject({ contentType })
    },
)

test.each(['', '<html></html>', '<svg></svg>', 'MZ program'])(
    '%j is refused, though named as a PDF',
    async (content) => {
        const { upload } = await arrange()
        const { error } = await upload(Buffer.from(content), {
            fileName: 'contract.pdf',
        })
        expect(error?.code).toBe('unsupportedFile')
    },
)

test.each([
    ['근로계약서.PDF', '근로계약서.pdf'],
    ['page.html', 'page.pdf'],
    ['../a\r\nb', '.._a__b.pdf'],
    ['<b>=1+1"', '<b>=1+1".pdf'],
    ['.pdf', 'document.pdf'],
    ['가'.repeat(255), `${'가'.repeat(60)}.pdf`],
])('a PDF named %j is kept as %j', async (given, fileName) => {
    const { upload } = await arrange()
    expect(
        (await upload(samplePdf(), { fileName: given })).reply,
    ).toMatchObject({ fileName })
})

test('the limit holds when uploads race, and deleting frees a place and the bytes', async () => {
    const { server, worker, upload } = await arrange()
    const outcomes = await Promise.all(
        Array.from({ length: MAX_DOCUMENTS_PER_MEMBER + 1 }, () =>
            upload(samplePdf()),
        ),
    )
    expect(outcomes.flatMap(({ error }) => error?.code ?? [])).toEqual([
        'tooManyDocuments',
    ])
    await worker.call('deleteDocument', {
        documentId: outcomes.find(({ reply }) => reply)?.reply?.id ?? '',
    })
    expect(
        await server.database.read
            .selectFrom('documentFiles')
            .select('documentId')
            .execute(),
    ).toHaveLength(MAX_DOCUMENTS_PER_MEMBER - 1)
    expect((await upload(samplePdf())).status).toBe(200)
})

test('an employee reads what the owner filed, even after leaving, but cannot delete it', async () => {
    const { owner, worker, membershipId, upload } = await arrange()
    const documentId =
        (await upload(samplePdf(), {}, owner.attempt)).reply?.id ?? ''
    await owner.call('endMembership', { membershipId, leftAt: '2027-03-01' })
    expect(await worker.call('documents', { membershipId })).toMatchObject([
        { deletable: false },
    ])
    expect((await worker.attempt('documentFile', { documentId })).status).toBe(
        200,
    )
    expect(
        (await worker.attempt('deleteDocument', { documentId })).error?.code,
    ).toBe('filedByOwner')
    await owner.call('deleteDocument', { documentId })
    expect(await worker.call('documents', { membershipId })).toEqual([])
})

test('nothing is filed for someone who may yet be declined', async () => {
    const { server, owner, store, upload } = await arrange()
    const { id } = await (
        await server.signIn('Jun')
    ).call('joinStore', { code: store.inviteCode })
    expect(
        (await upload(samplePdf(), { membershipId: id }, owner.attempt)).error
            ?.code,
    ).toBe('notActivated')
})

test('a health certificate warns from the day after its expiry, until it is renewed', async () => {
    const { server, owner, worker, storeId, membershipId, upload } =
        await arrange()
    const warns = async () =>
        (await owner.call('listMembers', { storeId }))[0]?.healthCertExpired
    await upload(samplePdf(), { type: 'contract', expiresOn: '2026-12-31' })
    expect(await warns()).toBe(false)
    await upload(SAMPLE_PNG, { type: 'health_cert', expiresOn: '2027-03-08' })
    await server.moveTo('2027-03-08T23:59')
    expect(await warns()).toBe(false)
    await server.moveTo('2027-03-09T00:00')
    expect(await warns()).toBe(true)
    await upload(SAMPLE_PNG, { type: 'health_cert', expiresOn: '2028-03-08' })
    expect(await warns()).toBe(false)
    expect(
        (await worker.call('documents', { membershipId })).map(
            ({ expired }) => expired,
        ),
    ).toEqual([false, true, true])
})

test.each(['heic', 'heix', 'hevc', 'mif1'])(
    'a HEIC photo of the brand %s is kept',
    async (brand) => {
        const { worker } = await testStore()
        const upload = Buffer.concat([
            Buffer.from([0, 0, 0, 24]),
            Buffer.from(`ftyp${brand}`),
            Buffer.alloc(32),
        ])
        expect(
            (
                await worker.call(
                    'uploadDocument',
                    { membershipId: worker.membershipId, type: 'other' },
                    { upload },
                )
            ).contentType,
        ).toBe('image/heif')
    },
)
