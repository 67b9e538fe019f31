import { XMLParser } from 'fast-xml-parser';
import { SyntaxValidator } from 'fast-xml-validator';
import { MEGABYTE } from './sizes';
import { Unreadable } from './unreadable';

export const MAX_XML_MB = 10;
const MAX_DEPTH = 60;

type Node = Record<string, unknown>;

/** Names are local, since senders choose their own prefixes. A path is names joined by `/`. */
export class XmlElement {
  constructor(
    readonly name: string,
    private readonly node: Node,
  ) {}

  get text(): string {
    return String(this.node['#text'] ?? '').trim();
  }

  get children(): XmlElement[] {
    return Object.keys(this.node).flatMap((name) => this.named(name));
  }

  attribute(name: string): string | undefined {
    return this.node[`@${name}`] as string | undefined;
  }

  /** What lies at each of the paths, in their order. */
  all(...paths: string[]): XmlElement[] {
    const step = (elements: XmlElement[], name: string) => elements.flatMap((element) => element.named(name));
    return paths.flatMap((path) => path.split('/').reduce(step, [this]));
  }

  first(...paths: string[]): XmlElement | undefined {
    return this.all(...paths)[0];
  }

  textAt(...paths: string[]): string | undefined {
    return this.all(...paths).find(({ text }) => text)?.text;
  }

  private named(name: string) {
    const nodes = this.node[name];
    return Array.isArray(nodes) ? nodes.map((node: Node) => new XmlElement(name, node)) : [];
  }
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  removeNSPrefix: true,
  ignoreDeclaration: true,
  ignorePiTags: true,
  parseTagValue: false,
  alwaysCreateTextNode: true,
  // This is also what decodes numeric references such as &#233;.
  htmlEntities: true,
  maxNestedTags: MAX_DEPTH,
  jPath: false,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

export const looksLikeXml = (bytes: Buffer) => /^\s*</.test(bytes.toString('utf8', 0, 1000));

const DECLARED_ENCODING = /^<\?xml[^>]+encoding=["'](gbk|gb2312|gb18030|iso-8859-15?|windows-125\d)["']/i;

/** A DOCTYPE is refused, so no entity is ever defined, let alone fetched. */
export function parseXml(bytes: Uint8Array): Node {
  if (bytes.length > MAX_XML_MB * MEGABYTE)
    throw new Unreadable(`The XML is larger than ${MAX_XML_MB} MB`, { reason: 'too_large' });
  const encoding = DECLARED_ENCODING.exec(String.fromCharCode(...bytes.subarray(0, 100)))?.[1];
  const text = new TextDecoder(encoding).decode(bytes).trim();
  if (/<!DOCTYPE/i.test(text))
    throw new Unreadable('This is a web page, or XML with a DOCTYPE, which is not read', { reason: 'doctype' });
  try {
    SyntaxValidator.validate(text);
    return parser.parse(text);
  } catch (cause) {
    const { message } = cause as Error;
    const reason = /nested tags/i.test(message) ? 'too_large' : 'damaged';
    throw new Unreadable(`This is not readable XML: ${message.slice(0, 200)}`, { cause, reason });
  }
}

export function rootOf(document: Node): XmlElement {
  const [root] = new XmlElement('', document).children;
  if (root) return root;
  throw new Unreadable('The XML is empty');
}

export const readXml = (bytes: Uint8Array) => rootOf(parseXml(bytes));
