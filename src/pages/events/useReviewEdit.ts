import { useTranslation } from "react-i18next";
import { useDialogs } from "../../components/dialog/useDialogs";
import { keepFaceValue } from "../../domain/event/currencyChange";
import {
  previewEventEdit,
  type EventEdit,
  type EventEditPreview,
} from "../../domain/event/eventEdit";
import { formatDuration } from "../../i18n/formatDuration";
import { useFormatters } from "../../i18n/LanguageProvider";
import { getTimeZoneName } from "../../i18n/timeZoneNames";
import { useAppStore } from "../../redux/hooks";
import { selectEventRecords } from "../../redux/selectors/eventSelectors";
import { findRecord } from "../../redux/workspace/workspace";

type ReviewChoice = { shiftsCues: boolean };

/**
 * The returned function lists what an edit does to the event's other records and asks to go on.
 * It resolves with undefined when declined, and asks nothing when no other record is affected.
 */
export function useReviewEdit(): (edit: EventEdit) => Promise<ReviewChoice | undefined> {
  const { t } = useTranslation();
  const { language, formatMoney } = useFormatters();
  const { showDialog } = useDialogs();
  const store = useAppStore();

  function describeCount(
    key: "tasks" | "cues" | "reminders" | "missedReminders" | "rounding",
    total: number,
  ): string[] {
    return total === 0 ? [] : [t(`events.review.${key}`, { total })];
  }

  function describeSchedule({ change, ...preview }: EventEditPreview): string[] {
    const { dayCount, minuteCount, timeZone, targetTimeZone } = change;
    const details = [
      ...describeCount("tasks", preview.movedTaskCount),
      ...describeCount("cues", preview.movedCueCount),
      ...describeCount("reminders", preview.movedReminderCount),
      ...describeCount("missedReminders", preview.missedReminderCount),
    ];
    if (preview.shiftableCueCount > 0) {
      details.push(
        t(minuteCount > 0 ? "events.review.startsLater" : "events.review.startsEarlier", {
          duration: formatDuration(Math.abs(minuteCount), t),
          total: preview.shiftableCueCount,
        }),
      );
    }
    if (details.length === 0) return [];
    if (timeZone !== targetTimeZone) {
      details.unshift(
        t("events.review.timeZone", { city: getTimeZoneName(targetTimeZone, language) }),
      );
    }
    if (dayCount !== 0) {
      const duration = t("common.dayCount", { count: Math.abs(dayCount) });
      details.unshift(
        t(dayCount > 0 ? "events.review.later" : "events.review.earlier", { duration }),
      );
    }
    return details;
  }

  function describeCurrency(preview: EventEditPreview, { previous, next }: EventEdit): string[] {
    const amountMinor = preview.exampleAmountMinor;
    if (amountMinor === undefined) return [];
    const change = { from: previous.currency, to: next.currency };
    return [
      t("events.review.currency", {
        before: formatMoney(amountMinor, change.from),
        after: formatMoney(keepFaceValue(amountMinor, change), change.to),
      }),
      ...describeCount("rounding", preview.roundedAmountCount),
    ];
  }

  return async (edit) => {
    const { workspace } = store.getState();
    const preview = previewEventEdit(selectEventRecords(workspace, edit.previous.id), edit);
    const details = [
      ...describeSchedule(preview),
      ...describeCurrency(preview, edit),
      ...preview.unlinkedSuppliers.map(({ supplierId, referenceCount }) =>
        t("events.review.supplier", {
          name: findRecord(workspace, "contacts", supplierId)?.company,
          total: referenceCount,
        }),
      ),
    ];
    if (details.length === 0) return { shiftsCues: false };
    return showDialog<ReviewChoice>({
      title: t("events.review.title"),
      details,
      dismissLabel: t("common.discard.cancel"),
      actions:
        preview.shiftableCueCount > 0
          ? [
              { label: t("events.review.saveAndShift"), value: { shiftsCues: true } },
              {
                label: t("events.review.saveWithoutShift"),
                value: { shiftsCues: false },
                variant: "tonal",
              },
            ]
          : [{ label: t("events.review.save"), value: { shiftsCues: false } }],
    });
  };
}
