import type { Screens } from '../screen';
import { accounts } from './accounts';
import { approvals } from './approvals';
import { cashier } from './cashier';
import { chart } from './chart';
import { chat } from './chat';
import { claims } from './claims';
import { control } from './control';
import { crm } from './crm';
import { fareSources } from './fare-sources';
import { filingForOthers } from './filing-for-others';
import { invoices } from './invoices';
import { journal } from './journal';
import { members } from './members';
import { rates } from './rates';
import { reports } from './reports';
import { settings } from './settings';
import { travelRequests } from './travel-requests';

export const SCREENS: Screens = {
  // First, so that a route is known by its plainest screen.
  ...claims,
  ...accounts,
  ...approvals,
  ...chart,
  ...cashier,
  ...chat,
  ...control,
  ...crm,
  ...fareSources,
  ...filingForOthers,
  ...invoices,
  ...journal,
  ...members,
  ...rates,
  ...reports,
  ...settings,
  ...travelRequests,
};
