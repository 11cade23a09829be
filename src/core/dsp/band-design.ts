const BAND_EDGE_RATIO = 10 ** (1 / 20);
const MAX_EDGE_TO_RATE_RATIO = 0.499;

/** The denominator 1 + a1 z^-1 + a2 z^-2 of a section whose numerator is 1 - z^-2. */
export interface BandSection {
  a1: number;
  a2: number;
}

export interface BandDesign {
  sections: BandSection[];
  /** Scales the squared output to 0 dB in the pass band. */
  powerGain: number;
}

/** Returns the exact base-10 mid-band frequency of IEC 61260-1:2014 for a nominal one. */
export function computeExactCenterHz(nominalCenterHz: number): number {
  return 10 ** (Math.round(10 * Math.log10(nominalCenterHz)) / 10);
}

/** Designs a third-octave Butterworth band-pass of order 2 x sectionCount (bilinear transform). */
export function designBand(centerHz: number, sampleRate: number, sectionCount: number): BandDesign {
  const prewarp = (frequencyHz: number) =>
    Math.tan(Math.PI * Math.min(frequencyHz / sampleRate, MAX_EDGE_TO_RATE_RATIO));
  const lowerEdge = prewarp(centerHz / BAND_EDGE_RATIO);
  const upperEdge = prewarp(centerHz * BAND_EDGE_RATIO);
  const centerSquare = lowerEdge * upperEdge;

  // A Butterworth filter passes more noise than its -3 dB width, so narrow it by that factor.
  const halfSpacing = Math.PI / (2 * sectionCount);
  const bandwidth = ((upperEdge - lowerEdge) * Math.sin(halfSpacing)) / halfSpacing;

  const sections: BandSection[] = [];
  let gain = 1;
  for (let index = 0; index < sectionCount; index++) {
    // The low-pass prototype's pole p becomes s = h + sqrt(h^2 - centerSquare), h = p bandwidth / 2.
    const angle = Math.PI / 2 + (2 * index + 1) * halfSpacing;
    const halfReal = (bandwidth / 2) * Math.cos(angle);
    const halfImaginary = (bandwidth / 2) * Math.sin(angle);
    const radicandReal = halfReal ** 2 - halfImaginary ** 2 - centerSquare;
    const radicandImaginary = 2 * halfReal * halfImaginary;
    const rootMagnitude = Math.sqrt(Math.hypot(radicandReal, radicandImaginary));
    const rootAngle = Math.PI / 2 + Math.atan2(-radicandImaginary, -radicandReal) / 2;
    const poleReal = halfReal + rootMagnitude * Math.cos(rootAngle);
    const poleImaginary = halfImaginary + rootMagnitude * Math.sin(rootAngle);

    const poleSquare = poleReal ** 2 + poleImaginary ** 2;
    const a0 = 1 - 2 * poleReal + poleSquare;
    sections.push({ a1: (2 * (poleSquare - 1)) / a0, a2: (1 + 2 * poleReal + poleSquare) / a0 });
    gain *= bandwidth / a0;
  }
  return { sections, powerGain: gain ** 2 };
}
