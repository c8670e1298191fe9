import { useNavigation } from "@react-navigation/native";
import Edit2 from "iconsax-react-nativejs/dist/cjs/Edit2";
import ExportCurve from "iconsax-react-nativejs/dist/cjs/ExportCurve";
import Eye from "iconsax-react-nativejs/dist/cjs/Eye";
import FolderOpen from "iconsax-react-nativejs/dist/cjs/FolderOpen";
import Trash from "iconsax-react-nativejs/dist/cjs/Trash";
import orderBy from "lodash/orderBy";
import sumBy from "lodash/sumBy";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { GroupedList } from "../../components/list/GroupedList";
import { AddButton } from "../../components/screen/AddButton";
import { MenuSheet } from "../../components/sheet/MenuSheet";
import { formatFileSize } from "../../i18n/formatFileSize";
import { useRecords } from "../../redux/hooks";
import type { EventTabProps } from "../../routes/routeParams";
import { DocumentRow } from "./DocumentRow";
import { LowStorageBanner, useIsStorageLow } from "./LowStorageBanner";
import { useDocumentActions } from "./useDocumentActions";

export function DocumentsTab({ event }: EventTabProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const documents = useRecords("documents", event.id);
  const isStorageLow = useIsStorageLow();
  const { openDocument, shareDocument, confirmDeletion } = useDocumentActions();
  const [menuDocumentId, setMenuDocumentId] = useState<string>();
  const menuDocument = documents.find(({ id }) => id === menuDocumentId);

  function openEditor(documentId?: string): void {
    navigation.navigate("DocumentEditor", { eventId: event.id, documentId });
  }

  const section = {
    key: "documents",
    header: {
      title: t("documents.count", { count: documents.length }),
      detail: formatFileSize(sumBy(documents, "sizeBytes"), t),
    },
    items: orderBy(documents, "addedAt", "desc"),
  };

  return (
    <>
      <GroupedList
        sections={[section]}
        getKey={({ id }) => id}
        renderRow={(document) => (
          <DocumentRow
            document={document}
            timeZone={event.timeZone}
            onPress={() => void openDocument(document)}
            onMenuPress={() => setMenuDocumentId(document.id)}
          />
        )}
        header={isStorageLow ? <LowStorageBanner /> : undefined}
        emptyState={
          <EmptyState
            icon={FolderOpen}
            title={t("documents.empty.title")}
            hint={t("documents.empty.hint")}
          >
            <Button label={t("documents.add")} onPress={() => openEditor()} />
          </EmptyState>
        }
      />
      {documents.length > 0 && (
        <AddButton label={t("documents.add")} onPress={() => openEditor()} />
      )}
      {menuDocument && (
        <MenuSheet
          title={menuDocument.title}
          items={[
            {
              label: t("documents.open"),
              icon: Eye,
              onPress: () => void openDocument(menuDocument),
            },
            {
              label: t("documents.share"),
              icon: ExportCurve,
              onPress: () => void shareDocument(menuDocument),
            },
            { label: t("documents.edit"), icon: Edit2, onPress: () => openEditor(menuDocument.id) },
            {
              label: t("common.delete"),
              icon: Trash,
              isDestructive: true,
              onPress: () => void confirmDeletion(menuDocument),
            },
          ]}
          onClose={() => setMenuDocumentId(undefined)}
        />
      )}
    </>
  );
}
