import { expect, test } from '@jest/globals'
import { parse } from 'csv-parse/sync'
import { csvFile } from './csvFile'

test('what Excel would turn into a date, a number or a formula stays text, and real dates and amounts do not', async () => {
    const row = ['2027-03', '9-18', '007', '=1+1', '오픈', '2027-03-08', -5000]
    const { bytes } = await csvFile('sample', [], [row], (cells) => cells)
    expect(parse(Buffer.from(bytes), { from_line: 2 })).toEqual([
        [
            '2027-03\t',
            '9-18\t',
            '007\t',
            "'=1+1",
            '오픈',
            '2027-03-08',
            '-5000',
        ],
    ])
})
