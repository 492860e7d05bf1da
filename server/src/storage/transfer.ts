// Copies every row between a SQLite file and PostgreSQL. The two share one schema,
// and SQLite lists its tables in the order of their making, so parents come first.
import type Sqlite from 'better-sqlite3'
import { sql } from 'kysely'
import type { Database, Db } from '../db/database'
import { ROWS_PER_STATEMENT } from '../db/values'

type Row = Record<string, unknown>

interface Table {
    readonly name: string
    readonly columns: string[]
    readonly rowsPerStep: number
}

function tablesOf(file: Sqlite.Database): Table[] {
    const names = file
        .prepare<[], string>(
            "select name from sqlite_schema where type = 'table' and name not like 'sqlite%' and name not like 'kysely%' and name != 'formats' order by rowid",
        )
        .pluck()
        .all()
    const columnsOf = file.prepare<[string], { name: string; type: string }>(
        'select name, type from pragma_table_info(?)',
    )
    return names.map((name) => {
        const columns = columnsOf.all(name)
        // A row that holds a file can be 10 MB.
        const holdsFiles = columns.some(
            (column) => column.type.toLowerCase() === 'bytea',
        )
        return {
            name,
            columns: columns.map((column) => column.name),
            rowsPerStep: holdsFiles ? 1 : ROWS_PER_STATEMENT,
        }
    })
}

async function insert(
    db: Db,
    { name, columns }: Table,
    rows: Row[],
): Promise<number> {
    if (rows.length === 0) return 0
    const tuples = rows.map(
        (row) => sql`(${sql.join(columns.map((column) => row[column]))})`,
    )
    const names = sql.join(columns.map((column) => sql.id(column)))
    await sql`insert into ${sql.id(name)} (${names}) values ${sql.join(tuples)}`.execute(
        db,
    )
    return rows.length
}

/** Ids are ordered by time, so a row that refers to its own table comes after its target. */
const selectAll = (table: Table): string =>
    `select * from "${table.name}" order by 1`

async function loadTable(
    file: Sqlite.Database,
    db: Db,
    table: Table,
): Promise<number> {
    let count = 0
    const rows: Row[] = []
    for (const row of file.prepare<[], Row>(selectAll(table)).iterate()) {
        if (rows.push(row) === table.rowsPerStep)
            count += await insert(db, table, rows.splice(0))
    }
    return count + (await insert(db, table, rows))
}

/** All or nothing, from one snapshot of the file. Returns the number of rows. */
export function loadIntoPostgres(
    file: Sqlite.Database,
    postgres: Database,
): Promise<number> {
    return postgres.write(async (db) => {
        file.exec('begin')
        try {
            const tables = tablesOf(file)
            for (const { name } of tables) {
                const { rows } =
                    await sql`select 1 from ${sql.id(name)} limit 1`.execute(db)
                if (rows.length > 0)
                    throw new Error(
                        `The PostgreSQL database already holds ${name}. Give an empty one.`,
                    )
            }
            let count = 0
            for (const table of tables)
                count += await loadTable(file, db, table)
            return count
        } finally {
            file.exec('rollback')
        }
    })
}

async function dumpTable(snapshot: Db, db: Db, table: Table): Promise<void> {
    await sql
        .raw(`declare dump cursor for ${selectAll(table)}`)
        .execute(snapshot)
    const next = sql.raw<Row>(`fetch ${table.rowsPerStep} from dump`)
    let copied: number
    do copied = await insert(db, table, (await next.execute(snapshot)).rows)
    while (copied > 0)
    await sql`close dump`.execute(snapshot)
}

/** Fills an empty, migrated SQLite database from one snapshot of PostgreSQL. */
export function dumpFromPostgres(
    postgres: Database,
    file: Sqlite.Database,
    copy: Database,
): Promise<void> {
    return postgres.read
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute((snapshot) =>
            copy.write(async (db) => {
                for (const table of tablesOf(file))
                    await dumpTable(snapshot, db, table)
            }),
        )
}
