import { Camera as ExpoCamera, CameraView } from "expo-camera";
import { useImperativeHandle, useRef, type ComponentProps, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Camera } from "../domain/ports/photos";

function DeviceCameraView({ ref, onReady }: ComponentProps<Camera["View"]>): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (cameraRef.current === null) throw new Error("takePhoto requires a mounted camera view");
      return (await cameraRef.current.takePictureAsync({ shutterSound: false })).uri;
    },
  }));
  return <CameraView ref={cameraRef} facing="back" onCameraReady={onReady} style={styles.camera} />;
}

export function createCamera(): Camera {
  return {
    requestPermission: async () =>
      (await ExpoCamera.requestCameraPermissionsAsync()).granted ? "granted" : "denied",
    View: DeviceCameraView,
  };
}

const styles = StyleSheet.create({
  camera: { flex: 1 },
});
