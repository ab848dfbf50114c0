export * from './format-properties';
export * from './text-properties';
export * from './uuid-param.decorator';
export * from './validated-property';
export * from './value-properties';
