import range from "lodash/range";
import { createRandom } from "../../dev/samples/createRandom";
import { generatePersonName } from "../../dev/samples/generateGuests";

/** Seeded guests. A long list has namesakes, and every ticket code is unique. */
export function generateGuestList(guestCount) {
  const random = createRandom(guestCount);
  return range(guestCount).map((index) => ({
    name: generatePersonName(random),
    ticketCode: `T${10_001 + index}`,
  }));
}
