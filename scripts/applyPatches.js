const { execFileSync } = require('node:child_process');
const { join } = require('node:path');

/**
 * Applies patches/ to node_modules, unless that is done, and throws if one no longer fits. Metro,
 * Jest, CocoaPods and Gradle all load this, so it is plain JavaScript.
 */
function applyPatches() {
  execFileSync(process.execPath, [require.resolve('patch-package/index.js'), '--error-on-fail'], {
    cwd: join(__dirname, '..'),
    stdio: 'pipe',
    encoding: 'utf8',
  });
}

module.exports = applyPatches;

if (require.main === module) applyPatches();
