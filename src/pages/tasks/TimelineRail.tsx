import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import type { TaskGroup } from "../../domain/task/taskGroups";
import { useAppTheme } from "../../theme/appTheme";

type GroupStatus = TaskGroup["status"];

const NODE_RADIUS = 8;
const LINE_WIDTH = 2;
const RAIL_WIDTH = NODE_RADIUS * 2;

type Props = {
  status: GroupStatus;
  /** Draws the group's node. Above it, the line belongs to the group of `previousStatus`. */
  hasNode?: boolean;
  previousStatus?: GroupStatus;
  children: ReactNode;
};

/** One row's segment of the rail. It sits on the start side and is symmetric, so it mirrors as is. */
export function TimelineRail({ status, hasNode, previousStatus, children }: Props): ReactNode {
  const { palette } = useAppTheme();
  const center = { cx: NODE_RADIUS, cy: "50%" };
  const nodeColor = {
    done: palette.tones.success.text,
    late: palette.tones.danger.text,
    current: palette.accent,
    upcoming: palette.rail,
  }[status];

  function renderLine(lineStatus: GroupStatus, y1: string, y2: string): ReactNode {
    const stroke = lineStatus === "done" ? palette.tones.success.text : palette.rail;
    return (
      <Line
        x1={NODE_RADIUS}
        x2={NODE_RADIUS}
        y1={y1}
        y2={y2}
        strokeWidth={LINE_WIDTH}
        stroke={stroke}
      />
    );
  }

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.rail}>
        <Svg width={RAIL_WIDTH} height="100%">
          {previousStatus && renderLine(previousStatus, "0%", "50%")}
          {renderLine(status, hasNode ? "50%" : "0%", "100%")}
          {hasNode && <Circle {...center} r={NODE_RADIUS} fill={nodeColor} />}
          {hasNode && status === "current" && <Circle {...center} r={3} fill={palette.surface} />}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingStart: RAIL_WIDTH + 12 },
  // Overlaps the next segment, because rows of fractional height leave a gap between them.
  rail: { position: "absolute", top: 0, bottom: -1, start: 0, width: RAIL_WIDTH },
});
