export const MAX_OFFSET_DB = 3;
export const MAX_DEVIATION_DB = 0.1;
export const MAX_DRIFT_DB = 0.5;
