import { DayField, text } from '@staff/core/contract/fields'
import type { Command } from 'commander'
import { dataOption, printResult, reader, type DataOption } from './options'

const readDate = reader(
    DayField,
    'Give a date that exists, such as 2027-10-01.',
)
const readName = reader(text(40), 'Give a name of 1 to 40 characters.')

export function addHolidayCommand(program: Command): void {
    const holiday = program
        .command('holiday')
        .description(
            'keep the public holidays that the official calendar lacks',
        )
    holiday
        .command('add')
        .description('make a date a public holiday for every store, at once')
        .argument('<date>', 'YYYY-MM-DD', readDate)
        .argument('<name>', 'what the holiday is called', readName)
        .addOption(dataOption())
        .action((date: string, name: string, options: DataOption) =>
            printResult(options, async (db) => {
                await db
                    .insertInto('extraHolidays')
                    .values({ date, name })
                    .onConflict((conflict) =>
                        conflict.column('date').doUpdateSet({ name }),
                    )
                    .execute()
                return `${date} is now a public holiday: ${name}`
            }),
        )
    holiday
        .command('remove')
        .description('take back a date that was added')
        .argument('<date>', 'YYYY-MM-DD', readDate)
        .addOption(dataOption())
        .action((date: string, options: DataOption) =>
            printResult(options, async (db) => {
                const removed = await db
                    .deleteFrom('extraHolidays')
                    .where('date', '=', date)
                    .returning('name')
                    .executeTakeFirst()
                if (!removed)
                    throw new Error(
                        `${date} is not among the added holidays. Nothing was changed.`,
                    )
                return `Removed ${date}: ${removed.name}`
            }),
        )
    holiday
        .command('list')
        .description('print the dates that were added')
        .addOption(dataOption())
        .action((options: DataOption) =>
            printResult(options, async (db) => {
                const rows = await db
                    .selectFrom('extraHolidays')
                    .selectAll()
                    .orderBy('date')
                    .execute()
                return (
                    rows
                        .map(({ date, name }) => `${date}  ${name}`)
                        .join('\n') || 'No holidays have been added.'
                )
            }),
        )
}
