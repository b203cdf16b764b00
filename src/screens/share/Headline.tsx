import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '@domain/identity/phone';
import type { TransferRole } from '@domain/line/sharing';
import { Circle } from '../../components/Circle';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Person } from './usePeople';

interface Props {
  person: Person;
  title: string;
  /** The customer's own part, to say "for" or "from". */
  role?: TransferRole;
  children?: ReactNode;
}

/** "Mamá (M. G.) · 351 555-0103" */
function identify({ name, holderInitials, number }: Person) {
  const holder = [...holderInitials].map(letter => `${letter}.`).join(' ');
  const who = name && holder ? `${name} (${holder})` : name || holder;
  return [who, formatPhone(number)].filter(Boolean).join(' · ');
}

/** Who and how much, at the top of a review or a transfer. */
export function Headline({ person, title, role, children }: Props) {
  const { t } = useTranslation('share');
  const who = identify(person);
  return (
    <Stack gap="sm" align="center">
      <Circle initials={person.initials} size={64} />
      <Stack accessible gap="none" align="center">
        <Text variant="display" align="center">
          {title}
        </Text>
        <Text color="quiet" align="center">
          {role ? t(`otherParty.${role}`, { who }) : who}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}
