import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setLineAccess } from '@domain/family/calls';
import type { Product } from '@domain/line/product';
import { tidy } from '@domain/text';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Field } from '../../components/Field';
import { useCall } from '../../hooks/useAction';
import { useOnline } from '../../stores/connection';

export function LineName({ line }: { line: Product }) {
  const { t } = useTranslation('family');
  const online = useOnline();
  const [typed, setTyped] = useState<string>();
  const { run, busy, reason, clear } = useCall(setLineAccess);
  const saved = line.name ?? '';
  const name = typed ?? saved;
  const unsaved = tidy(name) !== saved;
  const save = () => run({ line: line.number, name });
  return (
    <>
      <Field
        label={t('name.label')}
        hint={t('name.hint')}
        placeholder={t('name.example')}
        autoCapitalize="words"
        returnKeyType="done"
        maxLength={100}
        value={name}
        error={reason && t(`reasons.${reason}`)}
        onChangeText={text => {
          clear();
          setTyped(text);
        }}
        onSubmitEditing={save}
      />
      {unsaved && (
        <Button
          label={t('name.save')}
          busy={busy}
          disabled={!online}
          onPress={save}
        />
      )}
      <DiscardGuard when={unsaved && !busy} />
    </>
  );
}
