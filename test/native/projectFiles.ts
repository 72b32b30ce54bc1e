import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {XMLParser} from 'fast-xml-parser';

/** Resolves `path` against the project root. */
export const resolvePath = (...path: string[]) =>
  join(__dirname, '../..', ...path);

export const readText = (path: string) =>
  readFileSync(resolvePath(path), 'utf8');

const REPEATED_TAGS = [
  'uses-permission',
  'action',
  'item',
  'color',
  'string',
  'exclude',
];

/** Attributes become properties without their namespace prefix. Throws on malformed XML. */
export function readXml(path: string) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: tagName => REPEATED_TAGS.includes(tagName),
  });
  return parser.parse(readText(path), true);
}
