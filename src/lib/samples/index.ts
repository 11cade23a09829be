export * from './sample-analysis';
export { getMinuteFilePath, getSampleFilePath, MINUTE_FILES } from './sample-paths';
export type { SampledMeasurement } from './sample-reader';
export * from './sample-writer';
