import { BOOKKEEPERS, FINANCE, hasAnyRole, REPORT_NAMES, type ReportName, type Role } from '@defray/core';
import { useDirectory } from '@/features/members/use-directory';
import { useCompany } from '@/lib/session';

/** Reports without personal figures. They are always empty except for these roles and for department heads. */
const ROLES_BY_REPORT: Partial<Record<ReportName, readonly Role[]>> = { budgets: BOOKKEEPERS, vendors: FINANCE };

/** Returns the reports to offer as tabs. `currentName` is always among them, since a link may open any report. */
export function useReportNames(currentName: ReportName): ReportName[] {
  const { roles } = useCompany();
  const { departments, actor } = useDirectory();
  const isDepartmentHead = departments.some(({ headUserId }) => headUserId === actor.userId);
  return REPORT_NAMES.filter((name) => {
    const requiredRoles = ROLES_BY_REPORT[name];
    return name === currentName || !requiredRoles || isDepartmentHead || hasAnyRole(roles, requiredRoles);
  });
}
