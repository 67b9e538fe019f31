import { accountRoutes } from './accounts/contract';
import { administrationRoutes } from './administration/contract';
import { advanceRoutes } from './advances/contract';
import { auditRoutes } from './audit/contract';
import { bankAccountRoutes } from './bank-accounts/contract';
import { budgetRoutes } from './budgets/contract';
import { cashierRoutes } from './cashier/contract';
import { chartRoutes } from './chart/contract';
import { chatRoutes } from './chat/contract';
import { claimRoutes } from './claims/contract';
import { companyRoutes } from './companies/contract';
import { crmRoutes } from './crm/contract';
import { delegationRoutes } from './delegations/contract';
import { departmentRoutes } from './departments/contract';
import { directPaymentRoutes } from './direct-payments/contract';
import { documentRoutes } from './documents/contract';
import { fileRoutes } from './files/contract';
import { flightRoutes } from './flights/contract';
import { flowRoutes } from './flows/contract';
import { homeRoutes } from './home/contract';
import { serviceRoutes } from './http/contract';
import { importRoutes } from './imports/contract';
import { invitationRoutes } from './invitations/contract';
import { journalRoutes } from './journal/contract';
import { lineRoutes } from './lines/contract';
import { memberRoutes } from './members/contract';
import { notificationRoutes } from './notifications/contract';
import { deliveryRoutes } from './notifications/deliveries';
import { payRunRoutes } from './pay-runs/contract';
import { paymentRoutes } from './payments/contract';
import { policyRoutes } from './policy/contract';
import { preferenceRoutes } from './notifications/preferences';
import { projectRoutes } from './projects/contract';
import { rateRoutes } from './rates/contract';
import { reportRoutes } from './reports/contract';
import { reviewRoutes } from './review/contract';
import { standInRoutes } from './stand-ins/contract';
import { gradeRoutes } from './standards/contract';
import { travelRequestRoutes } from './travel-requests/contract';
import { workflowRoutes } from './workflow/contract';

/** The route table. Validation, access checks, OpenAPI and every client come from it. */
export const api = {
  ...accountRoutes,
  ...administrationRoutes,
  ...advanceRoutes,
  ...auditRoutes,
  ...bankAccountRoutes,
  ...cashierRoutes,
  ...budgetRoutes,
  ...chartRoutes,
  ...chatRoutes,
  ...claimRoutes,
  ...companyRoutes,
  ...crmRoutes,
  ...delegationRoutes,
  ...deliveryRoutes,
  ...departmentRoutes,
  ...directPaymentRoutes,
  ...documentRoutes,
  ...fileRoutes,
  ...flightRoutes,
  ...flowRoutes,
  ...homeRoutes,
  ...serviceRoutes,
  ...importRoutes,
  ...invitationRoutes,
  ...journalRoutes,
  ...lineRoutes,
  ...memberRoutes,
  ...notificationRoutes,
  ...policyRoutes,
  ...preferenceRoutes,
  ...payRunRoutes,
  ...paymentRoutes,
  ...projectRoutes,
  ...rateRoutes,
  ...reportRoutes,
  ...reviewRoutes,
  ...standInRoutes,
  ...gradeRoutes,
  ...travelRequestRoutes,
  ...workflowRoutes,
};

export type Api = typeof api;
export type RouteName = keyof Api;
