import Warning2 from "iconsax-react-nativejs/dist/cjs/Warning2";
import { useSyncExternalStore, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/Banner";
import { useServices } from "../../hooks/useServices";
import { formatFileSize } from "../../i18n/formatFileSize";

const LOW_STORAGE_BYTES = 20_000_000;

/** Reads the free space at each render and on return to the foreground. */
export function useIsStorageLow(): boolean {
  const { fileSystem, system } = useServices();
  return useSyncExternalStore(
    system.addForegroundListener,
    () => fileSystem.getFreeBytes() < LOW_STORAGE_BYTES,
  );
}

export function LowStorageBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      icon={Warning2}
      title={t("documents.lowStorage.title")}
      message={t("documents.lowStorage.message", { limit: formatFileSize(LOW_STORAGE_BYTES, t) })}
    />
  );
}
