import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

const WORKLET_FILE = /\/src\/.*\.tsx?$|ReanimatedSwipeable\.js$/;

/** Runs the worklets Babel plugin, which Reanimated needs to find a style's dependencies. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, filename) {
      if (!WORKLET_FILE.test(filename) || !code.includes('react-native-reanimated')) {
        return undefined;
      }
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {plugins: ['jsx', 'typescript']},
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code ? {code: result.code, map: result.map} : undefined;
    },
  };
}
