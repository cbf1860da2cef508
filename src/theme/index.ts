export * from './colors';
export * from './metrics';
export * from './productTints';
export * from './typography';
