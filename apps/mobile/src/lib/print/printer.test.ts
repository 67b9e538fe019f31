import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { markup } from './html';
import { print, printableUri } from './printer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'cache/Print/made.pdf' })) }));

const mockFiles = new Map([
  ['cache/Print/made.pdf', Buffer.from('%PDF')],
  ['cache/page.jpg', Buffer.from('JPEG')],
]);
jest.mock('expo-file-system', () => {
  class File {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    arrayBuffer = async () => mockFiles.get(this.uri);
    base64 = async () => mockFiles.get(this.uri).toString('base64');
    create = () => undefined;
    write = (bytes) => mockFiles.set(this.uri, Buffer.from(bytes));
    delete = () => mockFiles.delete(this.uri);
  }
  return { File, Directory: File, Paths: { cache: 'cache' } };
});

test('a phone prints a page with its pictures inside and its texts as text, and shares the PDF by name', async () => {
  const body = markup`<p title="${'" onload="x'}">${['<b>x</b>', 0, null]}</p><img src="${await printableUri('cache/page.jpg', 'image/jpeg')}">`;
  const figure = { label: 'Paid', amount: '¥1.00' };
  await print({ language: 'zh-CN', name: '费用 1/2', company: 'R&D', title: '费用', figure, body });

  const { html } = printToFileAsync.mock.calls[0][0];
  expect(html).toContain('<p title="&quot; onload=&quot;x">&lt;b&gt;x&lt;/b&gt;0</p>');
  expect(html).toContain('<img src="data:image/jpeg;base64,SlBFRw==">');
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect([uri.split('/').at(-1), mimeType, String(mockFiles.get(uri))]).toEqual([
    '费用 1_2.pdf',
    'application/pdf',
    '%PDF',
  ]);
  expect(mockFiles.has('cache/Print/made.pdf')).toBe(false);
});
