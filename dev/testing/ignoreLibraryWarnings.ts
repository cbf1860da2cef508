// react-native-drawer-layout causes this warning on import, once in every screen test file.
const IGNORED_WARNING = 'InteractionManager has been deprecated';

const printWarning = console.warn;

console.warn = (...values: unknown[]) => {
  if (!String(values[0]).startsWith(IGNORED_WARNING)) {
    printWarning(...values);
  }
};
