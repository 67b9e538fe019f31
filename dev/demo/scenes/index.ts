import type { Scene } from '../demo';
import { approvals } from './approvals';
import { cashier } from './cashier';
import { chart } from './chart';
import { chat } from './chat';
import { claims } from './claims';
import { company } from './company';
import { control } from './control';
import { crm } from './crm';
import { fares } from './fares';
import { filingForOthers } from './filing-for-others';
import { history } from './history';
import { invoices } from './invoices';
import { journal } from './journal';
import { members } from './members';
import { notifications } from './notifications';
import { rates } from './rates';
import { travelRequests } from './travel-requests';

export const SCENES: Record<string, Scene> = {
  approvals,
  chart,
  cashier,
  chat,
  claims,
  company,
  control,
  crm,
  fares,
  filingForOthers,
  history,
  invoices,
  journal,
  members,
  notifications,
  rates,
  travelRequests,
};
