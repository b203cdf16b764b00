import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isMobile, isUnlimited, type Product } from '@domain/line/product';
import { Button } from '../../src/components/Button';
import { Row } from '../../src/components/Stack';
import { ActionSheet, type Action } from './ActionSheet';
import type { Customer } from './useCustomer';

interface Props {
  customer: Customer;
  line: Product | undefined;
  onDone(): void;
}

export function CustomerActions({ customer, line, onDone }: Props) {
  const { t } = useTranslation('desk');
  const [action, setAction] = useState<Action | null>(null);
  const offered: (Action | false | undefined)[] = [
    line && !isUnlimited(line, 'dataMB') && 'goodwill',
    line && isMobile(line) && (line.sharing.barred ? 'allow' : 'bar'),
    'endSessions',
  ];
  return (
    <Row wrap gap="sm">
      {offered.map(
        name =>
          name && (
            <Button
              key={name}
              small
              variant="secondary"
              label={t(`actions.${name}.label`)}
              onPress={() => setAction(name)}
            />
          ),
      )}
      {action && (
        <ActionSheet
          action={action}
          customer={customer}
          onClose={() => setAction(null)}
          onDone={onDone}
        />
      )}
    </Row>
  );
}
