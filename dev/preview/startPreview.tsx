import { registerRootComponent } from "expo";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { App } from "../../src/App";
import { navigationRef } from "../../src/routes/navigationRef";
import type { FakeServices } from "../createFakeServices";
import { createPreviewServices } from "./createPreviewServices";
import { previewOptions } from "./previewOptions";
import { scaleFonts } from "./scaleFonts";

/** What the end-to-end tests, screenshots and benchmarks drive. */
export type PreviewHandle = { services: FakeServices; navigationRef: typeof navigationRef };

declare global {
  var cuebookPreview: PreviewHandle;
}

// react-native-web resolves start and end from the nearest view that has `dir`.
const directionProps = { dir: previewOptions.isRightToLeft ? "rtl" : "ltr" };

function Preview(): ReactNode {
  const [services, setServices] = useState<FakeServices>();

  useEffect(() => {
    void createPreviewServices().then((previewServices) => {
      globalThis.cuebookPreview = { services: previewServices, navigationRef };
      setServices(previewServices);
    });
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
