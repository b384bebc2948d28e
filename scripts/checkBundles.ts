import {PLATFORMS} from './project';
import {buildReleaseBundle, BYTECODE_BUDGET_BYTES, findBundleFaults} from './releaseBundle';

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

for (const platform of PLATFORMS) {
  const bundle = buildReleaseBundle(platform);
  console.log(
    `${platform}: ${formatMegabytes(bundle.bytecodeBytes)} of bytecode from ` +
      `${bundle.modulePaths.length} modules (budget ${formatMegabytes(BYTECODE_BUDGET_BYTES)})`,
  );
  for (const fault of findBundleFaults(bundle)) {
    console.error(`${platform}: ${fault}`);
    process.exitCode = 1;
  }
}
