import { useTranslation } from 'react-i18next';
import { formatPhone, parsePhone } from '@domain/identity/phone';
import { sharePolicy } from '@domain/share/policy';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chips } from '../../../components/Chips';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { Fact } from '../../../components/Fact';
import { Field } from '../../../components/Field';
import { NeedsConnection } from '../../../components/NeedsConnection';
import { ProductSwitcher } from '../../../components/ProductSwitcher';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { formatData, formatDay } from '../../../i18n/format';
import { useOnline } from '../../../stores/connection';
import { QuickPeople } from '../compose/QuickPeople';
import { GbStepper } from '../GbStepper';
import { useOwnLines } from '../useOwnLines';
import { usePeople } from '../usePeople';
import { useStandingForm, type Beginning } from './useStandingForm';

const WHENS = ['each_cycle', 'when_low'] as const;
const USUAL_TIMES = [1, 2, 3, 5];

export function StandingGiftForm({ beginning }: { beginning: Beginning }) {
  const { t } = useTranslation(['standing', 'share', 'common']);
  const online = useOnline();
  const { lines, lineOf } = useOwnLines();
  const personOf = usePeople();
  const { form, when, isInAccount, reason, ...state } =
    useStandingForm(beginning);
  const { values, setFieldValue } = form;
  const line = lineOf(values.line);
  const phone = parsePhone(values.to);
  const to = phone.ok ? phone.number : '';
  const isNew = !beginning.id;
  const times = [...new Set([...USUAL_TIMES, values.timesACycle])];

  return (
    <Screen
      title={t(isNew ? 'add' : 'one')}
      footer={
        <>
          <NeedsConnection />
          {reason && <Banner tone="bad" text={t(`reasons.${reason}`)} />}
          <Button
            label={t('common:save')}
            busy={state.saving}
            disabled={!online}
            onPress={form.submitForm}
          />
        </>
      }
    >
      {isNew ? (
        <>
          {lines.length > 1 && (
            <>
              <Text variant="label">{t('share:ownLine.giver')}</Text>
              <ProductSwitcher
                choices={lines}
                product={line}
                onChange={form.handleChange('line')}
              />
            </>
          )}
          <Field
            label={`${t('share:person.send')} ${personOf({ otherNumber: to }).name ?? ''}`}
            aria-label={t('share:person.send')}
            placeholder={t('share:person.placeholder')}
            inputMode="tel"
            maxLength={64}
            value={values.to}
            onChangeText={form.handleChange('to')}
          />
          <QuickPeople
            from={values.line}
            chosen={to}
            onChoose={number => setFieldValue('to', formatPhone(number))}
          />
        </>
      ) : (
        <Card compact>
          <Fact
            label={t('share:ownLine.giver')}
            value={personOf({ otherNumber: values.line }).label}
          />
          <Fact
            label={t('share:person.send')}
            value={personOf({ otherNumber: to }).label}
          />
        </Card>
      )}
      <GbStepper
        label={t('share:amount.label')}
        value={values.gb}
        mostGB={sharePolicy.largestOwnLimitGB}
        onChangeText={form.handleChange('gb')}
      />
      {isNew && isInAccount && (
        <Chips
          inPairs
          label={t('whenLabel')}
          value={when}
          onChange={form.handleChange('when')}
          options={WHENS.map(value => ({ value, label: t(`when.${value}`) }))}
        />
      )}
      <Text variant="small" color="quiet">
        {t(`about.${when}`, {
          day: line && formatDay(line.cycle.renewsOn),
          low: formatData(sharePolicy.lowMB),
        })}{' '}
        {t('keepsLimits')}
      </Text>
      {when === 'when_low' && (
        <>
          <Text variant="label">{t('timesLabel')}</Text>
          <Chips
            label={t('timesLabel')}
            value={values.timesACycle}
            onChange={count => setFieldValue('timesACycle', count)}
            options={times.map(count => ({
              value: count,
              label: t('times', { count }),
            }))}
          />
        </>
      )}
      {!isNew && (
        <Button
          variant="danger"
          label={t('end')}
          busy={state.ending}
          disabled={!online}
          onPress={state.end}
        />
      )}
      <DiscardGuard when={state.unsaved} />
    </Screen>
  );
}
