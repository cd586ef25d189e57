import { readInstallFact, writeInstallFact } from '@/db/settings';
import type { RandomPort } from '@/ports/phone';
import type { ServiceContext } from '@/serviceContext';

import type { Credentials } from './ftp/types';

const USER = 'camera';
const PASSWORD_FACT = 'ftpPassword';
const PASSWORD_LENGTH = 8;
/** It is typed with a camera's dial, so it has one letter case and nothing that looks alike. */
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
/** Bytes from here up would favour the first letters. */
const FAIR_BELOW = 256 - (256 % ALPHABET.length);

export function makePassword(random: Pick<RandomPort, 'bytes'>): string {
  let password = '';
  while (password.length < PASSWORD_LENGTH) {
    for (const byte of random.bytes(PASSWORD_LENGTH - password.length)) {
      if (byte < FAIR_BELOW) password += ALPHABET[byte % ALPHABET.length];
    }
  }
  return password;
}

export async function loadCredentials({ db, ports }: ServiceContext): Promise<Credentials> {
  let password = await readInstallFact(db, PASSWORD_FACT);
  if (password === null) {
    password = makePassword(ports.random);
    await writeInstallFact(db, PASSWORD_FACT, password);
  }
  return { user: USER, password };
}
