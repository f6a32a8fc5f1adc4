const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const WebSocket = require('ws');

/** Passes in Node's network classes, which `setup.ts` installs in place of the preset's stubs. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeNetworkGlobals = {
      fetch,
      Request,
      Response,
      Headers,
      FormData,
      Blob,
      WebSocket,
    };
  }
};
