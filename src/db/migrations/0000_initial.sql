CREATE TABLE `detections` (
	`id` text PRIMARY KEY NOT NULL,
	`photoId` text NOT NULL,
	`position` integer NOT NULL,
	`bbox` text NOT NULL,
	`headBox` text,
	`taxonId` integer NOT NULL,
	`confidence` real NOT NULL,
	`candidates` text NOT NULL,
	`inFlight` integer DEFAULT false NOT NULL,
	`score` integer,
	`merit` integer NOT NULL,
	`sharpness` real NOT NULL,
	`headHidden` integer DEFAULT false NOT NULL,
	`occluded` integer DEFAULT false NOT NULL,
	`catchlight` integer DEFAULT false NOT NULL,
	`separation` real,
	`softCause` text NOT NULL,
	`trackId` text,
	`corrected` integer DEFAULT false NOT NULL,
	`confirmed` integer DEFAULT false NOT NULL,
	`dismissed` integer DEFAULT false NOT NULL,
	`cropPath` text,
	FOREIGN KEY (`photoId`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`taxonId`) REFERENCES `taxa`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `detectionsByPhoto` ON `detections` (`photoId`,`position`);--> statement-breakpoint
CREATE INDEX `detectionsByTaxon` ON `detections` (`taxonId`);--> statement-breakpoint
CREATE INDEX `detectionsByTrack` ON `detections` (`trackId`,`taxonId`);--> statement-breakpoint
CREATE TABLE `focusMaps` (
	`detectionId` text PRIMARY KEY NOT NULL,
	`photoId` text NOT NULL,
	`map` text NOT NULL,
	FOREIGN KEY (`photoId`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `focusMapsByPhoto` ON `focusMaps` (`photoId`);--> statement-breakpoint
CREATE TABLE `notBirds` (
	`id` text PRIMARY KEY NOT NULL,
	`photoId` text NOT NULL,
	`position` integer NOT NULL,
	`bbox` text NOT NULL,
	`headBox` text,
	`taxonId` integer NOT NULL,
	`confidence` real NOT NULL,
	`candidates` text NOT NULL,
	`inFlight` integer DEFAULT false NOT NULL,
	`score` integer,
	`merit` integer NOT NULL,
	`sharpness` real NOT NULL,
	`headHidden` integer DEFAULT false NOT NULL,
	`occluded` integer DEFAULT false NOT NULL,
	`catchlight` integer DEFAULT false NOT NULL,
	`separation` real,
	`softCause` text NOT NULL,
	`trackId` text,
	`corrected` integer DEFAULT false NOT NULL,
	`confirmed` integer DEFAULT false NOT NULL,
	`dismissed` integer DEFAULT false NOT NULL,
	`cropPath` text,
	FOREIGN KEY (`photoId`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`taxonId`) REFERENCES `taxa`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `notBirdsByPhoto` ON `notBirds` (`photoId`);--> statement-breakpoint
CREATE TABLE `discards` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`path` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `clockShifts` (
	`id` text PRIMARY KEY NOT NULL,
	`cameraModel` text,
	`cameraSerial` text,
	`fromCameraTime` text NOT NULL,
	`toCameraTime` text NOT NULL,
	`shiftMs` integer NOT NULL,
	`utcOffsetMin` integer,
	`clockSet` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `filings` (
	`photoId` text PRIMARY KEY NOT NULL,
	`importId` text,
	`fileOffsetMin` integer,
	FOREIGN KEY (`photoId`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `importTrips` (
	`tripId` text PRIMARY KEY NOT NULL,
	`importId` text NOT NULL,
	`zoneKnown` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`tripId`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `tripsByImport` ON `importTrips` (`importId`);--> statement-breakpoint
CREATE TABLE `shiftedPhotos` (
	`shiftId` text NOT NULL,
	`photoId` text NOT NULL,
	PRIMARY KEY(`shiftId`, `photoId`),
	FOREIGN KEY (`shiftId`) REFERENCES `clockShifts`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`photoId`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `shiftsByPhoto` ON `shiftedPhotos` (`photoId`);--> statement-breakpoint
CREATE TABLE `lifeEntries` (
	`taxonId` integer PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`firstPhotoId` text NOT NULL,
	`coverPhotoId` text,
	`confirmedAt` integer,
	FOREIGN KEY (`taxonId`) REFERENCES `taxa`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `tripFirsts` (
	`tripId` text NOT NULL,
	`taxonId` integer NOT NULL,
	`kind` text NOT NULL,
	`photoId` text NOT NULL,
	PRIMARY KEY(`tripId`, `taxonId`),
	FOREIGN KEY (`photoId`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`tripId`,`taxonId`) REFERENCES `sightings`(`tripId`,`taxonId`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `firstsByTaxon` ON `tripFirsts` (`taxonId`,`kind`);--> statement-breakpoint
CREATE INDEX `firstsByPhoto` ON `tripFirsts` (`photoId`);--> statement-breakpoint
CREATE TABLE `importFiles` (
	`jobId` text NOT NULL,
	`position` integer NOT NULL,
	`fileId` text NOT NULL,
	`name` text NOT NULL,
	`relativePath` text NOT NULL,
	`path` text,
	`size` integer NOT NULL,
	`temporary` integer DEFAULT false NOT NULL,
	`spare` integer DEFAULT false NOT NULL,
	`interruptions` integer DEFAULT 0 NOT NULL,
	`outcome` text,
	`error` text,
	`photoId` text,
	PRIMARY KEY(`jobId`, `position`),
	FOREIGN KEY (`jobId`) REFERENCES `importJobs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `importFilesWaiting` ON `importFiles` (`jobId`,`outcome`,`position`) WHERE outcome is null;--> statement-breakpoint
CREATE TABLE `importJobs` (
	`id` text PRIMARY KEY NOT NULL,
	`tripId` text,
	`source` text NOT NULL,
	`total` integer NOT NULL,
	`done` integer DEFAULT 0 NOT NULL,
	`state` text NOT NULL,
	`cursor` text DEFAULT '' NOT NULL,
	`obstacle` text,
	`previewsOnly` integer DEFAULT false NOT NULL,
	`skipped` integer DEFAULT 0 NOT NULL,
	`seen` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`tripId`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `pickedCopies` (
	`importId` text NOT NULL,
	`path` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photoFiles` (
	`id` text PRIMARY KEY NOT NULL,
	`photoId` text NOT NULL,
	`name` text NOT NULL,
	`path` text,
	`format` text NOT NULL,
	`size` integer NOT NULL,
	`cameraTime` text,
	`md5` text,
	`truncated` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`photoId`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `filesByPhoto` ON `photoFiles` (`photoId`);--> statement-breakpoint
CREATE INDEX `filesByPath` ON `photoFiles` (`path`);--> statement-breakpoint
CREATE INDEX `filesByContent` ON `photoFiles` (`cameraTime`,`size`,`md5`);--> statement-breakpoint
CREATE INDEX `filesCutShort` ON `photoFiles` (`truncated`,`cameraTime`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`tripId` text NOT NULL,
	`source` text NOT NULL,
	`name` text NOT NULL,
	`stem` text NOT NULL,
	`filePath` text NOT NULL,
	`format` text NOT NULL,
	`takenAt` integer NOT NULL,
	`utcOffsetMin` integer NOT NULL,
	`cameraTime` text,
	`arrivedAt` integer NOT NULL,
	`liveGroup` integer DEFAULT 0 NOT NULL,
	`lat` real,
	`lon` real,
	`hasOwnPosition` integer DEFAULT false NOT NULL,
	`cameraModel` text,
	`cameraSerial` text,
	`shutterS` real,
	`focalMm` real,
	`iso` integer,
	`stars` integer,
	`focusPoint` text,
	`analysisState` text NOT NULL,
	`error` text,
	`attempts` integer DEFAULT 0 NOT NULL,
	`mark` text DEFAULT 'none' NOT NULL,
	`burstId` text,
	`picturePath` text,
	`previewBytes` integer,
	`thumbPath` text,
	`width` integer,
	`height` integer,
	FOREIGN KEY (`tripId`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photosByTrip` ON `photos` (`tripId`,`takenAt`,`stem`);--> statement-breakpoint
CREATE INDEX `photosByArrival` ON `photos` (`tripId`,`arrivedAt`);--> statement-breakpoint
CREATE INDEX `photosByExposure` ON `photos` (`stem`,`cameraTime`);--> statement-breakpoint
CREATE INDEX `photosByBurst` ON `photos` (`burstId`);--> statement-breakpoint
CREATE INDEX `photosInQueue` ON `photos` (`analysisState`,liveGroup desc,`takenAt`,`stem`);--> statement-breakpoint
CREATE INDEX `photosPicked` ON `photos` (`tripId`,`mark`) WHERE mark = 'pick';--> statement-breakpoint
CREATE INDEX `photosWithoutThumb` ON `photos` (`arrivedAt`) WHERE thumbPath is null;--> statement-breakpoint
CREATE TABLE `uploads` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`path` text NOT NULL,
	`arrivedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `places` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `seenBefore` (
	`taxonId` integer PRIMARY KEY NOT NULL,
	FOREIGN KEY (`taxonId`) REFERENCES `taxa`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `installFacts` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `appearances` (
	`photoId` text NOT NULL,
	`taxonId` integer NOT NULL,
	`detectionId` text NOT NULL,
	`tripId` text NOT NULL,
	`takenAt` integer NOT NULL,
	`stem` text NOT NULL,
	`year` integer NOT NULL,
	`rejected` integer DEFAULT false NOT NULL,
	`score` integer,
	`merit` integer NOT NULL,
	`ledger` text,
	`counted` integer DEFAULT false NOT NULL,
	`sure` integer DEFAULT false NOT NULL,
	`confirmed` integer DEFAULT false NOT NULL,
	`dismissed` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`photoId`, `taxonId`),
	FOREIGN KEY (`photoId`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `appearancesByTime` ON `appearances` (`tripId`,`taxonId`,counted desc,`takenAt`,`stem`,`sure`);--> statement-breakpoint
CREATE INDEX `appearancesByScore` ON `appearances` (`taxonId`,`tripId`,`dismissed`,`rejected`,score desc,merit desc,`takenAt`,`stem`);--> statement-breakpoint
CREATE INDEX `appearancesByYear` ON `appearances` (`taxonId`,`ledger`,`year`,`takenAt`,`stem`);--> statement-breakpoint
CREATE INDEX `appearancesConfirmed` ON `appearances` (`tripId`,`taxonId`,`confirmed`) WHERE confirmed = 1;--> statement-breakpoint
CREATE TABLE `sightings` (
	`tripId` text NOT NULL,
	`taxonId` integer NOT NULL,
	`isDemo` integer DEFAULT false NOT NULL,
	`frames` integer NOT NULL,
	`firstAt` integer NOT NULL,
	`firstPhotoId` text NOT NULL,
	`bestPhotoId` text NOT NULL,
	`bestDetectionId` text NOT NULL,
	`bestScore` integer,
	`allRejected` integer DEFAULT false NOT NULL,
	`counted` integer DEFAULT false NOT NULL,
	`sure` integer DEFAULT false NOT NULL,
	`confirmed` integer DEFAULT false NOT NULL,
	`dismissed` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`tripId`, `taxonId`),
	FOREIGN KEY (`tripId`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sightingsByTaxon` ON `sightings` (`taxonId`,`isDemo`,counted desc,`allRejected`,bestScore desc,`firstAt`);--> statement-breakpoint
CREATE TABLE `ebirdForms` (
	`taxonId` integer NOT NULL,
	`code` text NOT NULL,
	`scientificName` text NOT NULL,
	`commonName` text NOT NULL,
	`regions` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `taxa` (
	`id` integer PRIMARY KEY NOT NULL,
	`rank` text NOT NULL,
	`parentId` integer,
	`scientificName` text NOT NULL,
	`commonName` text NOT NULL,
	`foldedName` text NOT NULL,
	`family` text NOT NULL,
	`order` text NOT NULL,
	`requiredShutterFlightS` real NOT NULL,
	`requiredShutterPerchedS` real NOT NULL,
	`sequence` integer NOT NULL,
	`extinct` integer DEFAULT false NOT NULL,
	`ebirdCode` text,
	`subspecies` text NOT NULL,
	`retired` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `taxaByName` ON `taxa` (`scientificName`);--> statement-breakpoint
CREATE TABLE `taxonAliases` (
	`taxonId` integer NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `taxonChanges` (
	`taxonId` integer PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`successorIds` text NOT NULL,
	`dismissed` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`taxonId`) REFERENCES `taxa`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `taxonEdition` (
	`revision` integer PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`credit` text NOT NULL,
	`words` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `taxonFamilies` (
	`position` integer PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`order` text NOT NULL,
	`searchText` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `taxonSplits` (
	`taxonId` integer NOT NULL,
	`fromId` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `trackPoints` (
	`id` integer PRIMARY KEY NOT NULL,
	`tripId` text NOT NULL,
	`t` integer NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`accuracyM` real NOT NULL,
	FOREIGN KEY (`tripId`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `trackByTrip` ON `trackPoints` (`tripId`,`t`);--> statement-breakpoint
CREATE TABLE `trips` (
	`id` text PRIMARY KEY NOT NULL,
	`startedAt` integer NOT NULL,
	`endedAt` integer,
	`state` text NOT NULL,
	`title` text DEFAULT '' NOT NULL,
	`isDemo` integer DEFAULT false NOT NULL,
	`lastPhotoAt` integer,
	`utcOffsetMin` integer NOT NULL,
	`endedBy` text,
	`startedByPhoto` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tripsByStart` ON `trips` (`startedAt`);--> statement-breakpoint
CREATE INDEX `tripsByEnd` ON `trips` (`endedAt`);