const { pathToFileURL } = require('node:url');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const serverModule = import('tsx/esm/api').then(({ tsImport }) =>
  tsImport('../../server/test/test-server.ts', pathToFileURL(__filename).href),
);

/** Runs the real server outside Jest's sandbox, once per test file, as `globalThis.testServer`. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { startTestServer } = await serverModule;
    this.server = await startTestServer();
    this.global.testServer = this.server;
    // jest-expo replaces `fetch` with a stub. The setup file restores it from here.
    this.global.nodeFetch = globalThis.fetch;
  }

  async teardown() {
    await this.server?.stop();
    await super.teardown();
  }
};
