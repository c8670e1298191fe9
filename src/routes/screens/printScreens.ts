import type { ScreenLoaders } from "./screenLoaders";

export const printScreens: ScreenLoaders = {};
