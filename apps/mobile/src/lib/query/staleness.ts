import type { Entity } from './routes';

const DOCUMENT_VIEWS: Entity[] = ['documents', 'lines', 'home'];

const MONEY_VIEWS: Entity[] = ['advances', 'payables', 'payments', 'journal', 'reports', 'budgets'];

/** A change makes the queries of its own entity stale, and those of the entities that are listed for it here. */
export const ALSO_STALE: Partial<Record<Entity, Entity[]>> = {
  account: ['members'],
  advances: ['documents', 'home', ...MONEY_VIEWS],
  'bank-accounts': ['documents', 'home'],
  claims: DOCUMENT_VIEWS,
  companies: [...DOCUMENT_VIEWS, 'budgets', 'departments', 'expense-types', 'projects', 'rates'],
  crm: ['reports'],
  delegations: DOCUMENT_VIEWS,
  departments: ['budgets', 'members', 'documents', 'reports'],
  'direct-payments': ['vendors', 'documents', 'travel-requests', ...MONEY_VIEWS],
  documents: [...DOCUMENT_VIEWS, ...MONEY_VIEWS, 'notifications', 'travel-requests'],
  'expense-types': [...DOCUMENT_VIEWS, 'subjects', 'reports'],
  'fare-sources': ['flights'],
  grades: [...DOCUMENT_VIEWS, 'members', 'expense-types'],
  invitations: ['companies'],
  lines: [...DOCUMENT_VIEWS, 'rates'],
  members: [...DOCUMENT_VIEWS, 'companies', 'departments', 'delegations', 'invitations'],
  notifications: ['home'],
  'pay-runs': ['documents', 'home', ...MONEY_VIEWS],
  projects: ['budgets', 'crm', 'documents', 'reports'],
  rates: [...DOCUMENT_VIEWS, 'crm', 'reports', 'flights'],
  'sheet-fares': ['flights'],
  'stand-ins': [...DOCUMENT_VIEWS, 'members'],
  subjects: ['expense-types'],
  'travel-requests': ['documents', 'home'],
};
