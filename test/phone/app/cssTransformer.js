const { execFileSync } = require('node:child_process');
const { randomUUID } = require('node:crypto');

const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

/** Does what nativewind does in Metro: a class that is fine in a browser can break a phone. */
module.exports = {
  // The result depends on every screen's classes.
  getCacheKey: () => randomUUID(),
  process(_, path, { transformerConfig: { platform } }) {
    const css = execFileSync(
      process.execPath,
      [require.resolve('tailwindcss/lib/cli'), '-i', path],
      {
        env: { ...process.env, NATIVEWIND_OS: platform },
        stdio: 'pipe',
      },
    );
    const styles = cssToReactNativeRuntime(css, cssToReactNativeRuntimeOptions);
    return {
      code: `require('react-native-css-interop/dist/runtime/components');
        require('react-native-css-interop').StyleSheet.registerCompiled(${JSON.stringify(styles)});`,
    };
  },
};
