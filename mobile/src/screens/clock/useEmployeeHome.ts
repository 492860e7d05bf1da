import type { EmployeeHome } from '@staff/core/contract/home'
import type { UseQueryResult } from '@tanstack/react-query'
import { useRead } from '@/api/useRead'
import { useMembership } from '@/context/me'

/** For the store that the employee's screens show.  */
export const useEmployeeHome = (): UseQueryResult<EmployeeHome> =>
    useRead('employeeHome', { storeId: useMembership()?.storeId })
