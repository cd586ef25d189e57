import * as onnxRuntime from 'onnxruntime-node';

import type { CorePorts } from '@/ports/core';
import type { LockCard, NetworkType } from '@/ports/phone';
import type { Position } from '@/types/geometry';

import { createNodePorts } from '../../dev/node/ports';
import type { Answer, Platform } from '../phone/doubles/system';
import { openPhone } from '../phone/openPhone';
import { afterTest, scratchFolder } from '../support/cleanups';

/** One set of adapters, and the world around them. */
export type Rig = {
  ports: CorePorts;
  /** A folder outside app storage, and what the folder picker gives for it. */
  card: { folder: string; picked: string };
  answerLocationPrompt(answer: Answer): void;
  moveTo(position: Position | null): unknown;
  heard: string[];
  endLine(): void;
  setEarbuds(on: boolean): void;
  lockScreen(): LockCard[];
  setNetworkType(type: NetworkType): void;
  setHotspot(on: boolean): void;
  leaveAndReturn(): void;
};

async function inNode(): Promise<Rig> {
  // Its native half loads once, however often the phone rigs reset the modules.
  jest.doMock('onnxruntime-node', () => onnxRuntime);
  const { ports, standIns } = createNodePorts({
    dataDir: scratchFolder(),
    network: { hotspot: 'off' },
    threads: 1,
  });
  const { location, speech, lockCard, network, phone } = standIns;
  const card = scratchFolder();
  afterTest(ports.sql.close);
  speech.hold();
  return {
    ports,
    card: { folder: card, picked: card },
    answerLocationPrompt: location.answerWith,
    moveTo: location.setPosition,
    heard: speech.lines,
    endLine: speech.finish,
    setEarbuds: (on) => speech.setRoute(on ? 'earbuds' : 'speaker'),
    lockScreen: () => [lockCard.current()].filter((shown) => shown !== null),
    setNetworkType: (type) => network.set({ type }),
    setHotspot: (on) => network.set({ hotspot: on ? 'on' : 'off' }),
    leaveAndReturn: () => phone.wake(),
  };
}

async function onPhone(platform: Platform): Promise<Rig> {
  const { phone, ports } = await openPhone(platform);
  return {
    ports,
    card: { folder: phone.card, picked: `${phone.uriOf(phone.card)}/` },
    answerLocationPrompt: (answer) => void (phone.location.permission.answer = answer),
    moveTo: phone.location.moveTo,
    heard: phone.speech.heard,
    endLine: () => phone.speech.end(),
    setEarbuds: (on) => void (phone.speech.audio.earbuds = on),
    lockScreen: () => [...phone.notifications.shown.values()],
    setNetworkType: (type) => phone.network.set({ type }),
    setHotspot: (hotspot) => phone.network.set({ hotspot }),
    leaveAndReturn() {
      phone.enter('background');
      phone.enter('active');
    },
  };
}

export const NODE = { name: 'Node', open: inNode };

export const PHONES = [
  { name: 'iOS', open: () => onPhone('ios') },
  { name: 'Android', open: () => onPhone('android') },
];

export const RIGS = [NODE, ...PHONES];

/** Time moves only when the test moves it. */
export function stopTime(): void {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  afterTest(() => jest.useRealTimers());
}
