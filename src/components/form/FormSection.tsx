import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../Card";
import { Section } from "../list/Section";

/** A card of fields, with an optional title. */
export function FormSection({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactNode {
  const card = <Card style={styles.card}>{children}</Card>;
  return title === undefined ? card : <Section title={title}>{card}</Section>;
}

const styles = StyleSheet.create({
  card: { gap: 14 },
});
