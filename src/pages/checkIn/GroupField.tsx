import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip, ChipWrap } from "../../components/Chip";
import { TextField } from "../../components/form/TextField";
import { listGuestGroups, type GuestGroup } from "../../domain/guest/guestGroups";
import { createSearchFilter } from "../../domain/text/search";
import type { FieldProps } from "../../hooks/useForm";
import { useAppStore } from "../../redux/hooks";
import { getRecords } from "../../redux/workspace/workspace";

const MAX_SUGGESTION_COUNT = 6;

const filterGroups = createSearchFilter((group: GuestGroup) => [group.name]);

type Props = FieldProps<string> & { eventId: string };

/** Suggests the event's groups, so that one group is not split by its spelling. */
export function GroupField({ eventId, ...fieldProps }: Props): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const [groups] = useState(() =>
    listGuestGroups(getRecords(store.getState().workspace, "guests", eventId)),
  );
  const suggestions = filterGroups(groups, fieldProps.value)
    .filter(({ name }) => name !== fieldProps.value)
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <View style={styles.field}>
      <TextField
        {...fieldProps}
        label={t("guests.editor.group")}
        placeholder={t("guests.editor.groupPlaceholder")}
      />
      <ChipWrap>
        {suggestions.map(({ name }) => (
          <Chip
            key={name}
            role="button"
            fill="field"
            label={name}
            onPress={() => fieldProps.onChange(name)}
          />
        ))}
      </ChipWrap>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
});
