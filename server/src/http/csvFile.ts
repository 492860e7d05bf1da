import type { FileContent } from '@staff/core/contract/route'
import { stringify, type Options } from 'csv-stringify/sync'
import { inSteps } from './steps'

const ROWS_PER_STEP = 500

/** Excel would read `2027-03`, `9-18` or `007` as a date or a number. A full date or time is meant as one. */
const wouldBeConverted = (text: string): boolean =>
    /^(\d|[a-z]{3,9}[-\s]?\d+$)/i.test(text) &&
    !/^\d{4}-\d\d-\d\d( \d\d:\d\d)?$/.test(text)

const options: Options = {
    escape_formulas: true,
    cast: {
        // A minus sign would otherwise be escaped too, and the amount turn into text.
        number: (value) =>
            value < 0
                ? { value: String(value), escape_formulas: false }
                : String(value),
        // A tab after it shows as nothing, and keeps it text.
        string: (value) => (wouldBeConverted(value) ? `${value}\t` : value),
    },
    record_delimiter: 'windows',
    quoted_match: /[\r\n\t]/,
}

/** A sheet that opens in Korean Excel, in which a user's text stays text. */
export async function csvFile<Row>(
    name: string,
    headers: readonly string[],
    rows: readonly Row[],
    cellsOf: (row: Row) => (string | number | null | undefined)[],
): Promise<FileContent> {
    const body = await inSteps(rows, ROWS_PER_STEP, (some) => [
        Buffer.from(stringify(some.map(cellsOf), options)),
    ])
    // Without the mark, Korean Excel reads the file as CP949.
    const head = Buffer.from(stringify([headers], { ...options, bom: true }))
    return {
        name: `${name}.csv`,
        type: 'text/csv; charset=utf-8',
        bytes: Buffer.concat([head, ...body]),
    }
}
