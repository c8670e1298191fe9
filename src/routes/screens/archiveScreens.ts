import type { ScreenLoaders } from "./screenLoaders";

export const archiveScreens: ScreenLoaders = {};
