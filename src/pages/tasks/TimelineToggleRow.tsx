import ArrowDown2 from "iconsax-react-nativejs/dist/cjs/ArrowDown2";
import ArrowUp2 from "iconsax-react-nativejs/dist/cjs/ArrowUp2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppIcon } from "../../components/AppIcon";
import { CheckMark } from "../../components/Checkbox";
import { Row } from "../../components/list/Row";
import { GroupedRow } from "../../components/list/RowGroup";

type Props = { taskCount: number; isCollapsed: boolean; onPress: () => void };

/** Shows or hides the tasks of a finished group. */
export function TimelineToggleRow({ taskCount, isCollapsed, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <GroupedRow isFirst={isCollapsed} isLast>
      <Row
        title={
          isCollapsed
            ? t("tasks.timeline.allDone", { total: taskCount })
            : t("tasks.timeline.hideDone")
        }
        titleTone={isCollapsed ? undefined : "neutral"}
        leading={isCollapsed && <CheckMark isChecked />}
        trailing={<AppIcon icon={isCollapsed ? ArrowDown2 : ArrowUp2} size={16} tone="neutral" />}
        onPress={onPress}
      />
    </GroupedRow>
  );
}
