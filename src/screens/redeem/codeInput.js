export const CODE_LENGTH = 12;

/** Returns the letters and digits of `text` in upper case. */
export function normalizeCode(text) {
  return text.replace(/[^a-z0-9]/gi, '').toUpperCase();
}

export function formatCode(code) {
  return code.replace(/.{4}(?=.)/g, '$& ');
}
