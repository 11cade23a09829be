export { type BlockChunk, iterateBlockChunks } from './block-chunks';
export { BlockUse } from './block-classifier';
export { decodeEnergy, toEnergy, toLevelDb } from './decibels';
export {
  coversWholeSpan,
  findRangeProblem,
  type RangeProblem,
  type TimeRange,
} from './excluded-ranges';
export { readHistory } from './history';
export type { LaeqPreview } from './laeq-preview';
export type { Levels, Percentiles } from './level-accumulator';
export { RunningLevels } from './running-levels';
export type { SampleSource } from './sample-source';
