import CameraSlash from "iconsax-react-nativejs/dist/cjs/CameraSlash";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import type { CameraHandle } from "../../domain/ports/photos";
import { useServices } from "../../hooks/useServices";
import { defineStyles } from "../../theme/defineStyles";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { showToast } from "../toast/showToast";
import { Touchable } from "../Touchable";
import { MediaOverlay } from "./MediaOverlay";

type Props = {
  /** Receives the original photo, in the cache. The caller shrinks it, deletes it and unmounts this. */
  onCapture: (uri: string) => void;
  onClose: () => void;
};

/** The full-screen camera. It asks for permission when it opens. */
export function CameraCapture({ onCapture, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { camera } = useServices();
  const [permission, setPermission] = useState<"pending" | "granted" | "denied">("pending");

  useEffect(() => {
    if (permission === "pending") void camera.requestPermission().then(setPermission);
  }, [camera, permission]);

  return (
    <MediaOverlay title={t("photos.camera")} onClose={onClose}>
      {permission === "granted" && <Viewfinder onCapture={onCapture} />}
      {permission === "denied" && <PermissionNotice onRetry={() => setPermission("pending")} />}
    </MediaOverlay>
  );
}

function Viewfinder({ onCapture }: Pick<Props, "onCapture">): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { View: CameraView } = useServices().camera;
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);

  function capturePhoto(): void {
    setIsCapturing(true);
    cameraRef.current?.takePhoto().then(onCapture, (error: unknown) => {
      console.warn(error);
      showToast({ tone: "error", message: t("photos.captureFailed") });
      setIsCapturing(false);
    });
  }

  return (
    <>
      <View style={styles.viewfinder}>
        <CameraView ref={cameraRef} onReady={() => setIsReady(true)} />
      </View>
      <Touchable
        label={t("photos.shutter")}
        disabled={!isReady || isCapturing}
        onPress={capturePhoto}
        style={styles.shutter}
      >
        <View style={styles.shutterDisc} />
      </Touchable>
    </>
  );
}

function PermissionNotice({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { system } = useServices();
  return (
    <ScrollView contentContainerStyle={styles.notice}>
      <EmptyState icon={CameraSlash} title={t("photos.deniedTitle")} hint={t("photos.deniedHint")}>
        <Button label={t("common.openSettings")} onPress={() => void system.openAppSettings()} />
        <Button variant="surface" label={t("common.retry")} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = defineStyles((palette) => ({
  viewfinder: { flex: 1, borderRadius: 22, overflow: "hidden" },
  shutter: {
    alignSelf: "center",
    marginVertical: 20,
    padding: 4,
    borderWidth: 4,
    borderRadius: 40,
    borderColor: palette.media.text,
  },
  shutterDisc: { width: 60, height: 60, borderRadius: 30, backgroundColor: palette.media.text },
  notice: { flexGrow: 1, justifyContent: "center" },
}));
