import { useFormik } from 'formik';
import type { Product } from '@domain/line/product';
import { openCase } from '@domain/support/calls';
import type { CaseCategory } from '@domain/support/supportCase';
import { checkMessage } from '@domain/support/thread';
import { useCallOnce } from '../../hooks/useAction';
import { useClearOnEdit } from '../../hooks/useClearOnEdit';
import { askToNotify } from '../../hooks/useNotices';
import { useLeave } from '../../navigation/useLeave';
import { explain } from '../../components/thread/explain';
import { usePhoto } from './usePhoto';

interface Values {
  category: CaseCategory | null;
  description: string;
}

function validate({ category, description }: Values) {
  const checked = checkMessage(description);
  return {
    ...(!category && { category: explain('no_category') }),
    ...(!checked.ok && { description: explain(checked.reason) }),
  };
}

export function useNewCase(product: Product | undefined, transferId?: string) {
  const leave = useLeave();
  const photo = usePhoto();
  const opening = useCallOnce(openCase);
  const form = useFormik<Values>({
    initialValues: {
      category: transferId ? 'share_gb' : null,
      description: '',
    },
    validate,
    async onSubmit({ category, description }) {
      if (!product || !category) {
        return;
      }
      const reply = await opening.run({
        line: product.number,
        category,
        description,
        transferId,
        photoBase64: photo.chosen?.base64,
      });
      if (reply?.ok) {
        leave.replace('CaseDetail', { id: reply.supportCase.id });
        askToNotify();
      }
    },
  });
  useClearOnEdit(form, opening);
  return { form, photo, opening };
}
