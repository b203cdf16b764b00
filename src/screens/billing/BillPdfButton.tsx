import { useTranslation } from 'react-i18next';
import type { Bill } from '@domain/billing/bill';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useOnline } from '../../stores/connection';
import { PdfViewer } from './PdfViewer';
import { useBillPdf } from './useBillPdf';

export function BillPdfButton({ bill }: { bill: Bill }) {
  const { t } = useTranslation('billing');
  const online = useOnline();
  const { download, file, close } = useBillPdf(bill);
  return (
    <>
      {download.reason && (
        <Banner tone="bad" text={t(`reasons.${download.reason}`)} />
      )}
      <Button
        variant="secondary"
        icon="download"
        label={t('pdf.download')}
        busy={download.busy}
        disabled={!online}
        onPress={download.run}
      />
      {file && <PdfViewer file={file} onClose={close} />}
    </>
  );
}
