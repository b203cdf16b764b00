import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { formatPhone, parsePhone } from '@domain/identity/phone';
import type { StandingGift } from '@domain/line/sharing';
import { refuse } from '@domain/result';
import { parseWholeGB } from '@domain/share/amount';
import { endStandingGift, setStandingGift } from '@domain/share/calls';
import { sharePolicy } from '@domain/share/policy';
import { useAction, useCall } from '../../../hooks/useAction';
import { useClearOnEdit } from '../../../hooks/useClearOnEdit';
import { useLeave } from '../../../navigation/useLeave';
import { call } from '../../../stores/connection';
import { newCallId } from '../../../stores/pendingCalls';
import { useSharing } from '../useSharing';

export type Beginning = Partial<StandingGift> & Pick<StandingGift, 'line'>;

/** Makes a standing gift or, given one's id, changes or ends it. */
export function useStandingForm(beginning: Beginning) {
  const leave = useLeave();
  const { otherOf } = useSharing();
  // One id for every try, so that a lost reply makes no second gift.
  const [id] = useState(beginning.id ?? newCallId);
  const ending = useCall(endStandingGift);
  const initialValues = {
    line: beginning.line,
    to: beginning.to ? formatPhone(beginning.to) : '',
    gb: String(beginning.gb ?? 1),
    when: beginning.when ?? 'each_cycle',
    timesACycle: beginning.timesACycle ?? 1,
  };

  function isInAccount(to: string) {
    const phone = parsePhone(to);
    return phone.ok && otherOf(phone.number).isInAccount;
  }
  const whenOf = ({ to, when }: typeof initialValues) =>
    isInAccount(to) ? when : 'each_cycle';

  const saving = useAction(async (values: typeof initialValues) => {
    const gb = parseWholeGB(values.gb);
    if (!values.to.trim()) {
      return refuse('no_number');
    }
    return gb === null || gb > sharePolicy.largestOwnLimitGB
      ? refuse('gb_out_of_range')
      : call(setStandingGift, { ...values, id, gb, when: whenOf(values) });
  });
  const [isDone, setIsDone] = useState(false);
  const form = useFormik({
    initialValues,
    onSubmit: async values =>
      setIsDone(Boolean((await saving.run(values))?.ok)),
  });
  useClearOnEdit(form, saving);
  useEffect(() => (isDone ? leave.back() : undefined));

  return {
    form,
    when: whenOf(form.values),
    isInAccount: isInAccount(form.values.to),
    unsaved: form.dirty && !isDone,
    reason: saving.reason ?? ending.reason,
    saving: saving.busy,
    ending: ending.busy,
    end: async () => setIsDone(Boolean((await ending.run({ id }))?.ok)),
  };
}
