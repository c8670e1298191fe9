import type { ScreenLoaders } from "./screenLoaders";

export const budgetScreens: ScreenLoaders = {};
