import type { Database, Db } from './database'

interface Connection {
    readonly run: (sql: string) => unknown
    readonly inTransaction: () => boolean
}

interface Job {
    readonly work: (db: Db) => Promise<unknown>
    readonly resolve: (result: unknown) => void
    readonly reject: (error: unknown) => void
}

/**
 * Writers that wait together share one transaction, and so one sync to disk.
 * Each has a savepoint, so that its failure leaves the others alone.
 */
export function groupCommit(
    kysely: Db,
    { run, inTransaction }: Connection,
): Database['write'] {
    let waiting: Job[] = []

    /** Returns the answer to give once the batch is committed. */
    async function attempt(job: Job, db: Db): Promise<() => void> {
        run('savepoint job')
        try {
            const result = await job.work(db)
            run('release job')
            return () => {
                job.resolve(result)
            }
        } catch (error) {
            // A full disk rolls back the whole transaction.
            if (!inTransaction()) throw error
            run('rollback to job')
            run('release job')
            return () => {
                job.reject(error)
            }
        }
    }

    async function commit(batch: Job[], db: Db): Promise<void> {
        // A plain begin fails at once if another process is writing.
        run('begin immediate')
        try {
            const answers = []
            for (const job of batch) answers.push(await attempt(job, db))
            run('commit')
            for (const answer of answers) answer()
        } finally {
            if (inTransaction()) run('rollback')
        }
    }

    function flush(): void {
        const batch = waiting
        waiting = []
        kysely
            .connection()
            .execute((db) => commit(batch, db))
            .catch((error: unknown) => {
                for (const job of batch) job.reject(error)
            })
    }

    return <Result>(work: (db: Db) => Promise<Result>) =>
        new Promise<Result>((resolve, reject) => {
            if (waiting.length === 0) setImmediate(flush)
            waiting.push({ work, resolve: resolve as Job['resolve'], reject })
        })
}
