export const ROLES = ['employee', 'leader', 'accountant', 'cashier', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const ADMINS = ['admin'] as const;
export const BOOKKEEPERS = ['accountant', 'admin'] as const;
export const CASHIERS = ['cashier', 'admin'] as const;
export const FINANCE = ['cashier', ...BOOKKEEPERS] as const;

/** Everyone files expenses, whatever else they do. */
export const withEmployee = (roles: readonly Role[]) =>
  ROLES.filter((role) => role === 'employee' || roles.includes(role));

export const hasAnyRole = (held: readonly Role[], wanted: readonly Role[]) =>
  wanted.some((role) => held.includes(role));
