import type { ScreenLoaders } from "./screenLoaders";

export const cueScreens: ScreenLoaders = {};
