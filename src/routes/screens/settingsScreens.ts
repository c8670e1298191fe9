import type { ScreenLoaders } from "./screenLoaders";

export const settingsScreens: ScreenLoaders = {};
