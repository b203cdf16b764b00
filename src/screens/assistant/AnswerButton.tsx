import { useTranslation } from 'react-i18next';
import type { Answer } from '@domain/assistant/answer';
import { Button } from '../../components/Button';
import { selectProduct } from '../../hooks/useAccount';
import { go } from '../../navigation/go';
import { nextStepOf } from './nextStepOf';

interface Props {
  answer: Answer;
  /** Absent once the chat has been handed off. */
  onHandOff?(): void;
}

export function AnswerButton({ answer, onHandOff }: Props) {
  const { t } = useTranslation('assistant');
  const step = nextStepOf(answer);
  if (step) {
    return (
      <Button
        variant="secondary"
        label={t(`open.${step[0]}`)}
        onPress={() => {
          if ('product' in answer) {
            selectProduct(answer.product.number);
          }
          go(...step);
        }}
      />
    );
  }
  const offersAgent = answer.kind === 'unknown' || answer.kind === 'agent';
  return offersAgent && onHandOff ? (
    <Button
      variant="secondary"
      icon="headphones"
      label={t('handOff')}
      onPress={onHandOff}
    />
  ) : null;
}
