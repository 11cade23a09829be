export * from './header';
export * from './record';
