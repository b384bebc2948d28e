import {useEffect, useState} from 'react';

/** Returns the latest result of `readValue`, and a function that reads it again at once. */
export function usePolledValue<Value>(
  readValue: () => Promise<Value | null>,
  intervalMs: number,
): [Value | null, () => void] {
  const [value, setValue] = useState<Value | null>(null);
  useEffect(() => {
    const intervalId = setInterval(() => readValue().then(setValue), intervalMs);
    return () => clearInterval(intervalId);
  }, [readValue, intervalMs]);
  return [value, () => readValue().then(setValue)];
}
