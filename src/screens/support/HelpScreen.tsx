import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { refuse, succeed } from '@domain/result';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { brand } from '../../config/brand';
import { useProducts } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useTiles } from '../../navigation/useRoutes';
import { UnreadThreads } from './UnreadThreads';

const HELP_LINES = ['fromMobile', 'fromAnywhere'] as const;

const dial = (number: string) =>
  Linking.openURL(`tel:${number.replace(/\s/g, '')}`).then(
    () => succeed({}),
    () => refuse('cannot_call'),
  );

export function HelpScreen() {
  const { t } = useTranslation('support');
  const tiles = useTiles('help', useProducts().data);
  const call = useAction(dial);
  const hints: Partial<Record<string, string>> = t('help.hints', {
    returnObjects: true,
  });
  return (
    <Screen title={t('help.title')}>
      <UnreadThreads />
      <Stack>
        {tiles.map(tile => (
          <ListCard
            key={tile.name}
            icon={tile.icon}
            title={tile.label}
            subtitle={hints[tile.name]}
            onPress={tile.open}
          />
        ))}
      </Stack>
      <Stack>
        <Text variant="title" role="heading">
          {t('help.callUs')}
        </Text>
        {call.reason && (
          <Banner tone="caution" text={t(`reasons.${call.reason}`)} />
        )}
        {HELP_LINES.map(line => (
          <ListCard
            key={line}
            icon="phone-call"
            tone="good"
            title={brand.helpNumbers[line]}
            subtitle={t(`help.${line}`, { brand: brand.name })}
            onPress={() => call.run(brand.helpNumbers[line])}
          />
        ))}
      </Stack>
    </Screen>
  );
}
