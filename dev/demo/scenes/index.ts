import type { Scene } from '../demo';
import { claims } from './claims';
import { company } from './company';
import { filingForOthers } from './filing-for-others';
import { history } from './history';
import { journal } from './journal';
import { notifications } from './notifications';
import { rates } from './rates';
import { travelRequests } from './travel-requests';

export const SCENES: Record<string, Scene> = {
  claims,
  company,
  filingForOthers,
  history,
  journal,
  notifications,
  rates,
  travelRequests,
};
