/** Returns "58 MB" or "12.4 GB", in the decimal units that phones show. */
export function formatBytes(byteCount: number): string {
  if (byteCount >= 1e9) return `${(byteCount / 1e9).toFixed(1)} GB`;
  if (byteCount >= 1e6) return `${Math.floor(byteCount / 1e6)} MB`;
  return `${Math.floor(byteCount / 1e3)} kB`;
}
