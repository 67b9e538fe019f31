import { SessionEntity } from './accounts/session.entity';
import { UserEntity } from './accounts/user.entity';
import { BankAccountEntity } from './bank-accounts/bank-account.entity';
import { ExpenseTypeEntity } from './chart/expense-type.entity';
import { SubjectEntity } from './chart/subject.entity';
import { CompanyEntity } from './companies/company.entity';
import { CrmLinkEntity } from './crm/crm-link.entity';
import { DelegationEntity } from './delegations/delegation.entity';
import { DepartmentEntity } from './departments/department.entity';
import { DirectPaymentEntity } from './direct-payments/direct-payment.entity';
import { DocumentEntity } from './documents/document.entity';
import { FileEntity } from './files/file.entity';
import { FarePolicyEntity, SheetFareEntity, SourceSwitchEntity } from './flights/flights.entity';
import { ApprovalFlowEntity } from './flows/approval-flow.entity';
import { ExpenseLineEntity } from './lines/expense-line.entity';
import { InvitationEntity } from './invitations/invitation.entity';
import { MemberEntity } from './members/member.entity';
import { PayRunEntity } from './pay-runs/pay-run.entity';
import { PayingAccountEntity } from './payments/paying-account.entity';
import { PolicyEntity } from './policy/policy.entity';
import { ProjectEntity } from './projects/project.entity';
import { RateEntity } from './rates/rate.entity';
import { StandInEntity } from './stand-ins/stand-in.entity';
import { GradeEntity } from './standards/grade.entity';
import { TravelRequestEntity } from './travel-requests/travel-request.entity';

export const ENTITIES = [
  SessionEntity,
  UserEntity,
  BankAccountEntity,
  ExpenseTypeEntity,
  SubjectEntity,
  CompanyEntity,
  CrmLinkEntity,
  DelegationEntity,
  DepartmentEntity,
  DocumentEntity,
  FileEntity,
  ApprovalFlowEntity,
  StandInEntity,
  ExpenseLineEntity,
  MemberEntity,
  InvitationEntity,
  PayingAccountEntity,
  PayRunEntity,
  DirectPaymentEntity,
  PolicyEntity,
  GradeEntity,
  ProjectEntity,
  RateEntity,
  FarePolicyEntity,
  SheetFareEntity,
  SourceSwitchEntity,
  TravelRequestEntity,
];
