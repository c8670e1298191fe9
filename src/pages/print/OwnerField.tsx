import User from "iconsax-react-nativejs/dist/cjs/User";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SelectField } from "../../components/form/SelectField";
import type { Cue } from "../../domain/cue/cue";
import { filterCuesByOwner } from "../../domain/cue/cueOwners";
import type { FieldProps } from "../../hooks/useForm";

type Props = FieldProps<string | undefined> & { cues: readonly Cue[]; owners: readonly string[] };

export function OwnerField({ cues, owners, ...fieldProps }: Props): ReactNode {
  const { t } = useTranslation();
  const options = [undefined, ...owners].map((owner) => ({
    value: owner,
    label: owner ?? t("print.everyone"),
    hint: t("cues.count", { count: filterCuesByOwner(cues, owner).length }),
  }));
  return (
    <SelectField {...fieldProps} label={t("cues.editor.owner")} icon={User} options={options} />
  );
}
