const { TestEnvironment } = require('jest-environment-node');

/** The React Native environment, with Node's network globals saved for `setup.ts` to restore. */
module.exports = class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.nodeGlobals = {
      fetch,
      Headers,
      Request,
      Response,
      AbortController,
      AbortSignal,
      TextDecoder,
      URL,
      URLSearchParams,
    };
  }
};
