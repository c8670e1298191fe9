import { Image } from "expo-image";
import Camera from "iconsax-react-nativejs/dist/cjs/Camera";
import Gallery from "iconsax-react-nativejs/dist/cjs/Gallery";
import noop from "lodash/noop";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { DeleteButton } from "../../components/DeleteButton";
import { Field } from "../../components/form/Field";
import { CameraCapture } from "../../components/photo/CameraCapture";
import { PhotoViewer } from "../../components/photo/PhotoViewer";
import { Touchable } from "../../components/Touchable";
import type { FieldProps } from "../../hooks/useForm";
import { useServices } from "../../hooks/useServices";
import { defineStyles } from "../../theme/defineStyles";
import { CARD_RADIUS } from "../../theme/layout";
import type { IncidentPhoto, PhotoPreparation } from "./useIncidentPhoto";

type Props = FieldProps<IncidentPhoto | undefined> &
  PhotoPreparation & {
    /** Names the photo in the full-screen view. */
    caption: string;
  };

export function PhotoField({
  value: photo,
  error,
  caption,
  isPreparing,
  preparePhoto,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fileSystem, pickers } = useServices();
  const [overlayName, setOverlayName] = useState<"camera" | "viewer">();
  const uri = photo && (photo.cacheUri ?? fileSystem.getAttachmentUri(photo.fileName));

  function closeOverlay(): void {
    setOverlayName(undefined);
  }

  async function attachPhoto(originalUri: Promise<string | null>): Promise<void> {
    closeOverlay();
    const preparedPhoto = await preparePhoto(originalUri);
    if (preparedPhoto !== undefined) onChange(preparedPhoto);
  }

  return (
    <Field label={t("incidents.photo.label")} error={error}>
      {uri !== undefined && (
        <View>
          <Touchable label={t("incidents.photo.view")} onPress={() => setOverlayName("viewer")}>
            <Image source={{ uri }} accessibilityLabel="" cachePolicy="none" style={styles.photo} />
          </Touchable>
          <View style={styles.remove}>
            <DeleteButton label={t("incidents.photo.remove")} onPress={() => onChange(undefined)} />
          </View>
        </View>
      )}
      {isPreparing && (
        <Button
          variant="secondary"
          label={t("incidents.photo.preparing")}
          isLoading
          onPress={noop}
        />
      )}
      {uri === undefined && !isPreparing && (
        <View style={styles.sources}>
          <Button
            variant="secondary"
            icon={Camera}
            label={t("incidents.photo.take")}
            onPress={() => setOverlayName("camera")}
            style={styles.source}
          />
          <Button
            variant="secondary"
            icon={Gallery}
            label={t("incidents.photo.choose")}
            onPress={() => attachPhoto(pickers.pickPhoto())}
            style={styles.source}
          />
        </View>
      )}
      {overlayName === "camera" && (
        <CameraCapture
          onCapture={(originalUri) => attachPhoto(Promise.resolve(originalUri))}
          onClose={closeOverlay}
        />
      )}
      {overlayName === "viewer" && uri !== undefined && (
        <PhotoViewer uri={uri} label={caption} onClose={closeOverlay} />
      )}
    </Field>
  );
}

const useStyles = defineStyles((palette) => ({
  photo: { height: 180, borderRadius: CARD_RADIUS, backgroundColor: palette.field },
  remove: { position: "absolute", top: 6, end: 6 },
  sources: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  source: { flexGrow: 1 },
}));
