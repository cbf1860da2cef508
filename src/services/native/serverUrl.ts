import {type TurboModule, TurboModuleRegistry} from 'react-native';

const DEVELOPMENT_SERVER_PORT = 8080;

interface SourceCodeModule extends TurboModule {
  getConstants(): {scriptURL: string};
}

function getMetroHost(): string {
  const {scriptURL} =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants();
  return scriptURL.match(/^https?:\/\/(\[.+?\]|[^:/]+)/)?.[1] ?? 'localhost';
}

/** Returns the address of the development server on the machine that runs Metro. */
export function getDevelopmentServerUrl(): string {
  return `http://${getMetroHost()}:${DEVELOPMENT_SERVER_PORT}`;
}
