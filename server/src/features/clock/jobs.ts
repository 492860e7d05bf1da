import type { TimerJob } from '../../timers'

export const clockJobs: TimerJob[] = []
