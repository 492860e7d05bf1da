import { InvalidArgumentError, Option } from 'commander'
import type { ZodType } from 'zod'
import type { Db } from '../db/database'
import { openDatabase, type DatabaseLocation } from '../storage/open'

export const dataOption = (
    help = 'where the SQLite database lives, unless DATABASE_URL is set',
): Option => new Option('--data <folder>', help).default('data')

export const portOption = (): Option =>
    new Option('--port <number>', 'the port to listen on; 0 takes a free one')
        .default(3000)
        .argParser((text) => {
            if (!/^\d+$/.test(text) || Number(text) > 65_535)
                throw new InvalidArgumentError('Give a number from 0 to 65535.')
            return Number(text)
        })

export function databaseLocation(folder: string): DatabaseLocation {
    const url = process.env.DATABASE_URL
    return url ? { url } : { folder }
}

export interface DataOption {
    readonly data: string
}

/** Reads an argument by one of the contract's rules. */
export const reader =
    <Value>(rule: ZodType<Value>, advice: string) =>
    (typed: string): Value => {
        const result = rule.safeParse(typed)
        if (!result.success) throw new InvalidArgumentError(advice)
        return result.data
    }

/** Runs one write, and prints what it says. */
export async function printResult(
    { data }: DataOption,
    work: (db: Db) => Promise<string>,
): Promise<void> {
    const database = await openDatabase(databaseLocation(data))
    try {
        console.log(await database.write(work))
    } finally {
        await database.close()
    }
}
