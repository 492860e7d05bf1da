import { MonthField, typedNumber } from '@staff/core/contract/fields'
import { RateName } from '@staff/core/contract/rates'
import { firstDayOf, monthOf, type Month } from '@staff/core/time/seoul'
import type { Command } from 'commander'
import { z } from 'zod'
import { currentRates } from '../queries/terms'
import { dataOption, printResult, reader, type DataOption } from './options'

const readFigure = reader(
    RateName,
    `Give one of: ${RateName.options.join(', ')}.`,
)

const readMonth = reader(
    MonthField,
    'Give the month from which it holds, such as 2028-01.',
)

const readValue = reader(
    typedNumber(z.number().positive()),
    'Give a number above 0.',
)

/** Wide enough for any decree; narrow enough to catch a percentage given as a fraction, or won given in thousands. */
const PLAUSIBLE: Readonly<
    Record<RateName, readonly [least: number, most: number, unit: string]>
> = {
    minimumWage: [5000, 100_000, 'won an hour'],
    pension: [1, 20, 'percent'],
    pensionFloor: [100_000, 5_000_000, 'won'],
    pensionCeiling: [1_000_000, 100_000_000, 'won'],
    health: [1, 20, 'percent'],
    healthFloor: [1000, 1_000_000, 'won'],
    healthCeiling: [1_000_000, 100_000_000, 'won'],
    careRatio: [0.01, 0.9, 'times the health premium'],
    employment: [0.1, 10, 'percent'],
}

function checkPlausible(name: RateName, value: number): string {
    const [least, most, unit] = PLAUSIBLE[name]
    if (
        value < least ||
        value > most ||
        (least > 1 && !Number.isInteger(value))
    )
        throw new Error(
            `Give ${name} in ${unit}, from ${least} to ${most}. Nothing was changed.`,
        )
    return unit
}

export function addRateCommand(program: Command): void {
    const rate = program
        .command('rate')
        .description(
            'keep the minimum wage and insurance figures that this release lacks',
        )
    rate.command('add')
        .description(
            'make a figure hold from a month, for every store, at once',
        )
        .argument('<name>', RateName.options.join(', '), readFigure)
        .argument('<month>', 'YYYY-MM', readMonth)
        .argument(
            '<value>',
            "won, or the employee's share in percent",
            readValue,
        )
        .addOption(dataOption())
        .action(
            (
                name: RateName,
                month: Month,
                value: number,
                options: DataOption,
            ) =>
                printResult(options, async (db) => {
                    const unit = checkPlausible(name, value)
                    await db
                        .insertInto('addedRates')
                        .values({ name, from: firstDayOf(month), value })
                        .onConflict((conflict) =>
                            conflict
                                .columns(['name', 'from'])
                                .doUpdateSet({ value }),
                        )
                        .execute()
                    return `From ${month}, ${name} is ${value} ${unit}.`
                }),
        )
    rate.command('remove')
        .description('take back a figure that was added')
        .argument('<name>', 'as it was added', readFigure)
        .argument('<month>', 'YYYY-MM', readMonth)
        .addOption(dataOption())
        .action((name: RateName, month: Month, options: DataOption) =>
            printResult(options, async (db) => {
                const removed = await db
                    .deleteFrom('addedRates')
                    .where('name', '=', name)
                    .where('from', '=', firstDayOf(month))
                    .returning('value')
                    .executeTakeFirst()
                if (!removed)
                    throw new Error(
                        `No ${name} was added for ${month}. Nothing was changed.`,
                    )
                return `Removed ${name} ${removed.value} from ${month}.`
            }),
        )
    rate.command('list')
        .description('print every figure, shipped and added')
        .addOption(dataOption())
        .action((options: DataOption) =>
            printResult(options, async (db) =>
                Object.entries(await currentRates(db))
                    .flatMap(([name, history]) =>
                        history
                            .filter(({ value }) => value > 0)
                            .map(
                                ({ from, value, per }) =>
                                    `${name}  ${monthOf(from)}  ${[value, per].filter(Boolean).join(' / ')}`,
                            ),
                    )
                    .join('\n'),
            ),
        )
}
