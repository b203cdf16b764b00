import { useEffect, useRef, useState } from 'react';
import { pdfNameOf, type Bill } from '@domain/billing/bill';
import { billPdfLink } from '@domain/billing/calls';
import { useAction } from '../../hooks/useAction';
import { functionUrl } from '../../services/firebase/functionUrl';
import { downloadPdf } from '../../services/pdf/downloadPdf';
import type { PdfFile } from '../../services/pdf/PdfFile';
import { call } from '../../stores/connection';

export type { PdfFile };

/** Downloads a bill. On a phone, `file` exists only for as long as it is shown. */
export function useBillPdf(bill: Bill) {
  const [file, setFile] = useState<PdfFile | null>(null);
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
      file?.discard();
    };
  }, [file]);

  const download = useAction(async () => {
    const link = await call(billPdfLink, { billId: bill.id });
    const reply = link.ok
      ? await downloadPdf(functionUrl(link.path), pdfNameOf(bill))
      : link;
    if (reply.ok && mounted.current) {
      setFile(reply.file);
    } else if (reply.ok) {
      reply.file?.discard();
    }
    return reply;
  });

  return { download, file, close: () => setFile(null) };
}
