import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Chevron } from "../../components/Chevron";
import { NoResults } from "../../components/EmptyState";
import { SearchBox } from "../../components/form/SearchBox";
import { GroupedList } from "../../components/list/GroupedList";
import { Row } from "../../components/list/Row";
import { FormColumn } from "../../components/screen/FormColumn";
import { Screen } from "../../components/screen/Screen";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { Toolbar } from "../../components/screen/Toolbar";
import { Sheet } from "../../components/sheet/Sheet";
import { createSearchFilter } from "../../domain/text/search";
import { useFormatters } from "../../i18n/LanguageProvider";
import type { StackScreenProps } from "../../routes/routeParams";
import LICENCES from "./licences.json";

type LicensedPackage = (typeof LICENCES.packages)[number];

const filterPackages = createSearchFilter(({ name, licence }: LicensedPackage) => [name, licence]);

export function LicencesScreen({ navigation }: StackScreenProps<"Licences">): ReactNode {
  const { t } = useTranslation();
  const { keepLeftToRight } = useFormatters();
  const [query, setQuery] = useState("");
  const [openPackage, setOpenPackage] = useState<LicensedPackage>();
  return (
    <Screen>
      <FormColumn isFilling>
        <ScreenHeader
          title={t("settings.licences.title")}
          subtitle={t("settings.licences.summary", { count: LICENCES.packages.length })}
          onBack={() => navigation.goBack()}
        />
        <Toolbar>
          <SearchBox label={t("common.search")} value={query} onChange={setQuery} />
        </Toolbar>
        <GroupedList
          sections={[{ key: "packages", items: filterPackages(LICENCES.packages, query) }]}
          getKey={({ name }) => name}
          renderRow={(licensedPackage) => (
            <Row
              title={keepLeftToRight(licensedPackage.name)}
              subtitle={keepLeftToRight(licensedPackage.licence)}
              trailing={<Chevron />}
              onPress={() => setOpenPackage(licensedPackage)}
            />
          )}
          emptyState={<NoResults />}
        />
      </FormColumn>
      {openPackage && (
        <Sheet
          title={keepLeftToRight(openPackage.name)}
          subtitle={keepLeftToRight(openPackage.licence)}
          onClose={() => setOpenPackage(undefined)}
        >
          {openPackage.paragraphIndices.map((paragraphIndex, index) => (
            <AppText key={index} variant="secondary" style={styles.paragraph}>
              {LICENCES.paragraphs[paragraphIndex]}
            </AppText>
          ))}
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  paragraph: { writingDirection: "ltr" },
});
