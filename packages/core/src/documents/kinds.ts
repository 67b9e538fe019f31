export const DOCUMENT_KINDS = ['claim', 'travel_request', 'advance'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const STATUSES = ['draft', 'submitted', 'in_approval', 'approved', 'paid', 'repaid', 'closed'] as const;
export type Status = (typeof STATUSES)[number];

/** Submitted, and neither paid nor closed yet. */
export const OPEN_STATUSES = ['submitted', 'in_approval', 'approved'] as const satisfies Status[];

export const isOpen = (status: Status) => OPEN_STATUSES.some((open) => open === status);

export const isBeyondDraft = (status: Status) => status !== 'draft' && status !== 'closed';

const PREFIXES: Record<DocumentKind, string> = { claim: 'CL', travel_request: 'TR', advance: 'AD' };

export const documentNumber = (kind: DocumentKind, year: string, serial: number) =>
  `${PREFIXES[kind]}-${year}-${String(serial).padStart(4, '0')}`;

export const isPayable = (kind: DocumentKind) => kind !== 'travel_request';
