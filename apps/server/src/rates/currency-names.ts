import { isCurrency } from '@defray/core';
import { cell } from '../platform/tables';

/** The PBOC gives these as yuan for 100 units… */
const PBOC_DIRECT = {
  美元: 'USD',
  欧元: 'EUR',
  日元: 'JPY',
  港元: 'HKD',
  港币: 'HKD',
  英镑: 'GBP',
  澳元: 'AUD',
  澳大利亚元: 'AUD',
  加元: 'CAD',
  加拿大元: 'CAD',
  新西兰元: 'NZD',
  新加坡元: 'SGD',
  瑞士法郎: 'CHF',
};
/** …and these as units for 100 yuan. */
export const PBOC_INVERTED = {
  澳门元: 'MOP',
  林吉特: 'MYR',
  卢布: 'RUB',
  兰特: 'ZAR',
  韩元: 'KRW',
  迪拉姆: 'AED',
  里亚尔: 'SAR',
  福林: 'HUF',
  兹罗提: 'PLN',
  丹麦克朗: 'DKK',
  瑞典克朗: 'SEK',
  挪威克朗: 'NOK',
  里拉: 'TRY',
  比索: 'MXN',
  泰铢: 'THB',
};

const CHINESE_NAMES = new Map(Object.entries({ ...PBOC_DIRECT, ...PBOC_INVERTED, 人民币: 'CNY', RMB: 'CNY' }));

/** Takes an ISO code or a Chinese name. */
export function currencyNamed(text: string): string | undefined {
  const name = text.normalize('NFKC').toUpperCase();
  return isCurrency(name) ? name : CHINESE_NAMES.get(name);
}

export const currencyCell = cell.spelled('cell_not_currency', currencyNamed);
