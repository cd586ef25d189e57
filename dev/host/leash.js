// Loaded into Expo's command line, so that Metro ends with whatever started it, even on a kill.
// Metro's own workers inherit this file and are held to Metro in the same way.
process.on('disconnect', () => process.exit());
process.channel?.unref();
