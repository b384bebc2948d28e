export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

/** XML 1.0 cannot represent most control characters or an unpaired surrogate, even escaped. */
const ILLEGAL_CHARACTER_PATTERN = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

// A parser turns a literal carriage return into a line feed.
const ENTITIES: Record<string, string> = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '\r': '&#13;'};

/** Escapes `text` for element content. */
export function escapeXmlText(text: string): string {
  return text
    .replace(ILLEGAL_CHARACTER_PATTERN, '')
    .replace(/[&<>\r]/g, character => ENTITIES[character]);
}

/** `content` must already be XML. Returns '' for null or empty `content`, omitting the element. */
export function formatElement(name: string, content: string | number | null): string {
  return content === null || content === '' ? '' : `<${name}>${content}</${name}>`;
}
