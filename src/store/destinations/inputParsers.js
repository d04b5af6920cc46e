// The rules of a destination's typed fields. Each parser returns {value} or {errorCode}.

export const MAX_NAME_LENGTH = 60;
const MAX_BEARING_DEG = 359;

// Babel compiles \p{Cs} to a pattern that also consumes the preceding character.
const LONE_SURROGATE_PATTERN = /^[\ud800-\udfff]$/;
const INVISIBLE_TEXT_PATTERN = /^[\s\p{Cf}]*$/u;
// A colon before a digit starts a port, as in cam.example.com:8443.
const SCHEME_PATTERN = /^([a-z][a-z\d+.-]*):(?!\d)/i;
// React Native's URL class accepts any text, so it cannot validate an address.
const HTTPS_URL_PATTERN =
  /^https:\/\/[\w\u00a1-\uffff-]+(\.[\w\u00a1-\uffff-]+)+(:\d{1,5})?([/?#]\S*)?$/;

/** Drops lone surrogates, which the server rejects, and collapses whitespace and controls. */
export function sanitizeText(text) {
  return Array.from(text)
    .filter(character => !LONE_SURROGATE_PATTERN.test(character))
    .join('')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** The server's length limits count code points, whereas `text.length` counts an emoji twice. */
export function countCodePoints(text) {
  return Array.from(text).length;
}

export function truncateName(text) {
  return Array.from(sanitizeText(text)).slice(0, MAX_NAME_LENGTH).join('').trimEnd();
}

export function parseName(text) {
  const name = sanitizeText(text);
  if (INVISIBLE_TEXT_PATTERN.test(name)) {
    return {errorCode: 'nameEmpty'};
  }
  return countCodePoints(name) > MAX_NAME_LENGTH ? {errorCode: 'nameTooLong'} : {value: name};
}

export function parseBearing(text) {
  const input = text.trim();
  if (input === '') {
    return {value: null};
  }
  const bearingDeg = Number.parseInt(input, 10);
  const isValid = /^\d+\s*°?$/.test(input) && bearingDeg <= MAX_BEARING_DEG;
  return isValid ? {value: bearingDeg} : {errorCode: 'bearingInvalid'};
}

export function parseWebcamUrl(text) {
  const input = text.trim();
  if (input === '') {
    return {value: null};
  }
  const scheme = input.match(SCHEME_PATTERN)?.[1].toLowerCase();
  if (scheme && scheme !== 'https') {
    return {errorCode: 'webcamNotHttps'};
  }
  const url = scheme ? input.replace(SCHEME_PATTERN, 'https:') : `https://${input}`;
  return HTTPS_URL_PATTERN.test(url) ? {value: url} : {errorCode: 'webcamInvalid'};
}
