import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { byDay } from '@domain/books/movement';
import { formatPhone } from '@domain/identity/phone';
import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Chips } from '../../src/components/Chips';
import { MovementDay } from '../../src/components/movements/MovementDay';
import { ProductSwitcher } from '../../src/components/ProductSwitcher';
import { Row, Stack } from '../../src/components/Stack';
import { Text } from '../../src/components/Text';
import { Column } from '../Column';
import type { DeskParams } from '../links';
import { CustomerActions } from './CustomerActions';
import { LineFacts } from './LineFacts';
import { Records, SECTIONS } from './Records';
import { useCustomer } from './useCustomer';
import { ANY_LINE } from './useCustomerSearch';

const VIEWS = ['movements', ...SECTIONS] as const;

interface Props {
  uid: string;
  line: string;
  onOpen(params: DeskParams): void;
}

export function CustomerPane({ uid, line, onOpen }: Props) {
  const { t } = useTranslation(['desk', 'common']);
  const [view, setView] = useState<(typeof VIEWS)[number]>('movements');
  const { customer, reason, reload, showMore } = useCustomer(
    uid,
    line === ANY_LINE ? null : line,
  );
  const refusal = reason && (
    <Banner tone="bad" text={t(`reasons.${reason}`)}>
      <Button variant="link" label={t('common:retry')} onPress={reload} />
    </Banner>
  );
  if (!customer) {
    return (
      <Column>
        {refusal ?? <ActivityIndicator aria-label={t('common:loading')} />}
      </Column>
    );
  }

  const { holder, lines, movements } = customer;
  const product = lines.find(({ number }) => number === customer.line);
  const contact = [
    t('dni', holder),
    holder.mobile && t('codesTo', { number: formatPhone(holder.mobile) }),
    holder.email,
  ];
  return (
    <Column>
      {refusal}
      <Row wrap justify="space-between">
        <Stack gap="none" style={styles.name}>
          <Text variant="heading" role="heading">
            {holder.name}
          </Text>
          <Text variant="small" color="quiet" selectable>
            {contact.filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <Button
          variant="link"
          icon="refresh-cw"
          label={t('refresh')}
          onPress={reload}
        />
      </Row>
      {lines.length > 0 && (
        <ProductSwitcher
          choices={lines}
          product={product}
          onChange={id => onOpen({ queue: 'customers', uid, id })}
        />
      )}
      {product ? (
        <LineFacts line={product} />
      ) : (
        <Banner tone="quiet" text={t('notHeld')} />
      )}
      <CustomerActions customer={customer} line={product} onDone={reload} />
      <Chips
        label={t('show')}
        value={view}
        onChange={setView}
        options={VIEWS.map(value => ({ value, label: t(`views.${value}`) }))}
      />
      {view === 'movements' &&
        byDay(movements).map(day => (
          <MovementDay key={day[0].id} movements={day} />
        ))}
      {view === 'movements' && showMore && (
        <Button variant="secondary" label={t('earlier')} onPress={showMore} />
      )}
      {view !== 'movements' && (
        <Records section={view} customer={customer} onOpen={onOpen} />
      )}
      {customer[view].length === 0 && (
        <Banner tone="quiet" text={t('nothing')} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ name: { maxWidth: '100%' } });
