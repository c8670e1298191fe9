import { screen } from "@testing-library/react-native";
import { I18nManager, StyleSheet } from "react-native";
import {
  buildBudgetLine,
  buildChecklist,
  buildContact,
  buildCue,
  buildDocument,
  buildEvent,
  buildTask,
} from "../../dev/samples/builders";
import { renderApp } from "../renderApp";
import { getControl, pressControl } from "../userActions";

const TAB_LABELS = [
  "نظرة عامة",
  "المهام",
  "قوائم التحقق",
  "الميزانية",
  "المستندات",
  "يوم الفعالية",
];

// The user's own text is Arabic too, so that any Latin letter on screen comes from the app.
function renderArabicDetail() {
  const client = buildContact({ company: "منتدى الخليج", phone: "+96550000000" });
  const event = buildEvent({ name: "قمة الطاقة", clientId: client.id, currency: "KWD" });
  return renderApp({
    workspace: {
      settings: { language: "ar" },
      events: [event],
      contacts: [client],
      tasks: [buildTask({ title: "حجز المترجمين" })],
      checklists: [buildChecklist({ name: "جولة المكان" })],
      budgetLines: [buildBudgetLine({ category: "الضيافة", label: "العشاء" })],
      documents: [buildDocument({ title: "العقد" })],
      cues: [buildCue({ title: "فتح الأبواب" })],
    },
    route: ["EventDetail", { eventId: event.id }],
  });
}

/** Visible text and accessible names. Product and format names are the same in every language. */
function listLatinLabels() {
  const texts = screen.getAllByText(/./).flatMap(({ children }) => children);
  const labels = screen
    .getAllByLabelText(/./)
    .map(({ props }) => props["aria-label"] ?? props.accessibilityLabel);
  return [...texts, ...labels].filter(
    (text) => typeof text === "string" && /[a-z]/i.test(text.replace(/Cuebook|Excel|CSV|PDF/g, "")),
  );
}

// After applyDirection has restarted the app, the phone reports a right-to-left layout.
beforeEach(() => {
  I18nManager.isRTL = true;
});

test("check 10: in Arabic, Event detail is mirrored", async () => {
  const { services } = await renderArabicDetail();

  expect(services.localization.appliedLanguage).toBe("ar");
  const [backIcon] = getControl("رجوع").findAll(({ props }) => props["aria-hidden"]);
  expect(StyleSheet.flatten(backIcon.props.style).transform).toEqual([{ scaleX: -1 }]);
});

test.each(TAB_LABELS)("check 10: in Arabic, all labels of the tab %s are Arabic", async (label) => {
  await renderArabicDetail();
  await pressControl(label, "tab");

  expect(listLatinLabels()).toEqual([]);
});

test("check 10: in Arabic, all labels of the menu are Arabic", async () => {
  await renderArabicDetail();
  await pressControl("إجراءات أخرى");

  expect(listLatinLabels()).toEqual([]);
});
