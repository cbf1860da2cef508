const path = require('node:path');

const ENTRY_PATH = path.join(__dirname, 'index.js');

function assertReleaseServerUrl(serverUrl = '') {
  if (!URL.canParse(serverUrl) || !serverUrl.startsWith('https://')) {
    throw new Error(`A release needs AWNING_SERVER_URL to be an https:// URL, got "${serverUrl}"`);
  }
}

module.exports = api => {
  if (api.env('production')) {
    assertReleaseServerUrl(process.env.AWNING_SERVER_URL);
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      '@babel/plugin-transform-export-namespace-from',
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
    // Metro and Vite handle `import()` themselves, while Jest runs CommonJS.
    env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
    overrides: [
      {
        test: fileName => fileName === ENTRY_PATH,
        plugins: [['transform-inline-environment-variables', {include: ['AWNING_SERVER_URL']}]],
      },
    ],
  };
};
