import Edit2 from "iconsax-react-nativejs/dist/cjs/Edit2";
import More from "iconsax-react-nativejs/dist/cjs/More";
import Refresh2 from "iconsax-react-nativejs/dist/cjs/Refresh2";
import Trash from "iconsax-react-nativejs/dist/cjs/Trash";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/IconButton";
import { MenuSheet } from "../../components/sheet/MenuSheet";
import { PromptSheet } from "../../components/sheet/PromptSheet";
import type { Checklist } from "../../domain/checklist/checklist";
import { useCommit } from "../../hooks/useCommit";
import {
  deleteChecklist,
  renameChecklist,
  uncheckChecklist,
} from "../../redux/slices/checklistsSlice";

/** The header button that renames, unticks or deletes a checklist. */
export function ChecklistMenu({ checklist }: { checklist: Checklist }): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  const [openSheet, setOpenSheet] = useState<"menu" | "rename">();
  const ids = { eventId: checklist.eventId, checklistId: checklist.id };

  return (
    <>
      <IconButton icon={More} label={t("common.more")} onPress={() => setOpenSheet("menu")} />
      {openSheet === "menu" && (
        <MenuSheet
          title={checklist.name}
          onClose={() => setOpenSheet(undefined)}
          items={[
            { label: t("checklists.rename"), icon: Edit2, onPress: () => setOpenSheet("rename") },
            checklist.items.some((item) => item.checked) && {
              label: t("checklists.uncheckAll"),
              icon: Refresh2,
              onPress: () =>
                commit(uncheckChecklist(ids), { undoMessage: t("checklists.unchecked") }),
            },
            {
              label: t("checklists.delete"),
              icon: Trash,
              isDestructive: true,
              onPress: () => commit(deleteChecklist(ids), { undoMessage: t("checklists.deleted") }),
            },
          ]}
        />
      )}
      {openSheet === "rename" && (
        <PromptSheet
          title={t("checklists.rename")}
          label={t("checklists.name")}
          initialValue={checklist.name}
          submitLabel={t("common.save")}
          onSubmit={async (name) => (await commit(renameChecklist({ ...ids, name }))) !== null}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}
