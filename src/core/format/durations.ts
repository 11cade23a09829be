function splitDuration(durationS: number) {
  const wholeS = Math.floor(durationS);
  return {
    hours: Math.floor(wholeS / 3600),
    minutes: Math.floor(wholeS / 60) % 60,
    seconds: wholeS % 60,
  };
}

/** Returns "04:12", or "1:04:12" from one hour. */
export function formatElapsed(elapsedS: number): string {
  const { hours, minutes, seconds } = splitDuration(elapsedS);
  const text = [minutes, seconds].map((part) => String(part).padStart(2, '0')).join(':');
  return hours > 0 ? `${hours}:${text}` : text;
}

/** Returns "15 min", "2 min 10 s" or "1 h", in SI symbols, which need no translation. */
export function formatDuration(durationS: number): string {
  if (durationS > 0 && durationS < 1) return `${durationS.toFixed(1)} s`;
  const { hours, minutes, seconds } = splitDuration(Math.round(durationS));
  const parts = [hours && `${hours} h`, minutes && `${minutes} min`, seconds && `${seconds} s`];
  return parts.filter(Boolean).join(' ') || '0 s';
}
