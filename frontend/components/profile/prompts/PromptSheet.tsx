import { TEXT } from '@audio-dating/contracts/limits';
import type { Prompt } from '@audio-dating/contracts/profile';
import { findQuestion, questionAfter } from '@audio-dating/contracts/prompts';
import { useState, type ReactNode } from 'react';
import type { SectionForm } from '../../../hooks/profile/useSectionForm';
import { useWritingRoom } from '../../../hooks/profile/useWritingRoom';
import { Button, Sheet, Text } from '../../ui';
import { FormField } from '../editing/FormField';
import { QuestionBrowser } from './QuestionBrowser';
import { QuestionCard } from './QuestionCard';

const ANSWER_HEIGHT = 134;

interface PromptSheetProps {
  form: SectionForm;
  prompts: Prompt[];
  at: number;
  startBrowsing: boolean;
  onClose(): void;
}

/** Where one prompt is written. Its question can change at any time, and the answer stays. */
export function PromptSheet({ form, prompts, at, startBrowsing, onClose }: PromptSheetProps): ReactNode {
  const [browsing, setBrowsing] = useState(startBrowsing);
  const { cramped, fieldHeight } = useWritingRoom();
  const { question = '', answer = '' } = prompts[at] ?? {};
  const taken = prompts.filter((_, other) => other !== at).map((prompt) => prompt.question);

  function ask(text: string): void {
    form.setValue(`prompts.${at}.question`, text);
    setBrowsing(false);
  }

  return (
    <Sheet
      visible
      title={browsing ? 'Choose a question' : 'Your answer'}
      onClose={browsing && answer ? () => setBrowsing(false) : onClose}
      footer={!browsing && <Button label="Done" onPress={onClose} />}
    >
      {browsing ? (
        <QuestionBrowser taken={taken} onChoose={ask} />
      ) : (
        <>
          {cramped ? (
            <Text variant="label" color="primary" numberOfLines={2}>
              {question}
            </Text>
          ) : (
            <QuestionCard
              question={question}
              onAnother={() => ask(questionAfter(question, taken))}
              onBrowse={() => setBrowsing(true)}
            />
          )}
          <FormField
            form={form}
            name={`prompts.${at}.answer`}
            hideLabel
            label={`Your answer to: ${question}`}
            placeholder="A sentence or two is plenty."
            hint={findQuestion(question)?.hint}
            limit={TEXT.promptAnswer}
            multiline
            autoFocus
            style={{ height: Math.min(ANSWER_HEIGHT, fieldHeight), minHeight: 0 }}
          />
        </>
      )}
    </Sheet>
  );
}
