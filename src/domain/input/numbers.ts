export interface Range {
  min: number;
  max: number;
}

export function isInRange(value: number | null, range: Range): value is number {
  return value !== null && value >= range.min && value <= range.max;
}

/** Accepts a decimal point or comma, surrounding spaces and a trailing `unit`. Returns null otherwise. */
export function parseDecimal(text: string, unit = ''): number | null {
  const match = /^(\d+[.,]?\d*|[.,]\d+)\s*([a-z/]*)$/.exec(
    text.normalize('NFKC').trim().toLowerCase(),
  );
  if (!match || (match[2] !== '' && match[2] !== unit)) {
    return null;
  }
  return Number(match[1].replace(',', '.'));
}

/**
 * Parses "m", "m:ss" or "h:mm:ss" to seconds. A phone's number pad has no colon, so a point, a
 * comma, an apostrophe or a space separates too. Seconds need two digits, because "5.5" could
 * mean 5:30, 5:50 or 5:05. Returns null otherwise.
 */
export function parseClockTimeS(text: string): number | null {
  const [first, ...rest] = text
    .normalize('NFKC')
    .trim()
    .replace(/["”]$/, '')
    .split(/\s*[:.,'’]\s*|\s+/);
  if (!/^\d+$/.test(first) || rest.length > 2 || !rest.every(part => /^[0-5]\d$/.test(part))) {
    return null;
  }
  if (rest.length === 0) {
    return 60 * Number(first);
  }
  return rest.reduce((total, part) => 60 * total + Number(part), Number(first));
}
