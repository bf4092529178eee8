import { XMLParser } from 'fast-xml-parser';

import { GpxError } from './gpxError';

/** In characters. One slice takes about 20 ms to parse on a phone. */
const SLICE_LENGTH = 32_768;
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
  let openPath: string | null = '';
  for (let start = 0; start < xml.length;) {
    if (start > 0) yield start / xml.length;
    const end = findSliceEnd(xml, start);
    const reopenedTags = openPath.replace(/\/([^/]+)/g, `<$1 ${REOPENED_ATTRIBUTE}="">`);
    const nodes = parseSlice(`${reopenedTags}${xml.slice(start, end)}<${END_MARKER}/>`);
    openPath = visitNodes(nodes, '', visitor);
    if (openPath === null) break;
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

/** Returns the path of the end marker's parent, or null if `nodes` do not contain the marker. */
function visitNodes(nodes: XmlNode[], parentPath: string, visitor: XmlVisitor): string | null {
  let openPath: string | null = null;
  for (const node of nodes) {
    if (node['#text'] !== undefined) {
      visitor.visitText(parentPath, node['#text']);
      continue;
    }
    const name = Object.keys(node)[0] ?? '';
    if (name === END_MARKER) {
      openPath = parentPath;
      continue;
    }
    const path = `${parentPath}/${name}`;
    const attributes = node[':@'] ?? {};
    if (attributes[REOPENED_ATTRIBUTE] === undefined) visitor.visitElement(path, attributes);
    openPath = visitNodes(node[name] as XmlNode[], path, visitor);
  }
  return openPath;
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
