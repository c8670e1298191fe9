import { useEffect, useImperativeHandle, type ComponentProps, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { FileSystem } from "../src/domain/ports/fileSystem";
import type { Camera } from "../src/domain/ports/photos";
import { createSamplePhoto } from "./samples/createSamplePhoto";

export type FakeCamera = Camera & { permission: "granted" | "denied" };

export function createFakeCamera(fileSystem: FileSystem): FakeCamera {
  let photoCount = 0;

  async function takePhoto(): Promise<string> {
    const relativePath = `camera/${photoCount++}.jpg`;
    await fileSystem.writeFile(fileSystem.getCacheUri(relativePath), createSamplePhoto());
    return fileSystem.getCacheUri(relativePath);
  }

  function FakeCameraView({ ref, onReady }: ComponentProps<Camera["View"]>): ReactNode {
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => onReady(), [onReady]);
    return <View style={styles.viewfinder} />;
  }

  const camera: FakeCamera = {
    permission: "granted",
    requestPermission: async () => camera.permission,
    View: FakeCameraView,
  };
  return camera;
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, backgroundColor: "#33302D" },
});
