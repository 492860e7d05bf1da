import { randomBytes, randomInt } from 'node:crypto'
import type { Db } from '../../db/database'

// No 0, O, 1, I or L: codes are read aloud and typed.
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789'

export const newTypedCode = (): string =>
    Array.from({ length: 8 }, () => ALPHABET[randomInt(ALPHABET.length)]).join(
        '',
    )

export async function newInviteCode(db: Db): Promise<string> {
    const code = newTypedCode()
    const holder = await db
        .selectFrom('stores')
        .select('id')
        .where('inviteCode', '=', code)
        .executeTakeFirst()
    return holder ? newInviteCode(db) : code
}

export const newQrSecret = (): string => randomBytes(32).toString('hex')
