// Checks what a native build does before it needs an SDK: autolinking and codegen.
import fs from 'node:fs';
import path from 'node:path';
import {
  BUILD_DIRECTORY,
  PLATFORMS,
  PROJECT_DIRECTORY,
  runReactNativeScript,
  type Platform,
} from './project';

interface PackageManifest {
  dependencies: Record<string, string>;
  codegenConfig?: {name: string};
}

interface AutolinkingConfig {
  dependencies: Record<string, {platforms: Record<Platform, object | null>} | undefined>;
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(fs.readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function getPackageDirectory(packageName: string): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', packageName);
}

function hasNativeCode(packageName: string): boolean {
  return fs
    .readdirSync(getPackageDirectory(packageName))
    .some(entry => entry === 'android' || entry.endsWith('.podspec'));
}

/** Runs codegen, and returns the relative paths that it wrote. */
function generateSpecs(platform: Platform): string[] {
  const outputDirectory = path.join(BUILD_DIRECTORY, 'codegen', platform);
  fs.rmSync(outputDirectory, {recursive: true, force: true});
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${PROJECT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    '--forceOutputPath',
  ]);
  return fs.readdirSync(outputDirectory, {recursive: true, encoding: 'utf8'});
}

const libraryNames = Object.keys(readManifest(PROJECT_DIRECTORY).dependencies).filter(
  packageName => packageName !== 'react-native' && hasNativeCode(packageName),
);
const specNames = [PROJECT_DIRECTORY, ...libraryNames.map(getPackageDirectory)].flatMap(
  directory => readManifest(directory).codegenConfig?.name ?? [],
);
const autolinking: AutolinkingConfig = JSON.parse(runReactNativeScript('cli.js', ['config']));

for (const platform of PLATFORMS) {
  const generatedPaths = generateSpecs(platform);
  const faults = [
    ...libraryNames
      .filter(name => !autolinking.dependencies[name]?.platforms[platform])
      .map(name => `autolinking omits ${name}`),
    ...specNames
      .filter(name => !generatedPaths.some(generatedPath => generatedPath.includes(name)))
      .map(name => `codegen wrote no file for ${name}`),
  ];
  if (faults.length > 0) {
    faults.forEach(fault => console.error(`${platform}: ${fault}`));
    process.exitCode = 1;
  } else {
    console.log(
      `${platform}: ${libraryNames.length} libraries autolinked, ${specNames.length} specs generated`,
    );
  }
}
