import { createPackAnalyzer } from '@/analysis/packAnalyzer';
import { createAnalysisQueue } from '@/analysis/queue';
import { createReanalysis } from '@/analysis/reanalysis';
import { createSaveFindings } from '@/analysis/saveFindings';
import { createBackupService } from '@/backup/backupService';
import { createCameraService } from '@/camera/cameraService';
import { createLockedReceiving } from '@/camera/lockedReceiving';
import { createBurstService } from '@/culling/burstService';
import { createMarkService } from '@/culling/markService';
import { createNameService } from '@/culling/nameService';
import { createViewerService } from '@/culling/viewerService';
import { createDemoService } from '@/demo/demoService';
import { createExportService } from '@/exports/exportService';
import { createFieldService } from '@/field/fieldService';
import { createFirstsService } from '@/firsts/firstsService';
import { createNewsDesk } from '@/firsts/news';
import { createImportService } from '@/imports/importService';
import { createJournalService } from '@/journal/journalService';
import { createLifeListService } from '@/lifeList/lifeListService';
import { createSeenBeforeService } from '@/lifeList/seenBeforeService';
import { createLightService } from '@/light/lightService';
import { createPlaceService } from '@/light/placeService';
import { createLocator } from '@/location/locator';
import { createTracker } from '@/location/tracker';
import { createModelService } from '@/models/modelService';
import { createIntake } from '@/photos/intake';
import { createPhotoService } from '@/photos/photoService';
import { createAnnouncer } from '@/pocket/announcer';
import { createLockCard } from '@/pocket/lockCard';
import type { CorePorts } from '@/ports/core';
import { createRemovalService } from '@/removal/removalService';
import { createSweeper } from '@/removal/sweeper';
import { createReportService } from '@/report/reportService';
import { openServiceContext } from '@/serviceContext';
import { createCleanUpService } from '@/storage/cleanUpService';
import { createUsageService } from '@/storage/usageService';
import { createAcceptReview } from '@/taxa/acceptReview';
import { followChanges } from '@/taxa/followChanges';
import { createTaxaService } from '@/taxa/taxaService';
import { createCameraClockService } from '@/trips/cameraClockService';
import { createFiling } from '@/trips/filing';
import { createLifeCycle } from '@/trips/lifeCycle';
import { createTripService } from '@/trips/tripService';
import type { Settings } from '@/types/settings';

export type RunningCore = Awaited<ReturnType<typeof createCore>>;

/** All that screens can do: async calls on plain data, grouped by resource, and one event stream. */
export type Core = RunningCore['core'];

/** Wires the services to the ports and takes up whatever an earlier run left unfinished. */
export async function createCore(ports: CorePorts) {
  const { context, close } = await openServiceContext(ports);
  const { events, settings } = context;

  const taxa = await createTaxaService(context);
  const models = await createModelService(context);
  const lifeCycle = await createLifeCycle(context);
  const filing = createFiling(context, lifeCycle);
  const trips = createTripService(context, lifeCycle);
  const locator = createLocator(context);
  const tracker = createTracker(context, lifeCycle, locator);
  const sweeper = createSweeper(context);
  const demo = await createDemoService(context, sweeper);
  const announcer = createAnnouncer(context);
  const report = createNewsDesk(events, announcer.hear);

  const intake = await createIntake(context, filing, sweeper);
  const packAnalyzer = createPackAnalyzer(ports, {
    installed: models.installed,
    lineages: taxa.lineages,
  });
  const queue = createAnalysisQueue(context, {
    analyzer: ports.wrapAnalyzer?.(packAnalyzer) ?? packAnalyzer,
    hasModels: () => models.installed() !== null,
    saveFindings: followChanges(context, createSaveFindings(context, { sweeper, report })),
    uploadsSoFar: intake.uploadsSoFar,
  });

  const imports = createImportService(context, { intake, filing, sweeper, announcer });
  const camera = await createCameraService(context, intake);
  const field = createFieldService(context, {
    cameraStatus: camera.status,
    skippedUploads: intake.skippedUploads,
  });
  const lockCard = createLockCard(context, {
    openTrip: trips.api.open,
    cameraStatus: camera.status,
  });

  context.onClose(ports.network.onChange(() => events.changed('network')));
  // The user may have freed space in another app meanwhile.
  context.onClose(ports.phone.onWake(() => events.changed('storage', 'network')));
  await queue.start();
  intake.start();
  await imports.start();

  const journal = createJournalService(context).api;
  const core = {
    subscribe: events.subscribe,
    clock: {
      now: async () => ports.clock.now(),
      utcOffsetMin: async (at: number) => ports.clock.utcOffsetMin(at),
    },
    settings: {
      get: async () => settings.current(),
      update: (change: Partial<Settings>) => settings.update(change),
    },
    models: models.api,
    taxa: { ...taxa.api, acceptReview: createAcceptReview(context) },
    storage: createUsageService(context, models.bytesOnPhone).api,
    announcer: announcer.api,
    demo: demo.api,
    camera: camera.api,
    lockedReceiving: createLockedReceiving(context).api,
    field: field.api,
    trips: trips.api,
    cameraClock: createCameraClockService(context).api,
    location: locator.api,
    light: createLightService(context, locator).api,
    places: createPlaceService(context).api,
    photos: { ...createPhotoService(context).api, wantThumbnail: queue.wantThumbnail },
    imports: imports.api,
    exports: createExportService(context).api,
    journal,
    report: createReportService(context, journal).api,
    analysis: createReanalysis(context).api,
    firsts: createFirstsService(context).api,
    lifeList: createLifeListService(context).api,
    seenBefore: createSeenBeforeService(context).api,
    viewer: createViewerService(context).api,
    bursts: createBurstService(context).api,
    marks: createMarkService(context).api,
    names: createNameService(context).api,
    removal: createRemovalService(context, { sweeper, cancelImport: imports.api.cancel }).api,
    cleanUp: createCleanUpService(context, sweeper).api,
    backup: createBackupService(context, { imports, intake, queue, sweeper }).api,
  };

  /** Resolves when every photo that has come in is filed and, where it can be, analysed. */
  async function idle(): Promise<void> {
    await imports.idle();
    await intake.idle();
    await lifeCycle.idle();
    await tracker.idle();
    await queue.idle();
    await imports.summarized();
    await Promise.all([sweeper.idle(), announcer.idle(), lockCard.idle()]);
  }

  return { core, idle, close };
}
