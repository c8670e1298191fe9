import type { ScreenLoaders } from "./screenLoaders";

export const eventScreens: ScreenLoaders = {};
