import type { ApprovalFlow } from './contract';

export const DEFAULT_FLOWS: ApprovalFlow[] = [
  { docType: 'claim', steps: [{ by: 'leader' }, { by: 'cost_owners' }, { by: 'role', role: 'accountant' }] },
  { docType: 'travel_request', steps: [{ by: 'leader' }] },
  { docType: 'advance', steps: [{ by: 'leader' }] },
];
