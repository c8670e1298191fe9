import type { TFunction } from "i18next";
import uniq from "lodash/uniq";
import type { Task } from "../../domain/task/task";
import { listAppliedTemplates } from "../../domain/template/template";

/** The budget categories of the templates that `tasks` came from, in the current language. */
export function listTemplateBudgetCategories(tasks: readonly Task[], t: TFunction): string[] {
  return uniq(
    listAppliedTemplates(tasks).flatMap((templateId) =>
      t(`templates.${templateId}.budgetCategories`, { returnObjects: true }),
    ),
  );
}
