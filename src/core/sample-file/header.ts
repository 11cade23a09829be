const SIGNATURE = Array.from('LVLBOOK', (character) => character.charCodeAt(0));
const FORMAT_VERSION = 1;

export const HEADER_BYTE_COUNT = SIGNATURE.length + 1;

export type SampleFileErrorReason = 'missing' | 'foreign' | 'newerFormat';

export class SampleFileError extends Error {
  override name = 'SampleFileError';
  readonly reason: SampleFileErrorReason;

  constructor(reason: SampleFileErrorReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

export function encodeHeader(): Uint8Array {
  return new Uint8Array([...SIGNATURE, FORMAT_VERSION]);
}

/** Throws SampleFileError unless bytes are this format's header, or a header that was cut short. */
export function validateHeader(bytes: Uint8Array): void {
  const signature = bytes.subarray(0, SIGNATURE.length);
  if (signature.some((byte, index) => byte !== SIGNATURE[index])) {
    throw new SampleFileError('foreign', `signature (${signature.join()}) is not a sample file's`);
  }
  if (bytes.length < HEADER_BYTE_COUNT) return;
  const version = bytes[SIGNATURE.length];
  if (version !== FORMAT_VERSION) {
    const reason = version > FORMAT_VERSION ? 'newerFormat' : 'foreign';
    throw new SampleFileError(reason, `format version (${version}) must be ${FORMAT_VERSION}`);
  }
}
