import type { TimerJob } from '../../http/services'
import { SIGN_IN_IDLE_LIMIT } from '../../http/signIns'
import { FLOW_LIFETIME } from './browserFlow'
import { unlinkDeletedAccounts } from './unlink'

const forgetStaleSignIns: TimerJob = ({ database, clock }) =>
    database.write(async (db) => {
        await db
            .deleteFrom('signIns')
            .where('lastUsedAt', '<', clock() - SIGN_IN_IDLE_LIMIT)
            .execute()
        for (const table of ['browserFlows', 'exchangedTokens'] as const) {
            await db
                .deleteFrom(table)
                .where('createdAt', '<', clock() - FLOW_LIFETIME)
                .execute()
        }
    })

export const signInJobs = [forgetStaleSignIns, unlinkDeletedAccounts]
