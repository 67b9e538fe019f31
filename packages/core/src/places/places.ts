import { compact, groupBy } from 'es-toolkit';
import { foldText } from '../fold-text';
import { AIRPORTS_ZH, MAIN_CITIES } from './main-cities';

/** A city with all its airports, or one airport. */
export interface Place {
  code: string;
  city: string;
  cityZh: string | undefined;
  /** The airport's own name. A city with several has none. */
  name: string | undefined;
  nameZh: string | undefined;
  country: string;
  countryZh: string;
  timeZone: string;
  airports: string[];
  /** All the text that should find it in a search. */
  keywords: string;
}

export interface Places {
  /** The main cities, then the other airports from the largest. No code comes twice. */
  all: Place[];
  /** By code or by whole name. A code such as SHA, which a city shares with one of its airports, means the city. */
  find(codeOrName: string): Place | undefined;
  /** The same, where the text settles on one airport. Here SHA means Hongqiao. */
  findAirport(codeOrName: string): Place | undefined;
}

interface AirportTable {
  countries: Record<string, string>;
  timeZones: string[];
  airports: string[];
}

const keyOf = (text: string) => foldText(text).replace(/\b(international|airport)\b|国际|机场|市$|[\s'’.,()–-]/g, '');

const pinyinWords = (pinyin = '') => `${pinyin.replaceAll(' ', '')} ${pinyin.replace(/(\w)\w* ?/g, '$1')}`;

function airportsOf({ airports, countries, timeZones }: AirportTable): Place[] {
  const cities = new Map(MAIN_CITIES.flatMap((city) => city.airports.map((code) => [code, city])));
  return airports.map((row) => {
    const [code = '', town = '', ownName, countryCode = '', zone] = row.split('|');
    const [country = '', countryZh = ''] = countries[countryCode]?.split('|') ?? [];
    const { city = town, cityZh, pinyin } = cities.get(code) ?? {};
    const name = ownName || town;
    const nameZh = AIRPORTS_ZH[code] && `${cityZh}${AIRPORTS_ZH[code]}`;
    const keywords = compact([code, city, name, nameZh ?? cityZh, pinyinWords(pinyin), country, countryZh]).join(' ');
    const timeZone = timeZones[Number(zone)] ?? 'UTC';
    return { code, city, cityZh, name, nameZh, country, countryZh, timeZone, airports: [code], keywords };
  });
}

/** A name that two places share finds neither. */
function indexOf(places: Place[], namesOf: (place: Place) => (string | undefined)[]) {
  const index = new Map<string, Place | undefined>();
  for (const place of places)
    for (const key of new Set(compact(namesOf(place)).map(keyOf))) index.set(key, index.has(key) ? undefined : place);
  return (text: string) => index.get(keyOf(text));
}

function placesOf(table: AirportTable): Places {
  const airports = airportsOf(table);
  const byCity = groupBy(airports, ({ cityZh }) => cityZh ?? '');
  const cities = MAIN_CITIES.flatMap(({ code, cityZh, airports: codes }): Place[] => {
    const own = byCity[cityZh] ?? [];
    const keywords = [code, ...own.map((airport) => airport.keywords)].join(' ');
    const unnamed = own.length > 1 && { name: undefined, nameZh: undefined };
    return own[0] ? [{ ...own[0], ...unnamed, code, airports: codes, keywords }] : [];
  });
  const pinyinOf = ({ code }: Place) => MAIN_CITIES.find((city) => city.code === code)?.pinyin;

  const mainCity = indexOf(cities, (city) => [city.code, city.city, city.cityZh, pinyinOf(city)]);
  const byCode = indexOf(airports, ({ code }) => [code]);
  const byName = indexOf(airports, ({ city, name, nameZh }) => [city, name, nameZh]);
  const isListedAsCity = ({ code, cityZh = '' }: Place) => mainCity(code) || mainCity(cityZh)?.airports.length === 1;
  const find = (text: string) => mainCity(text) ?? byCode(text) ?? byName(text);

  return {
    all: [...cities, ...airports.filter((airport) => !isListedAsCity(airport))],
    find,
    findAirport(text) {
      const [only, other] = (byCode(text) ?? find(text))?.airports ?? [];
      return only && !other ? byCode(only) : undefined;
    },
  };
}

let loaded: Places | undefined;

/** The table is a script of its own on the web, fetched when a screen first needs it. */
export async function loadPlaces(): Promise<Places> {
  if (loaded) return loaded;
  const { default: table } = await import('./airports.json');
  return (loaded ??= placesOf(table));
}
