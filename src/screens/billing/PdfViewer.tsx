import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type PdfView from 'react-native-pdf';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Overlay } from '../../components/Overlay';
import { Row, Stack } from '../../components/Stack';
import { useAction } from '../../hooks/useAction';
import { space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColors';
import type { PdfFile } from './useBillPdf';

interface Props {
  file: PdfFile;
  onClose(): void;
}

export function PdfViewer({ file, onClose }: Props) {
  const Pdf: typeof PdfView = require('react-native-pdf').default;
  const { t } = useTranslation(['billing', 'common']);
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const saving = useAction(file.save);
  const [inDownloads, setInDownloads] = useState(false);
  const [unreadable, setUnreadable] = useState(false);

  async function save() {
    const reply = await saving.run();
    setInDownloads(!!reply?.ok && reply.inDownloads);
  }

  return (
    <Overlay animationType="slide" onRequestClose={onClose}>
      <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
        <Pdf
          source={{ uri: file.uri }}
          onError={() => setUnreadable(true)}
          style={styles.page}
        />
        <Stack style={styles.actions}>
          {unreadable && <Banner tone="bad" text={t('pdf.unreadable')} />}
          {saving.reason && (
            <Banner tone="bad" text={t(`reasons.${saving.reason}`)} />
          )}
          {inDownloads && <Banner tone="good" text={t('pdf.saved')} />}
          <Row wrap>
            <Button
              grow
              variant="secondary"
              label={t('common:close')}
              onPress={onClose}
            />
            <Button
              grow
              icon="download"
              label={t('common:save')}
              busy={saving.busy}
              onPress={save}
            />
          </Row>
        </Stack>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  actions: { paddingHorizontal: space.xl, paddingVertical: space.md },
}));
