import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readOrderForm } from '@domain/prospect/orderForm';
import { useAction } from '../../hooks/useAction';
import { useClearOnEdit } from '../../hooks/useClearOnEdit';
import { useLeave } from '../../navigation/useLeave';
import { placeOrder } from '../../stores/simOrders';

const BLANK = {
  fullName: '',
  dni: '',
  address: '',
  port: false,
  portNumber: '',
  donorCarrier: '',
};

export function useOrderForm() {
  const { t } = useTranslation('prospect');
  const leave = useLeave();
  const placing = useAction(placeOrder);
  const [earlierId, setEarlierId] = useState<string | null>(null);

  const form = useFormik({
    initialValues: BLANK,
    validate: values =>
      Object.fromEntries(
        readOrderForm(values).problems.map(problem => [
          problem.field,
          t(`reasons.${problem.reason}`),
        ]),
      ),
    async onSubmit(values) {
      setEarlierId(null);
      const reply = await placing.run(values);
      if (reply?.ok) {
        leave.replace('OrderStatus', { id: reply.id });
      } else if (reply?.reason === 'id_conflict') {
        setEarlierId(reply.id);
      }
    },
  });
  useClearOnEdit(form, placing);

  // No edit takes back an order that has arrived.
  const reason = earlierId ? 'id_conflict' : placing.reason;
  const incomplete = form.submitCount > 0 && !form.isValid;
  return {
    form,
    busy: placing.busy,
    error: incomplete
      ? t('order.incomplete')
      : reason && t(`reasons.${reason}`),
    /** An order that went through, although its reply was lost and the form has changed since. */
    earlierId,
  };
}
