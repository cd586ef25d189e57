// Times the reader as a phone runs it: node --jitless -r tsx/cjs test/reader/measure.ts FILE…
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { readPhoto } from '@/photos/reader/readPhoto';

import { sourceOf } from '../support/cameraFiles/source';

const RUNS = 20;

async function measure(path: string) {
  const bytes = new Uint8Array(readFileSync(path));
  const source = sourceOf(bytes);
  await readPhoto(source);
  const before = process.cpuUsage();
  for (let run = 0; run < RUNS; run++) await readPhoto(sourceOf(bytes));
  const { user, system } = process.cpuUsage(before);
  return {
    file: basename(path),
    cpuMs: Number(((user + system) / RUNS / 1000).toFixed(1)),
    reads: source.reads.length,
    kilobytes: Math.round(source.reads.reduce((sum, { length }) => sum + length, 0) / 1000),
  };
}

async function main(): Promise<void> {
  const rows = [];
  for (const path of process.argv.slice(2)) rows.push(await measure(path));
  console.table(rows);
}

void main();
