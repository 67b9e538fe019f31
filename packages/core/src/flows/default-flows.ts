import type { ApprovalFlow } from './contract';

export const DEFAULT_FLOWS: ApprovalFlow[] = [
  {
    docType: 'claim',
    mode: 'fixed',
    steps: [
      { order: 1, by: 'leader' },
      { order: 2, by: 'cost_owners' },
      { order: 3, by: 'role', role: 'accountant' },
    ],
  },
  { docType: 'travel_request', mode: 'fixed', steps: [{ order: 1, by: 'leader' }] },
  { docType: 'advance', mode: 'fixed', steps: [{ order: 1, by: 'leader' }] },
];
