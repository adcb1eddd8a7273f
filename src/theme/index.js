export * from './colors';
export * from './createTokenStyles';
export * from './layout';
export * from './typography';
