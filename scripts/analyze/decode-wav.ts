import { WaveFile } from 'wavefile';

export interface Recording {
  sampleRate: number;
  /** One channel, with full scale at ±1. */
  samples: Float32Array;
}

/** The members of WaveFile.fmt that are used here; the package types it as `object`. */
interface FormatChunk {
  audioFormat: number;
  numChannels: number;
  sampleRate: number;
  subformat: number[];
}

const FormatTag = { pcm: 1, float: 3, aLaw: 6, muLaw: 7, extensible: 0xfffe };

function readWaveFile(bytes: Uint8Array): WaveFile {
  try {
    const file = new WaveFile(bytes);
    const format = file.fmt as FormatChunk;
    if (format.audioFormat !== FormatTag.extensible) return file;
    // wavefile ignores the subformat, and would read extensible floats as integers.
    format.audioFormat = format.subformat[0];
    return new WaveFile(file.toBuffer());
  } catch (error) {
    throw new Error(`the file is not a readable WAV file: ${(error as Error).message}`);
  }
}

/** Returns the zero and the full scale of the numbers that getSamples gives. */
function getSampleScale({ bitDepth, fmt }: WaveFile) {
  if ((fmt as FormatChunk).audioFormat === FormatTag.float) return { zero: 0, fullScale: 1 };
  // Samples fill whole bytes from the top, and only 8-bit samples are unsigned.
  const bitCount = 8 * Math.ceil(Number(bitDepth) / 8);
  return { zero: bitCount === 8 ? 128 : 0, fullScale: 2 ** (bitCount - 1) };
}

/** Decodes one channel, counted from 1, of an integer, floating-point, A-law or µ-law WAV file. */
export function decodeWav(bytes: Uint8Array, channelNumber: number): Recording {
  const file = readWaveFile(bytes);
  const { audioFormat, numChannels, sampleRate } = file.fmt as FormatChunk;
  if (!Object.values(FormatTag).includes(audioFormat)) {
    throw new Error(`the WAV format tag (${audioFormat}) must be PCM, float, A-law or µ-law`);
  }
  if (channelNumber > numChannels) {
    throw new Error(`--channel (${channelNumber}) exceeds the channel count (${numChannels})`);
  }
  if (audioFormat === FormatTag.aLaw) file.fromALaw();
  if (audioFormat === FormatTag.muLaw) file.fromMuLaw();

  const interleaved = file.getSamples(true);
  const { zero, fullScale } = getSampleScale(file);
  const samples = new Float32Array(Math.floor(interleaved.length / numChannels)).map(
    (_, frameIndex) =>
      (interleaved[frameIndex * numChannels + channelNumber - 1] - zero) / fullScale,
  );
  const invalidIndex = samples.findIndex((sample) => !Number.isFinite(sample));
  if (invalidIndex !== -1) throw new Error(`sample ${invalidIndex} is not a finite number`);
  return { sampleRate, samples };
}
