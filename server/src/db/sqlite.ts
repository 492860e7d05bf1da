import { createRequire } from 'node:module'
import type Sqlite from 'better-sqlite3'
import { Kysely, SqliteDialect } from 'kysely'
import type { Database } from './database'
import { groupCommit } from './groupCommit'
import type { Tables } from './tables/index'

const MAX_CACHED_STATEMENTS = 500

function loadDriver(): typeof Sqlite {
    const require = createRequire(import.meta.url)
    // Version 13 carries its binaries, but crashes on Node 20.
    if (parseInt(process.versions.node) >= 22)
        return require('better-sqlite3') as typeof Sqlite
    try {
        return require('better-sqlite3-node20') as typeof Sqlite
    } catch (cause) {
        // npm drops an optional package silently when its build fails.
        throw new Error(
            'SQLite could not be built. Use Node 22 or later, or install Python, make and a C++ compiler and then this package again.',
            { cause },
        )
    }
}

export const openSqliteFile = (file: string | Buffer): Sqlite.Database =>
    new (loadDriver())(file)

export function sqliteDatabase(connection: Sqlite.Database): Database {
    // In WAL mode the default does not sync each commit.
    connection.pragma('synchronous = FULL')
    connection.pragma('fullfsync = ON')
    connection.pragma('foreign_keys = ON')
    // Or each batch's savepoints would spill to a temporary file.
    connection.pragma('temp_store = MEMORY')

    // Kysely would prepare every statement afresh.
    const statements = new Map<string, Sqlite.Statement>()
    const prepare = (sql: string): Sqlite.Statement => {
        let statement = statements.get(sql)
        if (!statement) {
            if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear()
            statement = connection.prepare(sql)
            statements.set(sql, statement)
        }
        return statement
    }
    const read = new Kysely<Tables>({
        dialect: new SqliteDialect({
            database: { prepare, close: () => connection.close() },
        }),
    })

    // One process serves a SQLite file.
    let listener: ((text: string) => void) | undefined
    return {
        read,
        broadcast: (text) => {
            listener?.(text)
            return Promise.resolve()
        },
        listen: (onText) => {
            listener = onText
            return Promise.resolve()
        },
        write: groupCommit(read, {
            run: (sql) => prepare(sql).run(),
            inTransaction: () => connection.inTransaction,
        }),
        close: async () => {
            await read.destroy()
            connection.close()
        },
    }
}
