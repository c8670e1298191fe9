export function formatSampleId(prefix: string, index: number): string {
  return `${prefix.padStart(8, "0")}-0000-4000-8000-${index.toString(16).padStart(12, "0")}`;
}

let idCount = 0;

export function createSequentialId(): string {
  return formatSampleId("1", idCount++);
}
