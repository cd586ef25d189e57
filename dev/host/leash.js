// Loaded into Expo's command line, so that Metro ends with whatever started it, even on a kill.
process.on('disconnect', () => process.exit());
process.channel?.unref();
// Metro's workers end with Metro by themselves, and must not load this file.
process.execArgv = [];
