import { useFonts } from "expo-font";
import { useEffect, type ReactNode } from "react";
import { useServices } from "../../hooks/useServices";
import { useAppDispatch, useAppSelector, useWorkspace } from "../../redux/hooks";
import { loadWorkspace } from "../../redux/thunks/loadWorkspace";
import { FONT_ASSETS } from "../../theme/fonts";
import { UnreadableWorkspaceScreen } from "./UnreadableWorkspaceScreen";

/** Keeps the splash screen up until the workspace and the fonts are loaded. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const { localization, system } = useServices();
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector((state) => state.loadStatus);
  const language = useWorkspace(({ settings }) => settings.language);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = loadStatus === "loading" || (!areFontsLoaded && fontError === null);

  useEffect(() => {
    void dispatch(loadWorkspace());
  }, [dispatch]);

  useEffect(() => {
    if (loadStatus === "ready") localization.applyDirection(language).catch(console.warn);
  }, [localization, loadStatus, language]);

  useEffect(() => {
    if (!isLoading) system.hideSplashScreen();
  }, [system, isLoading]);

  if (isLoading) return null;
  return loadStatus === "ready" ? children : <UnreadableWorkspaceScreen reason={loadStatus} />;
}
