import { downloadShare } from '@/components/models/downloadShare';
import type { Core } from '@/core';
import { formatBytes, formatPercent } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { ModelStatus } from '@/models/modelStatus';

export type Facts = Awaited<ReturnType<Core['field']['checks']>>;

export type Fix =
  | 'systemSettings'
  | 'cameraSetup'
  | 'freeUp'
  | 'turnOnLocation'
  | 'allowLocation'
  | 'getModels'
  | 'showDownload';

type Finding = {
  /** `todo` is a step still to come; `optional` never stands in the way of photos. */
  level: 'ok' | 'optional' | 'todo' | 'problem';
  line: string;
  help: string;
  fix?: Fix;
};

export type Check = Finding & { id: 'hotspot' | 'camera' | 'storage' | 'location' | 'model' };

function found(level: Finding['level'], line: string, help: string, fix?: Fix): Finding {
  return { level, line, help, fix };
}

function hotspot({ network, camera }: Facts): Finding {
  if (network.hotspot === 'on')
    return found('ok', t('checks.hotspotOn'), t('checks.hotspotOn.help'));
  if (network.hotspot === 'off') {
    const help = t(network.address ? 'checks.hotspotOff.wifi' : 'checks.hotspotOff.help');
    return found('problem', t('checks.hotspotOff'), help, 'systemSettings');
  }
  const linked = camera.state === 'connected' || camera.state === 'receiving';
  const help = t('checks.hotspotUnknown.help');
  return found(linked ? 'optional' : 'todo', t('checks.hotspotUnknown'), help, 'systemSettings');
}

function camera({ camera: { state, server, problem }, skippedUploads }: Facts): Finding {
  if (problem || server === 'portBusy') {
    const help = t('checks.cameraProblem.help');
    return found('problem', t('checks.cameraProblem'), help, 'cameraSetup');
  }
  if (state === 'neverConnected') {
    return found('todo', t('checks.cameraNew'), t('checks.cameraNew.help'), 'cameraSetup');
  }
  const key = state === 'waiting' ? 'checks.cameraWaiting' : 'checks.cameraConnected';
  const skipped = skippedUploads > 0 && t('checks.skipped', { count: skippedUploads });
  return found('ok', t(key), skipped || t(`${key}.help`), 'cameraSetup');
}

function storage({ storage: { freeBytes, low } }: Facts): Finding {
  const key = low ? 'checks.storageLow' : 'checks.storageFine';
  const help = t(`${key}.help`, { free: formatBytes(freeBytes) });
  return low ? found('problem', t(key), help, 'freeUp') : found('ok', t(key), help);
}

function location(facts: Facts): Finding {
  const gain = t('checks.locationOn.help');
  const loss = t('checks.locationOff.help');
  switch (facts.location) {
    case 'granted':
      return found('ok', t('checks.locationOn'), gain);
    case 'undetermined':
      return found('optional', t('checks.locationUnasked'), gain, 'allowLocation');
    case 'off':
      return found('optional', t('checks.locationOff'), loss, 'turnOnLocation');
    case 'denied':
      return found('optional', t('checks.locationDenied'), loss, 'allowLocation');
    case 'blocked':
      return found('optional', t('checks.locationDenied'), loss, 'systemSettings');
  }
}

function model(status: ModelStatus): Finding {
  const { state, installed } = status;
  if (state === 'unsupported') {
    return found('optional', t('checks.modelUnsupported'), t('checks.modelUnsupported.help'));
  }
  if (installed) {
    const known = t('checks.modelReady.help', { count: installed.speciesCount });
    return found('ok', t('checks.modelReady'), known);
  }
  const help = t('checks.modelAbsent.help');
  if (state === 'absent') return found('problem', t('checks.modelAbsent'), help, 'getModels');
  if (state === 'downloading') {
    const percent = formatPercent(downloadShare(status));
    return found('todo', t('checks.modelDownloading', { percent }), help, 'showDownload');
  }
  return found('problem', t(`models.state.${state}`), help, 'showDownload');
}

export function wordChecks(facts: Facts, models: ModelStatus): Check[] {
  return [
    { id: 'hotspot', ...hotspot(facts) },
    { id: 'camera', ...camera(facts) },
    { id: 'storage', ...storage(facts) },
    { id: 'location', ...location(facts) },
    { id: 'model', ...model(models) },
  ];
}

/** The one thing most worth saying: the first problem, else the next step, else that all is well. */
export function headline(checks: Check[]): Pick<Check, 'level' | 'line'> {
  const [problem, ...others] = checks.filter(({ level }) => level === 'problem');
  if (problem && others.length > 0) {
    return { ...problem, line: t('checks.more', { line: problem.line, count: others.length }) };
  }
  const next = problem ?? checks.find(({ level }) => level === 'todo');
  return next ?? { level: 'ok', line: t('checks.allSet') };
}
