import { useTranslation } from 'react-i18next';
import { offersAgent, type Answer } from '@domain/assistant/answer';
import { Button } from '../../components/Button';
import { selectProduct } from '../../hooks/useAccount';
import { go } from '../../navigation/go';
import { nextStepsOf } from './nextStepsOf';

interface Props {
  answer: Answer;
  /** Absent once the chat has been handed off. */
  onHandOff?(): void;
}

export function AnswerButton({ answer, onHandOff }: Props) {
  const { t } = useTranslation('assistant');
  if (offersAgent(answer)) {
    return (
      onHandOff && (
        <Button
          variant="secondary"
          icon="headphones"
          label={t('handOff')}
          onPress={onHandOff}
        />
      )
    );
  }
  return nextStepsOf(answer).map(step => (
    <Button
      key={step[0]}
      variant="secondary"
      label={t(
        step[0] === 'Share' && step[1] ? 'requestGb' : `open.${step[0]}`,
      )}
      onPress={() => {
        if ('product' in answer) {
          selectProduct(answer.product.number);
        }
        go(...step);
      }}
    />
  ));
}
