export const interruptions = {} as const;
