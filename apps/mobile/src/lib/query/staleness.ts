import type { Entity } from './routes';

const DOCUMENT_VIEWS: Entity[] = ['documents', 'lines', 'home'];

/** A change makes the queries of its own entity stale, and those of the entities that are listed for it here. */
export const ALSO_STALE: Partial<Record<Entity, Entity[]>> = {
  'bank-accounts': ['documents', 'home'],
  claims: DOCUMENT_VIEWS,
  companies: ['home'],
  delegations: DOCUMENT_VIEWS,
  departments: ['budgets', 'members', 'documents', 'reports'],
  documents: [...DOCUMENT_VIEWS, 'budgets', 'journal', 'notifications', 'reports', 'travel-requests'],
  'expense-types': [...DOCUMENT_VIEWS, 'subjects', 'reports'],
  'fare-sources': ['flights'],
  grades: [...DOCUMENT_VIEWS, 'members', 'expense-types'],
  lines: [...DOCUMENT_VIEWS, 'rates'],
  members: [...DOCUMENT_VIEWS, 'companies', 'departments', 'delegations'],
  notifications: ['home'],
  projects: ['budgets', 'documents', 'reports'],
  rates: [...DOCUMENT_VIEWS, 'flights'],
  'sheet-fares': ['flights'],
  'stand-ins': [...DOCUMENT_VIEWS, 'members'],
  subjects: ['expense-types'],
  'travel-requests': ['documents', 'home'],
};
