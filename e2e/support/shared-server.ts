import { launch, scratchFolder } from '../../dev/servers';
import { STUB_SETTINGS } from '../../dev/stub-settings';

/** One built server for the whole run. Tests keep apart by each having a company of their own. */
export default async function startSharedServer() {
  const { url, stop } = await launch({ ...STUB_SETTINGS, DEFRAY_DATA_DIR: scratchFolder() });
  process.env.SHARED_SERVER_URL = url;
  return stop;
}
