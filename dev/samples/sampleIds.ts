import { formatSampleId } from "./createSequentialId";

/** The records of the agency sample that scripts open directly. */
export const AGENCY_IDS = {
  /** Live, with a running cue, arrivals and incidents. */
  liveEvent: formatSampleId("a", 1),
  /** Confirmed, 12 days ahead, with everything planned. */
  galaEvent: formatSampleId("a", 2),
  /** Three days in Kuwait, in KWD. */
  summitEvent: formatSampleId("a", 3),
  /** A draft with no records. */
  emptyEvent: formatSampleId("a", 4),
  client: formatSampleId("a", 5),
  supplier: formatSampleId("a", 6),
};

/** The events of the generated samples that the benchmarks act on. */
export const GENERATED_IDS = {
  /** Live, with 2,000 guests and 30 cues in the typical sample, and 20,000 and 300 in the large one. */
  largestEvent: formatSampleId("b", 0),
  /** Upcoming, and the same size in both samples. */
  referenceEvent: formatSampleId("b", 1),
};
