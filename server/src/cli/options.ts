import { InvalidArgumentError, Option } from 'commander'
import type { DatabaseLocation } from '../storage/open'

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
