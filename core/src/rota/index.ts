export * from './leave';
export * from './marks';
export * from './patterns';
export * from './strain-by-kind';
export * from './stranded';
