import {acceptValue, type ParseResult, rejectInput} from './parseResult';

export const CODE_LENGTH = 6;

/** Checks the shape only; the server decides whether the address is valid. */
export function parseEmail(text: string): ParseResult<string> {
  const email = text.trim().toLowerCase();
  return /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email)
    ? acceptValue(email)
    : rejectInput('Enter your email address, like name@example.com.');
}

/** Keeps the digits of a typed or pasted code, such as "482 917". */
export function extractCodeDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}
