import type {
  Allocation,
  AllocationMode,
  Bearer,
  DocumentKind,
  DocumentState,
  FieldChange,
  Flag,
  Minor,
  Offset,
  PayMethod,
  Role,
  Status,
  Step,
  Thread,
} from '@defray/core';
import { Column, Entity } from 'typeorm';
import type { SealedAccount } from '../bank-accounts/bank-account.entity';
import { CompanyRecord } from '../platform/database/company-record';

/** A copy of one of the payee's saved accounts, or details that someone typed on the document. */
export interface PayeeAccount extends SealedAccount {
  accountId: string | null;
  typedById: string | null;
}

/** One thing that a document says, in words that need no further lookup. */
export type Fact = Omit<FieldChange, 'before' | 'after'> & { value: string | null };

export type NamedOffset = Offset & { number: string };

@Entity('documents')
export class DocumentEntity extends CompanyRecord implements DocumentState {
  @Column('text') kind!: DocumentKind;
  @Column('text', { nullable: true }) number!: string | null;
  @Column('text') status!: Status;
  /** What lists show: `typedTitle`, or else a suggestion. */
  @Column('text') title!: string;
  @Column('text') typedTitle!: string;
  @Column('bigint') amount!: Minor;
  /** Those that its kind raised. The flags about its payee are worked out for each reader. */
  @Column('text', { array: true }) flags!: Flag[];

  @Column('uuid') filedById!: string;
  @Column('uuid') applicantId!: string;
  @Column('uuid') chargeToId!: string;
  @Column('boolean') chargeToByHand!: boolean;
  @Column('uuid') payeeId!: string;
  @Column('boolean') payeeByHand!: boolean;
  @Column('uuid', { array: true }) travellerIds!: string[];

  /** The trip that a claim or an advance links to. */
  @Column('uuid', { nullable: true }) travelRequestId!: string | null;
  @Column('date', { nullable: true }) startsOn!: string | null;
  @Column('date', { nullable: true }) endsOn!: string | null;
  @Column('boolean') finished!: boolean;

  /** On a draft, null leaves these two to the payee's saved accounts. Submitting settles both. */
  @Column('text', { nullable: true }) payMethod!: PayMethod | null;
  @Column('jsonb', { nullable: true }) account!: PayeeAccount | null;

  /** A claim's split as it was entered. */
  @Column('text', { nullable: true }) allocationMode!: AllocationMode | null;
  @Column('jsonb') allocations!: Allocation[];
  /** Who bears what is not allocated, as it was at the last submit. */
  @Column('jsonb', { nullable: true }) defaultBearer!: Bearer | null;
  @Column('boolean') budgetAlerted!: boolean;
  @Column('integer', { nullable: true }) policyVersion!: number | null;

  /** The open pay run that holds it. */
  @Column('uuid', { nullable: true }) payRunId!: string | null;
  /** The day of its latest payment or reversal. */
  @Column('date', { nullable: true }) bookedOn!: string | null;
  /** Of a claim: those that it proposes, until the cashier settles them. */
  @Column('jsonb') offsets!: NamedOffset[];
  /** These four are an advance's. */
  @Column('date', { nullable: true }) settleBy!: string | null;
  @Column('bigint') outstanding!: Minor;
  @Column('bigint') reserved!: Minor;
  @Column('bigint') due!: Minor;

  @Column('integer') round!: number;
  @Column('jsonb') steps!: Step[];
  /** Of a returned draft: what its approvers last saw. */
  @Column('jsonb', { nullable: true }) returnedAs?: Fact[] | null;
  @Column('uuid', { array: true }) waitingOn!: string[];
  @Column('text', { nullable: true }) waitingRole!: Role | null;
  @Column('boolean') everApproved!: boolean;
  @Column('uuid', { nullable: true }) submittedById!: string | null;
  @Column('timestamptz', { nullable: true }) submittedAt!: Date | null;

  @Column('jsonb', { nullable: true }) thread?: Thread | null;

  @Column('integer') version!: number;
  /** The version at which the draft's own fields were last saved. Editing one of its lines leaves this behind. */
  @Column('integer') editedVersion!: number;
  @Column('integer') editedFromVersion!: number;
  @Column('timestamptz') createdAt!: Date;
  @Column('timestamptz') updatedAt!: Date;
}

export type DocumentChanges = Partial<Omit<DocumentEntity, 'companyId' | 'id' | 'kind'>>;
