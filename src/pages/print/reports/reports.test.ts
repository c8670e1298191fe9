import {
  buildBudgetLine,
  buildContact,
  buildCue,
  buildEvent,
  buildGuest,
  buildIncident,
  DEFAULT_NOW,
  DEFAULT_START_AT,
} from "../../../../dev/samples/builders";
import { addMinutes } from "../../../domain/time/zonedTime";
import { createI18n } from "../../../i18n/createI18n";
import { createFormatters } from "../../../i18n/formatters";
import { buildReportHtml } from "./buildReportHtml";
import { buildRunOfShowText } from "./buildRunOfShowText";
import { html } from "./html";
import { REPORT_KINDS } from "./report";
import { getReportFileName } from "./reportTexts";

const supplier = buildContact({ kind: "supplier", company: "Lumen", phone: "+33199002002" });

function buildReport(kind, { language = "en", contacts = [supplier], ...overrides } = {}) {
  const formatters = createFormatters(language, "arab");
  return {
    kind,
    event: buildEvent({ supplierIds: contacts.map(({ id }) => id) }),
    contactsById: new Map(contacts.map((contact) => [contact.id, contact])),
    cues: [],
    guests: [],
    budgetLines: [],
    incidents: [],
    t: createI18n(formatters).t,
    formatters,
    printedAt: DEFAULT_NOW,
    ...overrides,
  };
}

function buildMarkup(kind, overrides?) {
  return buildReportHtml(buildReport(kind, overrides), {
    fonts: [],
    photosByIncidentId: new Map(),
  });
}

/** The body's text, with one space for each run of tags and white space. */
function buildText(kind, overrides?) {
  return buildMarkup(kind, overrides)
    .split("<body>")[1]
    .replace(/(<[^>]*>|\s)+/g, " ");
}

function getInstant(minutesAfterStart) {
  return addMinutes(DEFAULT_START_AT, minutesAfterStart);
}

describe("html", () => {
  test("escapes strings, also in arrays", () => {
    expect(html`<p>${["<&>", `"'`]}</p>`.markup).toBe("<p>&lt;&amp;&gt;&quot;&#39;</p>");
  });

  test("keeps nested markup and zero, and skips false and undefined", () => {
    expect(html`<p>${[html`<b>a</b>`, 0, false, undefined]}</p>`.markup).toBe("<p><b>a</b>0</p>");
  });
});

describe.each(REPORT_KINDS)("the %s PDF", (kind) => {
  test("keeps markup in every text field as text", () => {
    const text = `"}</style></title><script>`;
    const contact = buildContact({ company: text, person: text, category: text });
    const cue = buildCue({ title: text, owner: text, location: text, notes: text });
    const supplierId = contact.id;
    const markup = buildMarkup(kind, {
      event: buildEvent({
        name: text,
        venue: text,
        clientId: contact.id,
        supplierIds: [supplierId],
      }),
      contacts: [contact],
      owner: text,
      includesBudget: true,
      cues: [cue],
      guests: [buildGuest({ name: text, company: text, group: text, ticketCode: text })],
      budgetLines: [buildBudgetLine({ category: text, label: text, supplierId })],
      incidents: [
        buildIncident({
          title: text,
          description: text,
          resolution: text,
          cueId: cue.id,
          supplierId,
        }),
      ],
    });
    expect(markup.match(/<\/style>|<\/title>|<script|"}/g)).toEqual(["</title>", "</style>"]);
  });

  test("states the time of printing", () => {
    expect(buildText(kind)).toContain("Printed 4 Oct 2027, 10:00");
  });

  test("leaves out the notes on the event", () => {
    expect(buildMarkup(kind, { event: buildEvent({ notes: "Pays late" }) })).not.toContain(
      "Pays late",
    );
  });

  test("runs right to left in Arabic", () => {
    expect(buildMarkup(kind, { language: "ar" })).toContain(`<html lang="ar" dir="rtl">`);
  });
});

describe("the run-of-show", () => {
  const cues = [
    buildCue({ owner: "Inès", location: "Entrance", notes: "Two queues\nVIP first" }),
    buildCue({ title: "Fireworks", plannedAt: getInstant(330), owner: "Karim", isFixed: true }),
  ];

  test("lists each cue under its date", () => {
    expect(buildText("runOfShow", { cues })).toContain(
      "Saturday 16 October Time Duration Cue Owner Location 19:00 30 min Doors open Two queues VIP first Inès Entrance Sunday 17 October Time Duration Cue Owner Location 00:30 30 min Fireworks Fixed Karim",
    );
  });

  test("lists the suppliers' phone numbers", () => {
    expect(buildText("runOfShow", { cues })).toContain("Lumen +33 1 99 00 20 02");
  });

  test("holds only the chosen owner's cues", () => {
    const text = buildText("runOfShow", { cues, owner: "Karim" });
    expect(text.match(/Doors open|Fireworks/g)).toEqual(["Fireworks"]);
  });

  test("becomes a chat message", () => {
    expect(
      buildRunOfShowText(buildReport("runOfShow", { cues, owner: "Inès" })).split("\n"),
    ).toEqual([
      "Run-of-show · Autumn Gala · Inès",
      "Sat 16 Oct 2027, 19:00 – 17 Oct, 02:00 · Paris time",
      "",
      "19:00  Doors open · 30\u00a0min · Inès · Entrance",
      "    Two queues",
      "    VIP first",
      "",
      "Suppliers",
      "Lumen · +33 1 99 00 20 02",
    ]);
  });

  test("has a file name of one path segment", () => {
    const report = buildReport("runOfShow", {
      event: buildEvent({ name: "Gala 1/2" }),
      owner: "Inès",
    });
    expect(getReportFileName(report)).toBe("Run-of-show - Inès - Gala 1 2.pdf");
  });
});

describe("the guest list", () => {
  test("sorts by name and marks arrivals", () => {
    const guests = [
      buildGuest({ name: "Zoé", checkedInAt: getInstant(5) }),
      buildGuest({ name: "Émile" }),
    ];
    expect(buildText("guestList", { guests })).toContain(
      "2 guests · 1 arrived Arrived Name Émile ✓ 19:05 Zoé",
    );
  });

  test("leaves out emails and notes", () => {
    const guests = [buildGuest({ email: "sam@example.com", notes: "Nut allergy" })];
    expect(buildMarkup("guestList", { guests })).not.toMatch(/sam@|allergy/);
  });
});

const budgetLines = [
  buildBudgetLine({ plannedMinor: 100_000, actualMinor: 120_000, supplierId: supplier.id }),
  buildBudgetLine({ category: "Venue", label: "Hall", plannedMinor: 50_000 }),
];

test("the budget totals each category, and leaves a blank actual amount out of the variance", () => {
  expect(buildText("budget", { budgetLines })).toContain(
    [
      "Catering €1,000.00 €1,200.00 +€200.00",
      "Seated dinner Lumen €1,000.00 €1,200.00 +€200.00",
      "Venue €500.00 – –",
      "Hall €500.00 – –",
      "Total €1,500.00 €1,200.00 +€200.00",
    ].join(" "),
  );
});

describe("the event report", () => {
  test.each([
    [
      "Delay as lateness",
      {
        status: "done",
        plannedAt: getInstant(15),
        startedAt: getInstant(15.9),
        endedAt: getInstant(56),
      },
      "19:15 40 min 15 min behind",
    ],
    [
      "start within the planned minute",
      { status: "running", startedAt: getInstant(0.7) },
      "19:00 On time",
    ],
    ["early start", { status: "running", startedAt: getInstant(-1.5) }, "18:58 2 min ahead"],
    ["skipped cue", { status: "skipped", startedAt: getInstant(0) }, "Skipped"],
    ["pending cue", {}, "Not run"],
  ])("shows a %s", (_name, overrides, expectedText) => {
    const cues = [buildCue({ originalPlannedAt: DEFAULT_START_AT, ...overrides })];
    expect(buildText("eventReport", { cues })).toContain(`Doors open 19:00 30 min ${expectedText}`);
  });

  const guests = [
    buildGuest(),
    buildGuest({ checkedInAt: getInstant(1) }),
    buildGuest({ checkedInAt: getInstant(31), walkIn: true }),
  ];

  test("counts walk-ins as present, but not toward the turnout", () => {
    expect(buildText("eventReport", { guests })).toContain(
      "Total present 2 On the list 2 Arrived 1 Turnout 50% Walk-ins 1",
    );
  });

  test("charts the arrivals", () => {
    expect(buildText("eventReport", { guests })).toContain("15 min 1 19:00 0 19:15 1 19:30");
  });

  test("names no guest", () => {
    expect(buildMarkup("eventReport", { guests })).not.toContain("Sample Guest");
  });

  test("gives an incident's resolution", () => {
    const incidents = [
      buildIncident({
        status: "resolved",
        resolvedAt: getInstant(10),
        resolution: "Breaker reset",
      }),
    ];
    expect(buildText("eventReport", { incidents })).toContain(
      "Resolved 16 Oct, 19:10 Breaker reset",
    );
  });

  test("holds no amount by default", () => {
    expect(buildMarkup("eventReport", { budgetLines })).not.toContain("€");
  });

  test("holds the variance by category with includesBudget", () => {
    expect(buildText("eventReport", { budgetLines, includesBudget: true })).toContain(
      "Catering €1,000.00 €1,200.00 +€200.00 Venue",
    );
  });
});
