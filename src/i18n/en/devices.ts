export const devices = { builtIn: 'Built-in microphone' } as const;
