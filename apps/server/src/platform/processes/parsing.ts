import { parseXml, rootOf, type XmlElement } from '../xml';
import type { TASKS } from './parsing-tasks';
import { TaskProcess } from './task-process';

const LIMITS = { seconds: 60, memoryMb: 1000, idleSeconds: 120 };
/** Up to here, parsing holds up other requests for no longer than a query does. */
const SMALL_XML_BYTES = 50_000;

const parsingProcess = () =>
  new TaskProcess<typeof TASKS>(new URL('./parsing-worker.mjs', import.meta.url), LIMITS, true);

// Two, so that a fare search never waits behind an import.
export const tableParser = parsingProcess();
const xmlParser = parsingProcess();

/** `readXml` for the thread that serves requests. */
export const readXmlAside = async (bytes: Uint8Array): Promise<XmlElement> =>
  rootOf(bytes.length > SMALL_XML_BYTES ? await xmlParser.run('xml', () => [bytes]) : parseXml(bytes));
