import { type Question, QUESTION_THEMES } from '@audio-dating/contracts/promptCatalogue';
import { searchQuestions } from '@audio-dating/contracts/prompts';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../theme';
import { Tappable, Text, TextField } from '../../ui';
import { Announcement } from '../editing/Announcement';
import { Drawer } from '../editing/Drawer';

interface QuestionBrowserProps {
  /** Questions that the member's other prompts answer. */
  taken: string[];
  onChoose(question: string): void;
}

export function QuestionBrowser({ taken, onChoose }: QuestionBrowserProps): ReactNode {
  const [query, setQuery] = useState('');
  const searching = query.trim() !== '';
  const results = searchQuestions(query);

  function row({ text, hint }: Question): ReactNode {
    const answered = taken.includes(text);
    const note = answered ? 'Already on your profile' : hint;
    return (
      <Tappable
        key={text}
        label={`${text} ${note}`}
        disabled={answered}
        onPress={() => onChoose(text)}
        style={styles.question}
      >
        <Text variant="bodyStrong">{text}</Text>
        <Text variant="caption" color="secondary">
          {note}
        </Text>
      </Tappable>
    );
  }

  return (
    <View style={styles.browser}>
      <TextField
        hideLabel
        label="Search questions"
        placeholder="Search questions"
        icon="search"
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      <Announcement message={searching ? `${results.length} found` : ''} />
      {results.map(row)}
      {searching && results.length === 0 && (
        <Text color="secondary">No question has those words. Try just one, like “family” or “laugh”.</Text>
      )}
      {!searching && (
        <View>
          {QUESTION_THEMES.map(({ icon, name, questions }) => (
            <Drawer key={name} emoji={icon} title={name} sample={questions[0]?.text}>
              {questions.map(row)}
            </Drawer>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as its themes, so that the sheet does not jump while the results change.
  browser: { minHeight: 560, gap: space.sm },
  question: {
    gap: space.xxs,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.primaryWash,
  },
});
