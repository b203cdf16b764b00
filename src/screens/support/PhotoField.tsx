import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { explain } from '../../components/thread/explain';
import { Photo } from '../../components/thread/Photo';
import type { usePhoto } from './usePhoto';

export function PhotoField({ photo }: { photo: ReturnType<typeof usePhoto> }) {
  const { t } = useTranslation('support');
  const { chosen, picking } = photo;
  return (
    <Stack gap="sm">
      <Text variant="label">{t('photo.label')}</Text>
      {picking.reason && <Banner tone="bad" text={explain(picking.reason)} />}
      {chosen ? (
        <>
          <Photo uri={chosen.uri} />
          <Button
            variant="link"
            icon="trash-2"
            label={t('photo.remove')}
            onPress={photo.remove}
          />
        </>
      ) : (
        <Row wrap gap="sm">
          {photo.sources.map(source => (
            <Button
              key={source}
              grow
              variant="secondary"
              icon={source === 'camera' ? 'camera' : 'image'}
              label={t(`photo.${source}`)}
              disabled={picking.busy}
              onPress={() => picking.run(source)}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}
