import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareBytes } from '../files';
import { pageOf, type PrintedPage } from './page';

/** In points. iOS takes its margins from here, and Android from the page's style. */
const A4 = { width: 595, height: 842, margins: { top: 42, bottom: 42, left: 40, right: 40 } };

/** Makes a PDF and hands it to another app. A browser opens its print dialog. */
export async function print(page: PrintedPage) {
  const made = new File((await printToFileAsync({ html: pageOf(page), ...A4 })).uri);
  const bytes = await made.arrayBuffer();
  made.delete();
  await shareBytes(bytes, { name: `${page.name}.pdf`, mimeType: 'application/pdf' });
}

/** A picture on the device as a page can show it. iOS prints no picture from a file. */
export const printableUri = async (uri: string, mimeType: string) =>
  `data:${mimeType};base64,${await new File(uri).base64()}`;
