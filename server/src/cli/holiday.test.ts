import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, jest, test } from '@jest/globals'
import { Command } from 'commander'
import { openDatabase } from '../storage/open'
import { draftFor, workShifts } from '../harness/payrollSetUp'
import { createHarness } from '../harness/server'
import { hire, openStore } from '../harness/setUp'
import { addHolidayCommand } from './holiday'

test('a one-off holiday reaches a running server, and can be taken back', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'holiday-'))
    const printed = jest.spyOn(console, 'log').mockReturnValue()
    const run = (...args: string[]): Promise<unknown> => {
        const program = new Command()
            .exitOverride()
            .configureOutput({ writeErr: () => undefined })
        addHolidayCommand(program)
        return program.parseAsync(['holiday', ...args, '--data', folder], {
            from: 'user',
        })
    }
    const server = await createHarness(
        await openDatabase({ folder }),
        '2027-04-02T12:00',
    )
    try {
        const store = await openStore(await server.signIn('Owner'), {
            fivePlusStaff: true,
        })
        const worker = await hire(store, await server.signIn('Mina'))
        await workShifts(store, worker, ['2027-03-09'], {
            start: '09:00',
            end: '13:00',
        })

        await run('add', '2027.3.9', 'Sample holiday')
        await run('list')
        expect(printed).toHaveBeenLastCalledWith('2027-03-09  Sample holiday')
        expect((await draftFor(store, worker, '2027-03')).holidayPay).toBe(
            20_000,
        )
        await run('remove', '2027-03-09')
        expect((await draftFor(store, worker, '2027-03')).holidayPay).toBe(0)

        await expect(run('remove', '2027-03-01')).rejects.toThrow(
            'not among the added holidays',
        )
        await expect(run('add', '2027-02-30', 'Sample')).rejects.toThrow(
            'Give a date that exists',
        )
    } finally {
        printed.mockRestore()
        await server.close()
        rmSync(folder, { recursive: true })
    }
})
