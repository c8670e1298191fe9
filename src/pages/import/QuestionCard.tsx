import MessageQuestion from "iconsax-react-nativejs/dist/cjs/MessageQuestion";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Chip, ChipWrap } from "../../components/Chip";
import { IconTile } from "../../components/IconTile";
import { QUESTION_OPTIONS, type Answers, type Question } from "../../domain/import/listDefinition";
import { useFormatters } from "../../i18n/LanguageProvider";

type Props = { question: Question; answers: Answers; onChange: (answers: Answers) => void };

export function QuestionCard({ question, answers, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { keepLeftToRight } = useFormatters();
  const { id, rowNumber, text } = question;
  const answer = answers[id] ?? question.answer;
  const title = t(`imports.questions.${id}`, { text: keepLeftToRight(text) });
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={MessageQuestion} tone={answer === undefined ? "warning" : "success"} />
        <View style={styles.text}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="secondary">{t("imports.questions.hint", { rowNumber })}</AppText>
        </View>
      </View>
      <View role="radiogroup" aria-label={title}>
        <ChipWrap>
          {QUESTION_OPTIONS[id].map((option) => (
            <Chip
              key={option}
              fill="field"
              label={t(`imports.answers.${option}`)}
              isSelected={option === answer}
              onPress={() => onChange({ ...answers, [id]: option })}
            />
          ))}
        </ChipWrap>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingBottom: 10 },
  heading: { flexDirection: "row", gap: 12 },
  text: { flex: 1, gap: 1 },
});
