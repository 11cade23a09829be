import { BLOCKS_PER_SECOND } from './meter-block';

export interface BlockSplitter {
  write(samples: Float32Array): void;
}

/**
 * Regroups buffers of any length into 125 ms blocks. Block lengths alternate where a block is not
 * a whole number of frames (5512.5 at 44.1 kHz), so the boundaries never drift.
 */
export function createBlockSplitter(
  sampleRate: number,
  onBlock: (samples: Float32Array, blockIndex: number) => void,
): BlockSplitter {
  const framesPerBlock = sampleRate / BLOCKS_PER_SECOND;
  const buffer = new Float32Array(Math.ceil(framesPerBlock));
  let bufferedCount = 0;
  let blockIndex = 0;

  function write(samples: Float32Array): void {
    let offset = 0;
    while (offset < samples.length) {
      const blockLength =
        Math.floor((blockIndex + 1) * framesPerBlock) - Math.floor(blockIndex * framesPerBlock);
      const chunk = samples.subarray(offset, offset + blockLength - bufferedCount);
      buffer.set(chunk, bufferedCount);
      bufferedCount += chunk.length;
      offset += chunk.length;

      if (bufferedCount === blockLength) {
        bufferedCount = 0;
        onBlock(buffer.subarray(0, blockLength), blockIndex++);
      }
    }
  }

  return { write };
}
