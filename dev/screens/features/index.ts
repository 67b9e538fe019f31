import type { Screens } from '../screen';
import { accounts } from './accounts';
import { claims } from './claims';
import { filingForOthers } from './filing-for-others';
import { journal } from './journal';
import { settings } from './settings';
import { travelRequests } from './travel-requests';

export const SCREENS: Screens = {
  ...accounts,
  ...claims,
  ...filingForOthers,
  ...journal,
  ...settings,
  ...travelRequests,
};
