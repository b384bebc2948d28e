import fs from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY} from './project';

const readFile = filePath => fs.readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
const XCODE_PROJECT_PATH = 'ios/Instep.xcodeproj/project.pbxproj';

const fontFileNames = fs
  .readdirSync(path.join(PROJECT_DIRECTORY, 'src/assets/fonts'))
  .filter(fileName => fileName.endsWith('.ttf'));

// iOS silently substitutes the system font for one that is missing from either file.
test.each(fontFileNames)('iOS bundles and registers %s', fileName => {
  expect(readFile(XCODE_PROJECT_PATH)).toContain(`/* ${fileName} in Resources */,`);
  expect(readFile('ios/Instep/Info.plist')).toContain(`<string>${fileName}</string>`);
});

test('both native projects have the version of package.json', () => {
  const {version} = JSON.parse(readFile('package.json'));
  expect(readFile('android/app/build.gradle')).toContain(`versionName "${version}"`);
  expect(readFile(XCODE_PROJECT_PATH).match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
    version,
    version,
  ]);
});
