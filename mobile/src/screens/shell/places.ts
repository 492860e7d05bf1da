// The screen map: daily places in the bottom bar, the rest in the drawer.
import type { en } from '@/i18n/locales/nav'
import type { Role } from '@/state/workspace'

export interface Place {
    readonly path: string
    readonly label: keyof typeof en
    readonly icon: string
}

export const tabs: Record<Role, readonly Place[]> = {
    owner: [
        { path: 'index', label: 'home', icon: 'home-outline' },
        { path: 'schedule', label: 'schedule', icon: 'calendar-week-outline' },
        {
            path: 'attendance',
            label: 'attendance',
            icon: 'clock-check-outline',
        },
        { path: 'payroll', label: 'payroll', icon: 'cash-multiple' },
    ],
    employee: [
        { path: 'index', label: 'home', icon: 'home-outline' },
        { path: 'schedule', label: 'schedule', icon: 'calendar-week-outline' },
        { path: 'pay', label: 'pay', icon: 'cash-multiple' },
    ],
}

export const drawerPlaces: Record<Role, readonly Place[]> = {
    owner: [
        {
            path: '/owner/staff',
            label: 'staff',
            icon: 'account-multiple-outline',
        },
        { path: '/owner/requests', label: 'requests', icon: 'swap-horizontal' },
        {
            path: '/owner/shift-types',
            label: 'shiftTypes',
            icon: 'shape-outline',
        },
        { path: '/owner/sales', label: 'sales', icon: 'chart-bar' },
        {
            path: '/owner/announcements',
            label: 'announcements',
            icon: 'bullhorn-outline',
        },
        { path: '/owner/store', label: 'storeDetails', icon: 'store-outline' },
    ],
    employee: [
        {
            path: '/employee/records',
            label: 'myRecords',
            icon: 'clock-check-outline',
        },
        {
            path: '/employee/requests',
            label: 'myRequests',
            icon: 'swap-horizontal',
        },
        {
            path: '/employee/announcements',
            label: 'announcements',
            icon: 'bullhorn-outline',
        },
        {
            path: '/employee/documents',
            label: 'myDocuments',
            icon: 'file-document-outline',
        },
    ],
}

export const accountPlaces: readonly Place[] = [
    { path: '/profile', label: 'profile', icon: 'account-circle-outline' },
    { path: '/settings', label: 'settings', icon: 'cog-outline' },
    { path: '/privacy', label: 'privacy', icon: 'shield-lock-outline' },
    { path: '/licences', label: 'licences', icon: 'license' },
]
