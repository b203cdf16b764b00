import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/line/product';
import { parseWholeGB } from '@domain/share/amount';
import { setGbLimits } from '@domain/share/calls';
import { useIsHolder } from '../../../hooks/useAccount';
import { useCall } from '../../../hooks/useAction';

export const GB_LIMITS = ['reserveGB', 'cycleCapGB'] as const;

/** A limit that is off is null; one that cannot be read fails the contract. */
const read = (text: string | null) =>
  text === null ? null : (parseWholeGB(text) ?? NaN);

export function useOwnLimits(line: Product, onSaved: () => void) {
  const { t } = useTranslation('share');
  const isHolder = useIsHolder();
  const saving = useCall(setGbLimits);
  const { reserveGB, cycleCapGB, sendsTo, takesRequests } =
    line.sharing.settings;
  const form = useFormik({
    enableReinitialize: true,
    initialValues: {
      reserveGB: reserveGB?.toString() ?? null,
      cycleCapGB: cycleCapGB?.toString() ?? null,
      sendsTo,
      takesRequests,
    },
    validate: values =>
      Object.fromEntries(
        GB_LIMITS.filter(
          name =>
            setGbLimits.input.shape[name].safeParse(read(values[name])).error,
        ).map(name => [name, t('limits.outOfRange')]),
      ),
    async onSubmit(values) {
      const reply = await saving.run({
        line: line.number,
        ...(isHolder && {
          reserveGB: read(values.reserveGB),
          cycleCapGB: read(values.cycleCapGB),
          sendsTo: values.sendsTo,
        }),
        takesRequests: values.takesRequests,
      });
      if (reply?.ok) {
        form.resetForm({ values });
        onSaved();
      }
      return reply?.ok;
    },
  });
  return { form, busy: saving.busy, reason: saving.reason };
}
