import { CommonActions, useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useEffect, useEffectEvent } from 'react';
import { formatPhone, parsePhone } from '@domain/identity/phone';
import type { Product } from '@domain/line/product';
import { refuse, succeed } from '@domain/result';
import { parseWholeGB } from '@domain/share/amount';
import { previewGbSend } from '@domain/share/calls';
import { checkAsking, checkGiving, headroomOf } from '@domain/share/limits';
import { sharePolicy } from '@domain/share/policy';
import { useCall } from '../../../hooks/useAction';
import { useContactNames } from '../../../hooks/useContacts';
import { go } from '../../../navigation/go';
import { useDraft, type Draft } from '../draft';
import type { ShareParams } from '../feature';
import { usePickedNames } from '../usePeople';

interface Values {
  kind: Draft['kind'];
  to: string;
  name: string | undefined;
  gb: string;
}

const blankFor = (line: Product): Values => ({
  kind: headroomOf(line).heldGB > 0 ? 'send' : 'request',
  to: '',
  name: undefined,
  gb: '1',
});

/** All that can be checked without asking the server. */
function check(line: Product, values: Values) {
  const phone = parsePhone(values.to);
  if (!phone.ok) {
    return values.to.trim() ? phone : refuse('no_number');
  }
  const gb = parseWholeGB(values.gb);
  if (gb === null) {
    return refuse('whole_gb');
  }
  if (values.kind === 'request' && gb > sharePolicy.largestRequestGB) {
    return refuse('request_too_large');
  }
  const reason =
    values.kind === 'send'
      ? checkGiving(line, phone.number, gb)
      : checkAsking(line, phone.number);
  return reason ? refuse(reason) : succeed({ to: phone.number, gb });
}

export function useShareForm(line: Product, prefill: ShareParams['Share']) {
  const navigation = useNavigation();
  const contactNameOf = useContactNames();
  const preview = useCall(previewGbSend);

  async function review(values: Values) {
    const checked = check(line, values);
    if (!checked.ok) {
      return;
    }
    const { kind, name } = values;
    const { to, gb } = checked;
    const holder =
      kind === 'send'
        ? await preview.run({ line: line.number, to, gb })
        : succeed({ initials: '' });
    if (holder?.ok && navigation.isFocused()) {
      const other = { otherNumber: to, otherInitials: holder.initials };
      if (name && !contactNameOf(to)) {
        usePickedNames.save({ [to]: name });
      }
      useDraft.save({ draft: { kind, line: line.number, gb, ...other } });
      go('ShareReview');
    }
  }

  const form = useFormik({ initialValues: blankFor(line), onSubmit: review });

  function change(values: Partial<Values>) {
    preview.clear();
    form.setFormikState(state => ({
      ...state,
      submitCount: 0,
      values: { ...state.values, ...values },
    }));
  }

  const fillIn = useEffectEvent((given: NonNullable<typeof prefill>) => {
    const { mode, to, name, gb } = given;
    change({
      kind: mode === 'request' ? mode : 'send',
      ...(to && { to: formatPhone(String(to)), name: name && String(name) }),
      ...(gb && { gb: String(gb) }),
    });
    navigation.dispatch(CommonActions.replaceParams({}));
  });
  useEffect(() => {
    if (prefill?.to || prefill?.mode) {
      fillIn(prefill);
    }
  }, [prefill]);

  const checked = check(line, form.values);
  const mistake = !checked.ok && form.submitCount > 0 ? checked.reason : null;
  return {
    values: form.values,
    change,
    submit: form.submitForm,
    busy: preview.busy,
    reason: mistake ?? preview.reason,
  };
}
