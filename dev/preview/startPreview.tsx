import { registerRootComponent } from "expo";
import { useEffect, useState, type ReactNode } from "react";
import { flushSync } from "react-dom";
import { StyleSheet, View } from "react-native";
import { App } from "../../src/App";
import { navigationRef } from "../../src/routes/navigationRef";
import type { FakeServices } from "../createFakeServices";
import { createPreviewServices } from "./createPreviewServices";
import { previewOptions } from "./previewOptions";
import { scaleFonts } from "./scaleFonts";

/** What the end-to-end tests, screenshots and benchmarks drive. */
export type PreviewHandle = {
  services: FakeServices;
  navigationRef: typeof navigationRef;
  /** Starts the app again on new services, several times faster than a page load. */
  remountApp(): Promise<void>;
};

declare global {
  var cuebookPreview: PreviewHandle;
}

// react-native-web resolves start and end from the nearest view that has `dir`.
const directionProps = { dir: previewOptions.isRightToLeft ? "rtl" : "ltr" };

function Preview(): ReactNode {
  const [services, setServices] = useState<FakeServices>();

  useEffect(() => {
    async function remountApp(): Promise<void> {
      const previewServices = await createPreviewServices();
      flushSync(() => setServices(undefined));
      globalThis.cuebookPreview = { services: previewServices, navigationRef, remountApp };
      setServices(previewServices);
    }
    void remountApp();
  }, []);

  return (
    <View {...directionProps} style={styles.root}>
      {services && <App services={services} />}
    </View>
  );
}

export function startPreview(): void {
  if (previewOptions.fontScale !== 1) scaleFonts(previewOptions.fontScale);
  registerRootComponent(Preview);
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: "hidden" },
});
