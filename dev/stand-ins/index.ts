export { createImageBytes } from './fake-image-processor';
export { SIMULATED_POSITION } from './fake-system';
export { setTier } from './set-tier';
export * from './signals';
export * from './simulated-inputs';
export * from './test-services';
