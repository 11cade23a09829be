import { palettes } from '@/theme';

/** Paper is white, whatever the app's colour scheme is. */
export const colors = palettes.light;
