import {
  CodeGenerator,
  type ConfigPlugin,
  withPodfile,
  withSettingsGradle,
} from 'expo/config-plugins';

const IN_PODFILE = {
  newSrc: "system('node', File.join(__dir__, '../scripts/applyPatches.js'), exception: true)",
  anchor: /^prepare_react_native_project!/,
  comment: '#',
};

const IN_GRADLE_SETTINGS = {
  newSrc: `providers.exec {
  workingDir(rootDir)
  commandLine("node", "../scripts/applyPatches.js")
}.standardOutput.asText.get()`,
  anchor: /^extensions\.configure\(com\.facebook\.react\.ReactSettingsExtension\)/,
  comment: '//',
};

function insert(step: typeof IN_PODFILE) {
  return <Mod extends { modResults: { contents: string } }>(mod: Mod): Mod => {
    const file = mod.modResults;
    const change = { ...step, src: file.contents, tag: 'apply-patches', offset: 0 };
    file.contents = CodeGenerator.mergeContents(change).contents;
    return mod;
  };
}

/**
 * Install scripts are off, so `npm ci` leaves the libraries unpatched. CocoaPods and Gradle patch
 * them before they look for native modules, however the build was started.
 */
const withPatches: ConfigPlugin = (config) =>
  withSettingsGradle(withPodfile(config, insert(IN_PODFILE)), insert(IN_GRADLE_SETTINGS));

export default withPatches;
