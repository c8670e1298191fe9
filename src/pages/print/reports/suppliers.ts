import type { Contact } from "../../../domain/contact/contact";
import { formatPhoneNumber } from "../../../domain/contact/phoneNumber";
import { compareNames } from "../../../domain/text/compareNames";
import { renderRow, renderSection, renderTable } from "./elements";
import { html, isolateText, type HtmlContent } from "./html";
import type { Report } from "./report";

export function listSuppliers({ event, contactsById }: Report): Contact[] {
  return event.supplierIds
    .flatMap((supplierId) => contactsById.get(supplierId) ?? [])
    .sort((first, second) => compareNames(first.company, second.company));
}

export function findSupplierName(report: Report, supplierId?: string): string | undefined {
  return supplierId === undefined ? undefined : report.contactsById.get(supplierId)?.company;
}

export function renderSuppliers(report: Report): HtmlContent {
  const { t } = report;
  const suppliers = listSuppliers(report);
  if (suppliers.length === 0) return undefined;
  const columns = [
    { label: t("print.page.supplier") },
    { label: t("contacts.editor.category"), widthPercent: 22 },
    { label: t("print.page.contact"), widthPercent: 24 },
    { label: t("print.page.phone"), widthPercent: 23, isNumeric: true },
  ];
  const rows = suppliers.map(({ company, category, person, phone }) =>
    renderRow(columns, [
      html`<b>${isolateText(company)}</b>`,
      isolateText(category),
      isolateText(person),
      phone !== undefined && html`<bdi dir="ltr">${formatPhoneNumber(phone)}</bdi>`,
    ]),
  );
  const section = renderSection(t("print.page.suppliers"), renderTable(columns, rows));
  return html`<div class="unbroken">${section}</div>`;
}
