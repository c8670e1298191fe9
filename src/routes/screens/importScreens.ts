import type { ScreenLoaders } from "./screenLoaders";

export const importScreens: ScreenLoaders = {};
