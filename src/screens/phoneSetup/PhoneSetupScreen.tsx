import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { Circle } from '../../components/Circle';
import { Fact } from '../../components/Fact';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { Tabs } from '../../components/Tabs';
import { Text } from '../../components/Text';
import { go } from '../../navigation/go';
import {
  apnFieldsOf,
  MAKERS,
  stepsOf,
  TOPICS,
  type Maker,
  type Topic,
} from './guides';

function makerOfThisPhone(): Maker {
  if (Platform.OS === 'android') {
    const name = Platform.constants.Manufacturer.toLowerCase();
    return MAKERS.find(maker => maker === name) ?? 'android';
  }
  return Platform.OS === 'ios' ? 'iphone' : MAKERS[0];
}

export function PhoneSetupScreen() {
  const { t } = useTranslation('phoneSetup');
  const [maker, setMaker] = useState(makerOfThisPhone);
  const [topic, setTopic] = useState<Topic>('apn');
  return (
    <Screen title={t('title')}>
      <Chips
        label={t('maker')}
        value={maker}
        onChange={setMaker}
        options={MAKERS.map(value => ({ value, label: t(`makers.${value}`) }))}
      />
      <Tabs
        label={t('topic')}
        value={topic}
        onChange={setTopic}
        options={TOPICS.map(value => ({ value, label: t(`topics.${value}`) }))}
      />
      <Card title={t(`goals.${topic}`)}>
        {stepsOf(maker, topic, t).map((step, index) => (
          <Row key={step}>
            <Circle initials={String(index + 1)} size={32} />
            <Text>{step}</Text>
          </Row>
        ))}
      </Card>
      {topic === 'apn' && (
        <Card title={t('values')}>
          {apnFieldsOf(maker).map(({ field, value }) => (
            <Fact key={field} label={t(`fields.${field}`)} value={value} />
          ))}
        </Card>
      )}
      <Text variant="small" color="quiet" align="center">
        {t('mayDiffer')}
      </Text>
      <Button variant="link" label={t('stuck')} onPress={() => go('NewCase')} />
    </Screen>
  );
}
