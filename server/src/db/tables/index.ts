import type { AccountTables } from './accounts'
import type { AnnouncementTables } from './announcements'
import type { AttendanceTables } from './attendance'
import type { DocumentTables } from './documents'
import type { PayrollTables } from './payroll'
import type { SalesTables } from './sales'
import type { ScheduleTables } from './schedule'
import type { SignInTables } from './signIn'
import type { StaffTables } from './staff'

export interface Tables
    extends
        AccountTables,
        SignInTables,
        StaffTables,
        ScheduleTables,
        AttendanceTables,
        PayrollTables,
        SalesTables,
        AnnouncementTables,
        DocumentTables {}
