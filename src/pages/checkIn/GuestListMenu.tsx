import { useNavigation } from "@react-navigation/native";
import Add from "iconsax-react-nativejs/dist/cjs/Add";
import Export from "iconsax-react-nativejs/dist/cjs/Export";
import Import from "iconsax-react-nativejs/dist/cjs/Import";
import Printer from "iconsax-react-nativejs/dist/cjs/Printer";
import Share from "iconsax-react-nativejs/dist/cjs/Share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MenuSheet } from "../../components/sheet/MenuSheet";
import type { AgencyEvent } from "../../domain/event/event";
import { useWorkspace } from "../../redux/hooks";
import { selectHasGuests } from "../../redux/selectors/guestSelectors";
import { useExportGuests } from "../import/useExportGuests";

type Props = { event: AgencyEvent; onClose: () => void };

export function GuestListMenu({ event, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exportGuests = useExportGuests(event);
  const eventId = event.id;
  const hasGuests = useWorkspace((workspace) => selectHasGuests(workspace, eventId));

  return (
    <MenuSheet
      title={t("guests.menu.title")}
      onClose={onClose}
      items={[
        {
          label: t("guests.menu.add"),
          icon: Add,
          onPress: () => navigation.navigate("GuestEditor", { eventId }),
        },
        {
          label: t("guests.menu.import"),
          icon: Import,
          onPress: () => navigation.navigate("Import", { eventId, kind: "guests" }),
        },
        hasGuests && { label: t("guests.menu.export"), icon: Export, onPress: exportGuests },
        hasGuests && {
          label: t("guests.menu.print"),
          icon: Printer,
          onPress: () => navigation.navigate("Print", { eventId, report: "guestList" }),
        },
        hasGuests && {
          label: t("guests.menu.share"),
          hint: t("guests.menu.shareHint"),
          icon: Share,
          onPress: () => navigation.navigate("ShareEvent", { eventId, content: "doorList" }),
        },
      ]}
    />
  );
}
