const fs = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');

/** Throws unless `value` is an absolute URL with one of `protocols`. */
function assertUrl(name, value, protocols) {
  if (!URL.canParse(value) || !protocols.some(protocol => value.startsWith(`${protocol}://`))) {
    throw new Error(
      `${name} must be an ${protocols.join(' or ')} URL, received "${value}". See .env.example.`,
    );
  }
}

function parseBuildSettings(environment, {isRelease}) {
  const apiBaseUrl = (environment.INSTEP_API_URL ?? '').trim().replace(/\/+$/, '');
  const sentryDsn = (environment.INSTEP_SENTRY_DSN ?? '').trim();
  const protocols = isRelease ? ['https'] : ['http', 'https'];
  if (isRelease || apiBaseUrl) {
    assertUrl('INSTEP_API_URL', apiBaseUrl, protocols);
  }
  if (sentryDsn) {
    assertUrl('INSTEP_SENTRY_DSN', sentryDsn, protocols);
  }
  return {apiBaseUrl: apiBaseUrl || null, sentryDsn: sentryDsn || null};
}

function readEnvFile(directory) {
  const filePath = path.join(directory, '.env');
  return fs.existsSync(filePath) ? parseEnv(fs.readFileSync(filePath, 'utf8')) : {};
}

/**
 * Babel plugin that replaces `__BUILD_SETTINGS__` with an object literal. The environment overrides
 * the project's .env file. An invalid setting fails the bundle, and so the Gradle or Xcode build.
 */
module.exports = function inlineBuildSettings(babel) {
  const isRelease = babel.env('production');
  return {
    name: 'inline-build-settings',
    visitor: {
      ReferencedIdentifier(identifier, state) {
        if (identifier.node.name === '__BUILD_SETTINGS__') {
          const environment = {...readEnvFile(state.file.opts.root), ...process.env};
          identifier.replaceWith(
            babel.types.valueToNode(parseBuildSettings(environment, {isRelease})),
          );
        }
      },
    },
  };
};
