import {loadConfig, mergeConfig, type CustomResolver} from 'metro';
import {PREVIEW_PORT} from './ports';

/** React Native's entry points and their counterparts in react-native-web. */
const WEB_MODULE_NAMES: Record<string, string> = {
  'react-native': 'react-native-web',
  'react-native/asset-registry': 'react-native-web/dist/modules/AssetRegistry',
};

const resolveRequest: CustomResolver = (context, moduleName, platform) => {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  const webContext = {
    ...context,
    preferNativePlatform: false,
    mainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
  };
  return context.resolveRequest(webContext, WEB_MODULE_NAMES[moduleName] ?? moduleName, platform);
};

/** The project's Metro config, extended with the platform `web`. */
export async function loadPreviewConfig(): ReturnType<typeof loadConfig> {
  return mergeConfig(await loadConfig(), {
    resolver: {platforms: ['android', 'ios', 'native', 'web'], resolveRequest},
    server: {port: PREVIEW_PORT},
  });
}
