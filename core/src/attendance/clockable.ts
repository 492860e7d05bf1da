import type { MyMembership } from '../contract/account'
import { isEmployedOn } from '../staff/employment'
import type { Day } from '../time/seoul'

interface Leanings {
    /** The store of the open session. */
    readonly openAt: string | undefined
    /** Store ids, the most wanted first. */
    readonly preferred: readonly (string | undefined)[]
}

/** The memberships under which someone can clock today, and the one that the button serves. */
export function postsOf(
    memberships: readonly MyMembership[],
    today: Day,
    { openAt, preferred }: Leanings,
): { posts: MyMembership[]; post: MyMembership | undefined } {
    const posts = memberships.filter((each) => isEmployedOn(each, today))
    // An open session can be closed even after the last day employed.
    const open = memberships.find(({ storeId }) => storeId === openAt)
    const [wanted] = preferred.flatMap((id) =>
        posts.filter(({ storeId }) => storeId === id),
    )
    return { posts, post: open ?? wanted ?? posts[0] }
}
