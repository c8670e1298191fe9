import type { PreviewDriver } from "../browser/previewDriver";

/** One screen in one state. Each file in scenarios/ exports an array of them as `scenarios`. */
export type Scenario = {
  name: string;
  /** Starts from a fresh install instead of the agency sample. */
  isFreshInstall?: boolean;
  /** Defaults to Monday 4 October 2027, 20:27 in Paris. */
  now?: string;
  arrange?: (driver: PreviewDriver) => Promise<void>;
};
