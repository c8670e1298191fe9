const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: "base" });

/** One reused collator: localeCompare is about ten times slower on Hermes. */
export const compareNames: (first: string, second: string) => number = collator.compare;
