import type { AccountTables } from './accounts'
import type { AttendanceTables } from './attendance'
import type { OfficeTables } from './office'
import type { PayrollTables } from './payroll'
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
        OfficeTables {}
