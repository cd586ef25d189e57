import { z } from 'zod';

// docs/backup.md describes the file. It is no zip because a zip's checksum would be a JavaScript
// loop over every byte, while phones compute MD5 natively.

export const FORMAT = 1;
export const SIGNATURE = 'PINFEATHER BACKUP ';
export const FIRST_LINE = `${SIGNATURE}${String(FORMAT).padStart(4, '0')}\n`;

/** A block is read, written and hashed in one go, which holds up the screens for that long. */
export const BLOCK_BYTES = 2 ** 21;
export const MOST_PIECES = 1000;

/** The database's name in a backup. It comes before every picture. */
export const RECORDS = 'records.db';

const size = z.int().nonnegative();

export const indexSchema = z.object({
  number: size,
  last: z.boolean(),
  /** A file's name, where in that file the piece begins, and its length. */
  pieces: z.array(z.tuple([z.string(), size, size])),
});

export type BlockIndex = z.infer<typeof indexSchema>;

type BlockHead = { indexBytes: number; dataBytes: number; md5: string };

const digits = (count: number) => String(count).padStart(8, '0');

export const HEAD_BYTES = 51;

export function writeHead({ indexBytes, dataBytes, md5 }: BlockHead): string {
  return `${digits(indexBytes)} ${digits(dataBytes)} ${md5}\n`;
}

export function readHead(line: string): BlockHead | null {
  const [, index, data, md5] = /^(\d{8}) (\d{8}) ([0-9a-f]{32})\n$/.exec(line) ?? [];
  const [indexBytes, dataBytes] = [Number(index), Number(data)];
  return md5 && Math.max(indexBytes, dataBytes) <= BLOCK_BYTES
    ? { indexBytes, dataBytes, md5 }
    : null;
}
