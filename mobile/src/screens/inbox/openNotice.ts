import type { Me } from '@staff/core/contract/account'
import type { Destination, NoticeTarget } from '@staff/core/contract/inbox'
import { router } from 'expo-router'
import { chooseMembership } from '@/context/me'
import { linkTo } from '@/state/useLinkedDay'
import { useWorkspace, type Role } from '@/state/workspace'

interface Way {
    readonly role: Role
    /** Below the role's own path. */
    readonly path: string
    /** The route's parameter that takes the notice's subject. */
    readonly param?: string
    /** A tab takes the place of the open screens; a page goes on top of them. */
    readonly isTab?: boolean
    readonly icon: string
}

export const ways: Readonly<Record<Destination, Way>> = {
    ownerHome: { role: 'owner', path: '', isTab: true, icon: 'flag-outline' },
    attendance: {
        role: 'owner',
        path: '/attendance',
        param: 'date',
        isTab: true,
        icon: 'clock-alert-outline',
    },
    requests: { role: 'owner', path: '/requests', icon: 'swap-horizontal' },
    member: {
        role: 'owner',
        path: '/member/[membershipId]',
        param: 'membershipId',
        icon: 'account-outline',
    },
    employeeHome: {
        role: 'employee',
        path: '',
        isTab: true,
        icon: 'store-outline',
    },
    mySchedule: {
        role: 'employee',
        path: '/schedule',
        param: 'week',
        isTab: true,
        icon: 'calendar-week-outline',
    },
    myRequests: {
        role: 'employee',
        path: '/requests',
        icon: 'swap-horizontal',
    },
    myRecords: {
        role: 'employee',
        path: '/records',
        param: 'date',
        icon: 'clock-edit-outline',
    },
    myStub: {
        role: 'employee',
        path: '/stub/[stubId]',
        param: 'stubId',
        icon: 'cash-multiple',
    },
    announcements: {
        role: 'employee',
        path: '/announcements',
        icon: 'bullhorn-outline',
    },
}

function switchTo(role: Role, storeId: string, me: Me): void {
    if (role === 'owner') {
        useWorkspace.setState({ role, storeId, allStores: false })
        return
    }
    const latest = me.memberships
        .filter((spell) => spell.storeId === storeId)
        .filter(({ state }) => state !== 'pending')
        .at(-1)
    if (!latest) return
    useWorkspace.setState({ role })
    chooseMembership(me, latest.id)
}

/** Goes to the screen that a notice is about, in its store and role. */
export function openNotice(
    { opens, storeId, subject }: NoticeTarget,
    me: Me,
): void {
    const { role, path, param, isTab } = ways[opens]
    switchTo(role, storeId, me)
    const href = {
        pathname: `/${role}${path}`,
        params: param && subject ? linkTo({ [param]: subject }) : {},
    }
    if (!isTab) {
        router.push(href)
        return
    }
    if (router.canDismiss()) router.dismissAll()
    router.replace(href)
}
