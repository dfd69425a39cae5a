import type { Meaning, RosterMatch } from "@nurse-call/models";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, Section } from "@/components/basic/Card.component";
import { Chip, ChipGroup } from "@/components/basic/Chip.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { Text } from "@/components/basic/Text.component";
import { withAnswer } from "@/services/import/roster-import.rules";
import { MatchSheet } from "./MatchSheet.component";
import type { ReadingProps } from "./Reading.component";
import { useMatchOptions } from "./useMatchOptions";

/** The file's codes and names: the open questions, or else those that have a meaning. */
export function Matches({
  reading,
  choices,
  choose,
  areOpen = false,
}: ReadingProps & { areOpen?: boolean }) {
  const { t } = useTranslation();
  const { wordMeaning } = useMatchOptions();
  const [asked, setAsked] = useState<RosterMatch>();
  const answer = ({ kind, text }: RosterMatch, meaning: Meaning) =>
    choose({ answers: withAnswer(choices.answers, { kind, text, meaning }) });

  function draw(match: RosterMatch) {
    const { kind, text, state, meaning, count, suggestions } = match;
    const key = `${kind} ${text}`;
    const question = t(`importing.match.ask.${kind}`, { text });
    if (meaning && state !== "question")
      return (
        <ListRow
          key={key}
          title={`${text}: ${wordMeaning(kind, meaning)}`}
          subtitle={t(`importing.match.state.${state}`)}
          onPress={() => setAsked(match)}
        />
      );
    return (
      <Card key={key} role="group" aria-label={question}>
        <View>
          <Text variant="label">{question}</Text>
          <Text variant="caption" colour="muted">
            {t("importing.match.uses", { count })}
          </Text>
        </View>
        <ChipGroup>
          {suggestions.map((one, index) => (
            <Chip
              key={index}
              label={wordMeaning(kind, one)}
              onPress={() => answer(match, one)}
            />
          ))}
          <Chip
            label={t(
              suggestions.length > 0
                ? "importing.match.other"
                : "importing.reading.choose"
            )}
            onPress={() => setAsked(match)}
          />
        </ChipGroup>
      </Card>
    );
  }

  const rows = reading.matches
    .filter(({ state }) => (state === "question") === areOpen)
    .map(draw);
  return (
    <>
      {areOpen
        ? rows
        : rows.length > 0 && (
            <Section title={t("importing.match.title")}>{rows}</Section>
          )}
      {asked && (
        <MatchSheet
          match={asked}
          onAnswer={(meaning) => answer(asked, meaning)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
