export type EventSubject =
  | 'company'
  | 'member'
  | 'invitation'
  | 'thread'
  | 'reminder'
  | 'department'
  | 'project'
  | 'delegation'
  | 'stand_in'
  | 'flow'
  | 'bank_account'
  | 'paying_account'
  | 'pay_run'
  | 'direct_payment'
  | 'subject'
  | 'expense_type'
  | 'grade'
  | 'budget'
  | 'policy'
  | 'rate'
  | 'crm'
  | 'fare_policy'
  | 'fare_source'
  | 'fare_sheet'
  | 'document';

/** One thing that happened: a line of a document's timeline, or of the audit trail. */
export interface CompanyEvent<Before = object, After = object, Detail = object> {
  id: number;
  companyId: string;
  subject: EventSubject;
  subjectId: string;
  type: string;
  actorId: string;
  at: Date;
  before: Before;
  after: After;
  detail: Detail;
}
