import { createOptionalDecimalSchema } from './field-schemas';

/** The optional LAeq limit of Setup and Edit. */
export const limitFieldSchema = createOptionalDecimalSchema({ min: 20, max: 140, unit: 'dB' });
