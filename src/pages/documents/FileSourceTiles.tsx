import type { Icon } from "iconsax-react-nativejs";
import Camera from "iconsax-react-nativejs/dist/cjs/Camera";
import FolderOpen from "iconsax-react-nativejs/dist/cjs/FolderOpen";
import Gallery from "iconsax-react-nativejs/dist/cjs/Gallery";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { CameraCapture } from "../../components/photo/CameraCapture";
import { showToast } from "../../components/toast/showToast";
import { Touchable } from "../../components/Touchable";
import type { PickedFile } from "../../domain/ports/pickers";
import { useServices } from "../../hooks/useServices";
import { useFormatters } from "../../i18n/LanguageProvider";
import { defineStyles } from "../../theme/defineStyles";
import { CARD_RADIUS } from "../../theme/layout";

type FileSource = "files" | "library" | "camera";

const ICON_SIZE = 26;

/** The three ways to choose a file. A photo is re-encoded, which removes its GPS data. */
export function FileSourceTiles({ onPick }: { onPick: (file: PickedFile) => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  const { pickers, photoProcessor, fileSystem, clock, localization } = useServices();
  const [pendingSource, setPendingSource] = useState<FileSource>();
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  async function processPhoto(originalUri: string): Promise<PickedFile> {
    const uri = await photoProcessor.shrinkPhoto(originalUri);
    await fileSystem.deleteFile(originalUri).catch(console.warn);
    const { timeZone } = localization.getDeviceLocale();
    const date = formatDateTime(clock.getNow(), timeZone, "dayMonth");
    return {
      uri,
      name: `${t("documents.editor.photoTitle", { date })}.jpg`,
      mimeType: "image/jpeg",
      sizeBytes: fileSystem.getFileSize(uri) ?? 0,
    };
  }

  async function pickLibraryPhoto(): Promise<PickedFile | null> {
    const originalUri = await pickers.pickPhoto();
    return originalUri === null ? null : processPhoto(originalUri);
  }

  async function receiveFile(source: FileSource, pick: Promise<PickedFile | null>): Promise<void> {
    setPendingSource(source);
    const file = await pick.catch((error: unknown) => {
      console.warn(error);
      showToast({ tone: "error", message: t("documents.editor.readFailed") });
      return null;
    });
    setPendingSource(undefined);
    if (file !== null) onPick(file);
  }

  function openCamera(): void {
    Keyboard.dismiss();
    setIsCameraOpen(true);
  }

  function receiveCapture(uri: string): void {
    setIsCameraOpen(false);
    void receiveFile("camera", processPhoto(uri));
  }

  const tiles: { source: FileSource; icon: Icon; onPress: () => void }[] = [
    { source: "files", icon: FolderOpen, onPress: () => receiveFile("files", pickers.pickFile()) },
    { source: "library", icon: Gallery, onPress: () => receiveFile("library", pickLibraryPhoto()) },
    { source: "camera", icon: Camera, onPress: openCamera },
  ];

  return (
    <View style={styles.tiles}>
      {tiles.map(({ source, icon, onPress }) => (
        <Touchable
          key={source}
          label={t(`documents.editor.sources.${source}`)}
          aria-busy={source === pendingSource}
          onPress={pendingSource === undefined ? onPress : undefined}
          style={styles.tile}
        >
          {source === pendingSource ? (
            <ActivityIndicator aria-hidden size={ICON_SIZE} />
          ) : (
            <AppIcon icon={icon} size={ICON_SIZE} tone="accent" />
          )}
          <AppText variant="label" isCentered maxFontSizeMultiplier={1.5}>
            {t(`documents.editor.sources.${source}`)}
          </AppText>
        </Touchable>
      ))}
      {isCameraOpen && (
        <CameraCapture onCapture={receiveCapture} onClose={() => setIsCameraOpen(false)} />
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  tiles: { flexDirection: "row", gap: 8 },
  tile: {
    flex: 1,
    paddingVertical: 16,
    paddingHorizontal: 4,
    borderRadius: CARD_RADIUS,
    alignItems: "center",
    gap: 6,
    backgroundColor: palette.field,
  },
}));
