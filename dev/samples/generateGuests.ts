import range from "lodash/range";
import type { Guest } from "../../src/domain/guest/guest";
import { buildGuest } from "./builders";
import type { Random } from "./createRandom";

const NAME_SETS = {
  latin: {
    given:
      "Hélène Michel Rachel Helga Inès Tom Zoé François Amira José Nora Sam Ivo Léa Hugo Chloé Marc Aïcha Paul Sofia Jean-Luc Priya Omar Maëlle Anton Clara Yann Elsa".split(
        " ",
      ),
    family:
      "Lefèvre Martin Aubry Cohen Brandt Okafor d’Arçay Haddad Álvarez Quill Rivière Moreau Nguyen Rossi Dubois Keller Costa Benali Garnier Novak Perrin Sørensen Walsh Fontaine Mercier Diallo".split(
        " ",
      ),
  },
  arabic: {
    given: "إبراهيم نورة أحمد فاطمة يوسف مريم خالد ليلى عبدالله هدى مصطفى سارة".split(" "),
    family: "الخطيب السالم المطيري العتيبي حداد النجار الشمري الكندري منصور الحسن".split(" "),
  },
  chinese: {
    given: "小明 伟 静 芳 秀英 建国 子涵 雨桐 浩然 欣怡 志强 丽娜".split(" "),
    family: "王 李 张 刘 陈 杨 黄 赵 周 欧阳".split(" "),
  },
};

const GROUPS = ["VIP", "Press", "Sponsors", "Board", "Partners", "Staff"];
const COMPANIES = [
  "Maison Verlaine",
  "Atelier Nord",
  "Daily Signal",
  "Lumen Devices",
  "Crédit Rivière",
];

export function generatePersonName(random: Random): string {
  const script = random.pickItem([
    "latin",
    "latin",
    "latin",
    "latin",
    "latin",
    "latin",
    "arabic",
    "chinese",
  ] as const);
  const given = random.pickItem(NAME_SETS[script].given);
  const family = random.pickItem(NAME_SETS[script].family);
  return script === "chinese" ? family + given : `${given} ${family}`;
}

export function generateGuests(random: Random, eventId: string, guestCount: number): Guest[] {
  return range(guestCount).map((index) =>
    buildGuest({
      eventId,
      name: generatePersonName(random),
      group: random.pickItem(GROUPS),
      company: random.pickItem(COMPANIES),
      email: `guest${index + 1}@example.com`,
      ticketCode: String(index + 1).padStart(5, "0"),
    }),
  );
}
