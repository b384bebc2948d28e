import {findBundleFaults} from './releaseBundle';

const BUNDLE = {
  bytecodeBytes: 8_000_000,
  modulePaths: ['index.js', 'node_modules/library/dev/index.js'],
};

test("a bundle at the budget, with a library's own dev directory, has no fault", () => {
  expect(findBundleFaults(BUNDLE)).toEqual([]);
});

test.each([
  [{modulePaths: ['index.js', 'dev/standIns/virtualClock.ts']}, 'dev/standIns/virtualClock.ts'],
  [{modulePaths: []}, 'must include index.js'],
  [{bytecodeBytes: 8_000_001}, 'found 8000001'],
])('a bundle with %j has a fault', (overrides, expectedText) => {
  expect(findBundleFaults({...BUNDLE, ...overrides})).toEqual([
    expect.stringContaining(expectedText),
  ]);
});
