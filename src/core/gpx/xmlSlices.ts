import { XMLParser } from 'fast-xml-parser';

import { GpxError } from './gpxError';

/** In characters. A slice takes tens of milliseconds to parse without a JIT compiler. */
const SLICE_LENGTH = 32_768;
/** A text or tag is never split, and the parser takes tens of bytes for each of its characters. */
const MAX_SLICE_LENGTH = 2_000_000 + 2 * SLICE_LENGTH;
const MAX_DEPTH = 32;

/** Appended to each slice: its ancestors in the parsed tree are the elements left open. */
const END_MARKER = 'daymark-slice-end';
/** Marks an ancestor that is opened again at the start of a slice. */
const REOPENED_ATTRIBUTE = 'daymark-reopened';

export type XmlAttributes = Readonly<Partial<Record<string, string>>>;

/** `path` is an element's local name after its ancestors', such as "/gpx/trk/name". */
export interface XmlVisitor {
  visitElement(path: string, attributes: XmlAttributes): void;
  visitText(path: string, text: string): void;
}

/** A node of fast-xml-parser's `preserveOrder` tree; an element's first key is its name. */
interface XmlNode {
  '#text'?: string;
  ':@'?: XmlAttributes;
  [name: string]: unknown;
}

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  ignoreDeclaration: true,
  ignorePiTags: true,
  parseTagValue: false,
  trimValues: false,
  // Also enables numeric character references.
  htmlEntities: true,
  maxNestedTags: MAX_DEPTH,
  jPath: false,
});

/**
 * Passes `xml` to `visitor` in document order, a slice at a time, and yields the fraction read
 * after each slice but the last. One parser call on a whole file would block for seconds.
 */
export function* visitXmlSlices(xml: string, visitor: XmlVisitor): Generator<number> {
  let openPath = '';
  for (let start = 0; start < xml.length;) {
    if (start > 0) yield start / xml.length;
    const end = findSliceEnd(xml, start);
    if (end - start > MAX_SLICE_LENGTH) throw new GpxError('textTooLong');
    const reopenedTags = openPath.replace(/\/([^/]+)/g, `<$1 ${REOPENED_ATTRIBUTE}="">`);
    const nodes = parseSlice(`${reopenedTags}${xml.slice(start, end)}<${END_MARKER}/>`);
    openPath = findOpenPath(nodes);
    visitNodes(nodes, '', visitor);
    start = end;
  }
  if (openPath !== '') throw new GpxError('malformed');
}

function parseSlice(slice: string): XmlNode[] {
  try {
    return parser.parse(slice) as XmlNode[];
  } catch (cause) {
    throw new GpxError('malformed', { cause });
  }
}

function getElementName(node: XmlNode): string {
  return Object.keys(node)[0] ?? '';
}

/** The path of the end marker's parent. A tag that was cut short swallows the marker. */
function findOpenPath(nodes: XmlNode[]): string {
  const lastNode = nodes[nodes.length - 1];
  if (!lastNode || lastNode['#text'] !== undefined) throw new GpxError('malformed');
  const name = getElementName(lastNode);
  return name === END_MARKER ? '' : `/${name}${findOpenPath(lastNode[name] as XmlNode[])}`;
}

function visitNodes(nodes: XmlNode[], parentPath: string, visitor: XmlVisitor): void {
  for (const node of nodes) {
    if (node['#text'] !== undefined) {
      visitor.visitText(parentPath, node['#text']);
      continue;
    }
    const name = getElementName(node);
    const path = `${parentPath}/${name}`;
    const attributes = node[':@'] ?? {};
    const isFromFile = name !== END_MARKER && attributes[REOPENED_ATTRIBUTE] === undefined;
    if (isFromFile) visitor.visitElement(path, attributes);
    visitNodes(node[name] as XmlNode[], path, visitor);
  }
}

/** An index just before a start tag or after an end tag, outside comments and CDATA sections. */
function findSliceEnd(xml: string, start: number): number {
  let end = findTagBoundary(xml, start + SLICE_LENGTH);
  for (let offset = start; ;) {
    const opening = /<!--|<!\[CDATA\[/.exec(xml.slice(offset, end));
    if (!opening) return end;
    offset = xml.indexOf(opening[0] === '<!--' ? '-->' : ']]>', offset + opening.index);
    if (offset === -1) throw new GpxError('malformed');
    if (offset >= end) end = findTagBoundary(xml, offset);
  }
}

function findTagBoundary(xml: string, fromIndex: number): number {
  const boundary = /<\/[^<>]*>|<[^/!?]/g;
  boundary.lastIndex = fromIndex;
  const match = boundary.exec(xml);
  if (!match) return xml.length;
  return match[0].startsWith('</') ? boundary.lastIndex : match.index;
}
