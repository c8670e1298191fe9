import upperFirst from "lodash/upperFirst";
import { resemblesTicketCode } from "./ticketCode";

/** The search box does not capitalize, so "ivo novak" gives "Ivo Novak". A code gives "". */
export function suggestWalkInName(query: string): string {
  const name = query.trim();
  if (resemblesTicketCode(name)) return "";
  return name === name.toLowerCase() ? name.replace(/[^\s-]+/g, upperFirst) : name;
}
