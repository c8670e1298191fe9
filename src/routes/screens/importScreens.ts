import { ImportScreen } from "../../pages/import/ImportScreen";
import type { ScreenLoaders } from "./screenLoaders";

export const importScreens: ScreenLoaders = {
  stack: { Import: () => ImportScreen },
};
