import type { FileContent } from '@staff/core/contract/route'
import { stringify } from 'csv-stringify/sync'

/** A sheet that opens in Korean Excel, in which a user's text stays text. */
export function csvFile(
    name: string,
    columns: readonly { key: string; header: string }[],
    rows: object[],
): FileContent {
    const csv = stringify(rows, {
        columns,
        header: true,
        // Without the mark, Korean Excel reads the file as CP949.
        bom: true,
        escape_formulas: true,
        // A minus sign would otherwise be escaped too, and the amount turn into text.
        cast: {
            number: (value) =>
                value < 0
                    ? { value: String(value), escape_formulas: false }
                    : String(value),
        },
        record_delimiter: 'windows',
        quoted_match: /[\r\n]/,
    })
    return {
        name: `${name}.csv`,
        type: 'text/csv; charset=utf-8',
        bytes: Buffer.from(csv),
    }
}
