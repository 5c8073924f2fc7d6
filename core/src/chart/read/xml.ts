import { XMLParser } from 'fast-xml-parser';

import { cleanText } from './clean';

export type XmlElement = {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: XmlNode[];
};
export type XmlNode = XmlElement | string;

type ParsedNode = Record<string, unknown>;

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  ignoreDeclaration: true,
  ignorePiTags: true,
  parseTagValue: false,
  trimValues: false,
  htmlEntities: true,
});

function toNode({ ':@': attributes = {}, ...content }: ParsedNode): XmlNode {
  const [name, value] = Object.entries(content)[0];
  if (name === '#text') return cleanText(String(value));
  const children = (value as ParsedNode[]).map(toNode);
  return { name, attributes: attributes as XmlElement['attributes'], children };
}

const isElement = (node: XmlNode) => typeof node !== 'string';

/** The root element, or null for text that is not well-formed XML. */
export function parseXml(text: string): XmlElement | null {
  // No song format declares entities, and nested ones can unfold without end.
  if (text.includes('<!ENTITY')) return null;
  try {
    return (parser.parse(text, true) as ParsedNode[]).map(toNode).find(isElement) ?? null;
  } catch {
    return null;
  }
}

/** The elements found by following child names from `parent`; all its children for no name. */
export function elementsAt(parent: XmlElement, ...path: string[]): XmlElement[] {
  const children = parent.children.filter(isElement);
  if (path.length === 0) return children;
  const named = children.filter(({ name }) => name === path[0]);
  return path.length === 1 ? named : named.flatMap((child) => elementsAt(child, ...path.slice(1)));
}

export const textOf = (node: XmlNode): string =>
  isElement(node) ? node.children.map(textOf).join('') : node;

export const oneLine = (text = '') => cleanText(text).replace(/\s+/g, ' ').trim();
