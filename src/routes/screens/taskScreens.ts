import type { ScreenLoaders } from "./screenLoaders";

export const taskScreens: ScreenLoaders = {};
