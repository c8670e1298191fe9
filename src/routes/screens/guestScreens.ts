import type { ScreenLoaders } from "./screenLoaders";

export const guestScreens: ScreenLoaders = {};
