import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { SaxesParser } from 'saxes';

type XmlElement = { name: string; attributes: Record<string, string>; text: string };

/** Every element in document order. Throws unless the XML is well formed. */
export function readXml(xml: string): XmlElement[] {
  const elements: XmlElement[] = [];
  const open: XmlElement[] = [];
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    const element = { name, attributes, text: '' };
    elements.push(element);
    open.push(element);
  });
  parser.on('text', (text) => Object.assign(open.at(-1) ?? {}, { text }));
  parser.on('closetag', () => open.pop());
  parser.write(xml).close();
  return elements;
}

export function readSidecar(xml = '') {
  const elements = readXml(xml);
  const fields = elements.find(({ name }) => name === 'rdf:Description')?.attributes ?? {};
  const items = elements.filter(({ name }) => name === 'rdf:li').map(({ text }) => text);
  return {
    rating: Number(fields['xmp:Rating']),
    label: fields['xmp:Label'],
    keywords: items.filter((item) => !item.includes('|')),
    paths: items.filter((item) => item.includes('|')),
  };
}

export function readZip(path: string): Record<string, string> {
  const entries = Object.entries(unzipSync(readFileSync(path)));
  return Object.fromEntries(entries.map(([name, bytes]) => [name, strFromU8(bytes)]));
}

export const readCsv = (text: string) =>
  Papa.parse<string[]>(text, { delimiter: ',', skipEmptyLines: true }).data;

/** The clock times of each segment's points. */
export function readTrackTimes(gpx: string): string[][] {
  const segments: string[][] = [];
  for (const { name, text } of readXml(gpx)) {
    if (name === 'trkseg') segments.push([]);
    if (name === 'time') segments.at(-1)?.push(text.slice(11, -1));
  }
  return segments;
}
