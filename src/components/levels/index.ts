export { DEVICE_CLASS_TONES, DeviceClassBadge } from './DeviceClassBadge';
export { LevelSymbol } from './LevelSymbol';
export { LevelMetric, Metric, MetricGrid } from './Metric';
