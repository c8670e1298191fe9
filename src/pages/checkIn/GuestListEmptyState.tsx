import { useNavigation } from "@react-navigation/native";
import Add from "iconsax-react-nativejs/dist/cjs/Add";
import Filter from "iconsax-react-nativejs/dist/cjs/Filter";
import Import from "iconsax-react-nativejs/dist/cjs/Import";
import People from "iconsax-react-nativejs/dist/cjs/People";
import SearchNormal1 from "iconsax-react-nativejs/dist/cjs/SearchNormal1";
import UserAdd from "iconsax-react-nativejs/dist/cjs/UserAdd";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import type { GuestFilter, GuestList } from "../../domain/guest/guestList";
import { suggestWalkInName } from "../../domain/guest/walkInName";
import { useWorkspace } from "../../redux/hooks";
import type { Workspace } from "../../redux/workspace/workspace";

type Props = {
  eventId: string;
  filter: GuestFilter;
  selectList: (workspace: Workspace) => GuestList;
  onClearFilters: () => void;
  onAddWalkIn: () => void;
};

/** Offers a walk-in only when no filter hides a match, so that a listed guest is not added twice. */
export function GuestListEmptyState({
  eventId,
  filter,
  selectList,
  onClearFilters,
  onAddWalkIn,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { counts, queryMatchCount } = useWorkspace(selectList);
  const hasQuery = filter.query.trim() !== "";
  const name = suggestWalkInName(filter.query);

  function getFilteredTitle(): string {
    if (hasQuery || counts.all === 0) return t("guests.empty.filteredTitle");
    return t(filter.arrival === "expected" ? "guests.empty.everyoneArrived" : "guests.chart.empty");
  }

  if (queryMatchCount > 0) {
    return (
      <EmptyState
        icon={Filter}
        title={getFilteredTitle()}
        hint={t(hasQuery ? "guests.empty.filteredHint" : "guests.empty.statusHint")}
      >
        <Button label={t("guests.empty.showAll")} onPress={onClearFilters} />
      </EmptyState>
    );
  }
  if (hasQuery) {
    return (
      <EmptyState
        icon={SearchNormal1}
        title={t("guests.empty.notListedTitle")}
        hint={t("common.noResultsHint")}
      >
        <Button
          icon={UserAdd}
          label={name === "" ? t("guests.walkIn.add") : t("guests.walkIn.addNamed", { name })}
          onPress={onAddWalkIn}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={People} title={t("guests.empty.title")} hint={t("guests.empty.hint")}>
      <Button
        icon={Import}
        label={t("guests.menu.import")}
        onPress={() => navigation.navigate("Import", { eventId, kind: "guests" })}
      />
      <Button
        icon={Add}
        variant="surface"
        label={t("guests.menu.add")}
        onPress={() => navigation.navigate("GuestEditor", { eventId })}
      />
    </EmptyState>
  );
}
