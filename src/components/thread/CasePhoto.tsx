import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Modal, ScrollView, type ImageStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { casePhotos } from '@domain/support/collections';
import type { SupportCase } from '@domain/support/supportCase';
import { useLiveDoc } from '../../hooks/useLive';
import { themedStyles } from '../../theme/useColors';
import { Button } from '../Button';
import { Stack } from '../Stack';
import { Touchable } from '../Touchable';
import { Photo } from './Photo';

/** At its own size, or as wide as the window where that is less. */
function WholePhoto({ uri, onClose }: { uri: string; onClose(): void }) {
  const { t } = useTranslation(['support', 'common']);
  const styles = useStyles();
  const { top: paddingTop, bottom: paddingBottom } = useSafeAreaInsets();
  const [size, setSize] = useState<ImageStyle>();
  useEffect(() => {
    Image.getSize(uri, (width, height) =>
      setSize({ maxWidth: width, aspectRatio: width / height }),
    );
  }, [uri]);
  return (
    <Modal aria-label={t('photo.attached')} onRequestClose={onClose}>
      <Stack fill gap="sm" style={[styles.page, { paddingTop, paddingBottom }]}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.centred}>
          <Photo uri={uri} size={size} />
        </ScrollView>
        <Button variant="link" label={t('common:close')} onPress={onClose} />
      </Stack>
    </Modal>
  );
}

export function CasePhoto({ uid, id }: Pick<SupportCase, 'uid' | 'id'>) {
  const { t } = useTranslation('support');
  const [enlarged, setEnlarged] = useState(false);
  const uri = useLiveDoc(casePhotos(uid, id).doc(id)).data?.uri;
  return (
    <>
      <Touchable
        aria-label={t('photo.enlarge')}
        onPress={() => setEnlarged(true)}
      >
        <Photo uri={uri} />
      </Touchable>
      {enlarged && !!uri && (
        <WholePhoto uri={uri} onClose={() => setEnlarged(false)} />
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  page: { backgroundColor: colors.page },
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
}));
