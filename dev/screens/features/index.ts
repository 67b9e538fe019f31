import type { Screens } from '../screen';
import { accounts } from './accounts';
import { claims } from './claims';
import { filingForOthers } from './filing-for-others';
import { settings } from './settings';

export const SCREENS: Screens = {
  ...accounts,
  ...claims,
  ...filingForOthers,
  ...settings,
};
