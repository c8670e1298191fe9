import { PrintScreen } from "../../pages/print/PrintScreen";
import type { ScreenLoaders } from "./screenLoaders";

export const printScreens: ScreenLoaders = { stack: { Print: () => PrintScreen } };
