import {execFileSync} from 'node:child_process';
import path from 'node:path';

/** npm runs every script there. `__dirname` would differ inside the bundled benchmark. */
export const PROJECT_DIRECTORY = process.cwd();
export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Runs a script of the react-native package, and returns its output. Throws when it fails. */
export function runReactNativeScript(
  scriptPath: string,
  args: string[],
  environment: Record<string, string> = {},
): string {
  return execFileSync(
    process.execPath,
    [path.join(PROJECT_DIRECTORY, 'node_modules/react-native', scriptPath), ...args],
    {
      cwd: PROJECT_DIRECTORY,
      env: {...process.env, ...environment},
      encoding: 'utf8',
      maxBuffer: Infinity,
      stdio: 'pipe',
    },
  );
}
