import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../components/toast/showToast";
import { useServices } from "../../hooks/useServices";

/** A photo that is already stored, or a shrunk one that waits in the cache until the form saves. */
export type IncidentPhoto = { fileName: string; cacheUri?: string };

export type PhotoPreparation = {
  isPreparing: boolean;
  /** Resolves with undefined when the source is cancelled or fails. Deletes the original. */
  preparePhoto: (originalUri: Promise<string | null>) => Promise<IncidentPhoto | undefined>;
};

export function usePhotoPreparation(): PhotoPreparation {
  const { t } = useTranslation();
  const { createId, fileSystem, photoProcessor } = useServices();
  const [isPreparing, setIsPreparing] = useState(false);

  async function shrinkOriginal(uri: string | null): Promise<IncidentPhoto | undefined> {
    if (uri === null) return undefined;
    setIsPreparing(true);
    // The original still holds its GPS data.
    const cacheUri = await photoProcessor
      .shrinkPhoto(uri)
      .finally(() => fileSystem.deleteFile(uri).catch(console.warn));
    return { fileName: `${createId()}.jpg`, cacheUri };
  }

  function reportFailure(error: unknown): undefined {
    console.warn(error);
    showToast({ tone: "error", message: t("incidents.photo.failed") });
    return undefined;
  }

  return {
    isPreparing,
    preparePhoto: (originalUri) =>
      originalUri
        .then(shrinkOriginal)
        .catch(reportFailure)
        .finally(() => setIsPreparing(false)),
  };
}

/** Deletes a shrunk photo from the cache once it is replaced or its form closes. */
export function useCachedPhotoCleanup(photo: IncidentPhoto | undefined): void {
  const { fileSystem } = useServices();
  const cacheUri = photo?.cacheUri;
  useEffect(() => {
    if (cacheUri === undefined) return undefined;
    return () => void fileSystem.deleteFile(cacheUri).catch(console.warn);
  }, [fileSystem, cacheUri]);
}
