import { SIGN_IN_IDLE_LIMIT } from '../../http/signIns'
import type { TimerJob } from '../../timers'

const forgetIdleSignIns: TimerJob = ({ database, clock }) =>
    database.write((db) =>
        db
            .deleteFrom('signIns')
            .where('lastUsedAt', '<', clock() - SIGN_IN_IDLE_LIMIT)
            .execute(),
    )

export const signInJobs = [forgetIdleSignIns]
