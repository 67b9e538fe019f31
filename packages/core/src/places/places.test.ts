import { expect, test } from 'vitest';
import { isTimeZone } from '../calendar';
import { MAIN_CITIES } from './main-cities';
import { loadPlaces } from './places';

const places = await loadPlaces();

test.each([
  [
    ['BJS', 'beijing', 'Bei Jing', '北京', '北京市'],
    ['PEK', 'PKX'],
  ],
  [['pek', 'Beijing Capital International Airport', '北京首都'], ['PEK']],
  [
    ['SHA', 'Shanghai'],
    ['SHA', 'PVG'],
  ],
  [
    ['CTU', '成都'],
    ['CTU', 'TFU'],
  ],
  [["Xi'an", 'xian', 'SIA', 'XIY'], ['XIY']],
  [
    ['Sao Paulo', 'shengbaoluo'],
    ['GRU', 'CGH', 'VCP'],
  ],
  [['Nice', 'NCE'], ['NCE']],
  [['Portland', 'Atlantis', '', '机场'], undefined],
])('%j covers %j', (names, airports) => {
  for (const name of names) expect(places.find(name)?.airports, name).toEqual(airports);
});

test('tells an airport from the city that shares its code', () => {
  expect(['SHA', 'Shanghai', 'Guangzhou', 'BJS'].map((name) => places.findAirport(name)?.code)).toEqual([
    'SHA',
    undefined,
    'CAN',
    undefined,
  ]);
});

test('the main cities agree with the table of airports', () => {
  for (const { code, city, cityZh, airports } of MAIN_CITIES) {
    for (const name of [code, city, cityZh]) expect(places.find(name)?.code, name).toBe(code);
    for (const airport of airports)
      expect(places.findAirport(airport), airport).toMatchObject({ city, timeZone: places.find(code).timeZone });
  }
});

test('each place has a code of its own and a real time zone', () => {
  expect(new Set(places.all.map(({ code }) => code)).size).toBe(places.all.length);
  expect([...new Set(places.all.map(({ timeZone }) => timeZone))].filter((zone) => !isTimeZone(zone))).toEqual([]);
});

test('flights in Xinjiang keep Beijing time', () => {
  expect(['URC', 'KHG'].map((code) => places.find(code).timeZone)).toEqual(['Asia/Shanghai', 'Asia/Shanghai']);
});
