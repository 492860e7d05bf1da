import { v7 } from 'uuid'

/** SQLite cannot bind a boolean. */
export type Flag = 0 | 1

export const flag = (value: boolean): Flag => (value ? 1 : 0)

/** Ordered by time, so that inserts land at the end of an index however long history grows. */
export const newId = (): string => v7()
