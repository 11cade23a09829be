export interface ResizeOptions {
  /** Longest edge of the output. A smaller image keeps its size. */
  maxEdgePx: number;
  format: 'jpeg' | 'png';
}

/** Both methods reject when sourceUri is missing or is not an image. */
export interface ImageProcessor {
  /** Returns the URI of a temporary file. */
  resizeToFile(sourceUri: string, options: ResizeOptions): Promise<string>;
  /** Returns a base64 data: URI. */
  resizeToDataUri(sourceUri: string, options: ResizeOptions): Promise<string>;
}
