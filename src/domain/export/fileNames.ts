// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_STEM_CODE_POINTS = 60;
const DEFAULT_STEM = "Cuebook";

// Control characters, and the characters that file systems or URIs reserve.
const RESERVED_CHARACTERS = /[\u0000-\u001f\u007f/\\:*?"<>|#%]/g;
// A direction override can disguise an extension.
const BIDI_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=$|\.)/i;

/** Turns the user's text into one path segment. `extension` has no dot, and may be empty. */
export function toSafeFileName(text: string, extension: string): string {
  const suffix = extension === "" ? "" : `.${extension}`;
  const hasSuffix = suffix !== "" && text.toLowerCase().endsWith(suffix);
  const cleanText = (hasSuffix ? text.slice(0, -suffix.length) : text)
    .replace(BIDI_MARKS, "")
    .replace(RESERVED_CHARACTERS, " ")
    .replace(/\s+/g, " ")
    .replace(/^[. ]+/, "");
  const stem = Array.from(cleanText)
    .slice(0, MAX_STEM_CODE_POINTS)
    .join("")
    .replace(/[. ]+$/, "")
    .replace(WINDOWS_DEVICE_NAME, "$1_");
  return (stem || DEFAULT_STEM) + suffix;
}
