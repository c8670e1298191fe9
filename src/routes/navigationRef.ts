import { createNavigationContainerRef } from "@react-navigation/native";
import type { RootStackParams } from "./routeParams";

export const navigationRef = createNavigationContainerRef<RootStackParams>();
