import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, jest, test } from '@jest/globals'
import { Command } from 'commander'
import { draftFor, sendFor } from '../harness/payrollSetUp'
import { createHarness } from '../harness/server'
import { hire, openStore } from '../harness/setUp'
import { openDatabase } from '../storage/open'
import { addRateCommand } from './rate'

test('an added rate reaches a running server at once, and reopens no sent stub', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'rate-'))
    const printed = jest.spyOn(console, 'log').mockReturnValue()
    const run = (...args: string[]): Promise<unknown> => {
        const program = new Command().exitOverride()
        addRateCommand(program)
        return program.parseAsync(['rate', ...args, '--data', folder], {
            from: 'user',
        })
    }
    const server = await createHarness(
        await openDatabase({ folder }),
        '2027-03-02T12:00',
    )
    try {
        const store = await openStore(await server.signIn('Owner'))
        const worker = await hire(store, await server.signIn('Mina'), {
            payType: 'monthly',
            monthlySalary: 3_000_000,
            deductionType: 'itemised',
        })
        const sent = await sendFor(store, worker, '2027-01')

        await run('add', 'employment', '2027-01', '1.0')
        expect(await draftFor(store, worker, '2027-01')).toMatchObject({
            id: sent.id,
            net: sent.net,
            outOfDateBy: null,
        })
        expect(await draftFor(store, worker, '2027-02')).toMatchObject({
            deductions: sent.deductions + 3000,
            waitsFor: [],
        })
        await run('remove', 'employment', '2027-01')
        expect((await draftFor(store, worker, '2027-02')).net).toBe(sent.net)
        await expect(
            run('add', 'employment', '2027-01', '0.01'),
        ).rejects.toThrow('in percent')
    } finally {
        printed.mockRestore()
        await server.close()
        rmSync(folder, { recursive: true })
    }
})
