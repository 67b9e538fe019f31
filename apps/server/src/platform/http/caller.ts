import type { Actor, Company } from '@defray/core';

export interface SignedIn {
  userId: string;
}

export interface CallerCompany extends Omit<Company, 'roles' | 'inviteCode' | 'createdAt'> {
  /** Changes with every setting of the company. Null once this request has begun to change one. */
  revision: string | null;
  defaultDepartmentId: string;
  /** The last day on which the ledger takes no entries. */
  closedThrough: string | null;
}

/** An active member, as the guard found them for this request. */
export interface Caller extends Actor {
  companyId: string;
  company: CallerCompany;
}

/** A company as any of its members would find it, for work that no request started. */
export type Office = Omit<Caller, 'userId'>;
