/** Encodes the address, so that "?", "&" or "," in it cannot add a header or a recipient. */
export function buildMailtoUrl(email: string): string {
  return `mailto:${email.split("@").map(encodeURIComponent).join("@")}`;
}
