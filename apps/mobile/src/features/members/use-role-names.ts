import { type Role, ROLES } from '@defray/core';
import { useTranslation } from 'react-i18next';

/** Every member is an employee, so that is said only of those who hold no other role. */
export const GRANTED_ROLES = ROLES.filter((role) => role !== 'employee');

export function useRoleNames() {
  const { t } = useTranslation();
  return (held: readonly Role[]) => {
    const names = GRANTED_ROLES.filter((role) => held.includes(role)).map((role) => t(`members.roles.${role}`));
    return names.length > 0 ? names : [t('members.roles.employee')];
  };
}
