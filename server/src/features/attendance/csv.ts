import { causeOf } from '@staff/core/attendance/verdict'
import type {
    ClockRecord,
    LogDay,
    LogEntry,
} from '@staff/core/contract/attendance'
import type { FileContent } from '@staff/core/contract/route'
import { translatorFor, type Translate } from '@staff/core/i18n/translator'
import { dayOf, timeOf } from '@staff/core/time/seoul'
import type { Context } from '../../http/context'
import { csvFile } from '../../http/csvFile'
import { inSteps } from '../../http/steps'
import { ownedStores, storeById } from '../../queries/stores'
import { logOf, type LogFilter } from './log'

const COLUMNS = [
    'date',
    'store',
    'name',
    'shift',
    'in',
    'inStatus',
    'out',
    'outStatus',
    'breakMin',
    'workedMin',
    'lateMin',
    'notes',
] as const

type Row = { storeId: string } & Partial<
    Record<(typeof COLUMNS)[number], string | number | null>
>

const wallTime = (record: ClockRecord | null): string | null =>
    record && `${dayOf(record.time)} ${timeOf(record.time)}`

function notesOn(record: ClockRecord | null, t: Translate): (string | null)[] {
    if (!record) return []
    const cause = causeOf(record)
    const wasMoved =
        record.method !== 'manual' && record.time !== record.serverTime
    return [
        cause && t(`clock.cause.${cause}`),
        wasMoved
            ? t('clock.csv.firstRecorded', { time: record.serverTime })
            : null,
        record.editReason,
    ]
}

function entryRow(entry: LogEntry, t: Translate): Row {
    const statusOf = (record: ClockRecord | null): string | null =>
        record && t(`clock.status.${record.status}`)
    const notes = new Set([...notesOn(entry.in, t), ...notesOn(entry.out, t)])
    return {
        ...entry,
        shift: entry.shift?.name ?? (entry.state && t('clock.unscheduled')),
        in: wallTime(entry.in),
        inStatus: statusOf(entry.in),
        out: wallTime(entry.out),
        outStatus: statusOf(entry.out),
        notes: [...notes].filter(Boolean).join('; '),
    }
}

const dayRows = ({ entries, shifts }: LogDay, t: Translate): Row[] => [
    ...entries.map((entry) => entryRow(entry, t)),
    ...shifts
        .filter(({ status }) => status === 'absent')
        .map(({ storeId, name, shift }) => ({
            storeId,
            name,
            shift: shift.name,
            notes: t('clock.csv.absent'),
        })),
]

export async function attendanceCsv(
    filter: LogFilter,
    context: Context,
): Promise<FileContent> {
    const { db, scope, language } = context
    const t = translatorFor(language)
    const stores = scope
        ? [await storeById(db, scope.storeId)]
        : await ownedStores(context)
    const storeNames = new Map(stores.map(({ id, name }) => [id, name]))
    const rows = await inSteps(await logOf(filter, context), 1, (days) =>
        days.flatMap((day) =>
            dayRows(day, t).map((row): Row => ({
                date: day.date,
                store: storeNames.get(row.storeId),
                ...row,
            })),
        ),
    )
    return csvFile(
        `${t('clock.csv.fileName')}_${filter.from}_${filter.to}`,
        COLUMNS.map((key) => t(`clock.csv.${key}`)),
        rows,
        (row) => COLUMNS.map((key) => row[key]),
    )
}
