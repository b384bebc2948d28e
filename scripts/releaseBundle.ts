import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {BUILD_DIRECTORY, PROJECT_DIRECTORY, runReactNativeScript, type Platform} from './project';

export const BYTECODE_BUDGET_BYTES = 8_000_000;

// The .invalid domain never resolves: these bundles are measured, not shipped.
const BUILD_SETTINGS = {INSTEP_API_URL: 'https://api.instep.invalid', INSTEP_SENTRY_DSN: ''};

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface ReleaseBundle {
  bytecodeBytes: number;
  /** Relative to the project directory, with forward slashes. */
  modulePaths: string[];
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = path.join(
    PROJECT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform] ?? 'linux64-bin/hermesc',
  );
  // The flags of a Gradle release build. The source map flag strips the debug information.
  const flags = ['-w', '-O', '-emit-binary', '-output-source-map'];
  execFileSync(hermescPath, [...flags, '-out', bytecodePath, bundlePath], {stdio: 'inherit'});
}

/** Metro writes an indexed source map, with one section for each module. */
function readModulePaths(sourceMapPath: string): string[] {
  const {sections}: {sections: Array<{map: {sources: string[]}}>} = JSON.parse(
    fs.readFileSync(sourceMapPath, 'utf8'),
  );
  return sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative(PROJECT_DIRECTORY, source).split(path.sep).join(path.posix.sep));
}

/** Bundles index.js into build/<platform>/ and compiles it, as a release build for Hermes does. */
export function buildReleaseBundle(platform: Platform): ReleaseBundle {
  const outputDirectory = path.join(BUILD_DIRECTORY, platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  fs.rmSync(outputDirectory, {recursive: true, force: true});
  fs.mkdirSync(outputDirectory, {recursive: true});
  runReactNativeScript(
    'cli.js',
    [
      'bundle',
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--platform=${platform}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
    ],
    BUILD_SETTINGS,
  );
  compileBytecode(bundlePath, bytecodePath);
  return {
    bytecodeBytes: fs.statSync(bytecodePath).size,
    modulePaths: readModulePaths(sourceMapPath),
  };
}

export function findBundleFaults({bytecodeBytes, modulePaths}: ReleaseBundle): string[] {
  const faults = modulePaths
    .filter(modulePath => modulePath.startsWith('dev/'))
    .map(modulePath => `bundle must contain no module from dev/, found ${modulePath}`);
  if (!modulePaths.includes('index.js')) {
    faults.push('modulePaths must include index.js, or the dev/ check is meaningless');
  }
  if (bytecodeBytes > BYTECODE_BUDGET_BYTES) {
    faults.push(`bytecodeBytes must be at most ${BYTECODE_BUDGET_BYTES}, found ${bytecodeBytes}`);
  }
  return faults;
}
