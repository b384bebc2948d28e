const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

let canvasKitPromise;

/** React Native's environment, with the CanvasKit global that Skia's Jest setup reads. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    canvasKitPromise ??= loadCanvasKit({});
    this.global.CanvasKit = await canvasKitPromise;
  }
};
