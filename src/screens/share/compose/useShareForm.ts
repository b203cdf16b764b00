import { CommonActions, useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useEffect, useEffectEvent } from 'react';
import { formatPhone, parsePhone } from '@domain/identity/phone';
import type { Product } from '@domain/line/product';
import { refuse, succeed } from '@domain/result';
import { parseWholeGB } from '@domain/share/amount';
import { previewGbRequest, previewGbSend } from '@domain/share/calls';
import { checkAsking, checkGiving } from '@domain/share/limits';
import { useAction } from '../../../hooks/useAction';
import { useContactNames } from '../../../hooks/useContacts';
import { go } from '../../../navigation/go';
import { call } from '../../../stores/connection';
import { useDraft, type Draft } from '../draft';
import type { ShareParams } from '../params';
import { usePickedNames } from '../usePeople';
import { useSharing, type Sharing } from '../useSharing';

interface Values {
  kind: Draft['kind'];
  to: string;
  name: string | undefined;
  gb: string;
}

const blankFor = (line: Product, { roomOf }: Sharing): Values => ({
  kind:
    roomOf(line).heldGB > 0 && line.sharing.settings.sendsTo !== 'nobody'
      ? 'send'
      : 'request',
  to: '',
  name: undefined,
  gb: '1',
});

/** All that can be checked without asking the server. */
function check(line: Product, values: Values, { rules, otherOf }: Sharing) {
  const phone = parsePhone(values.to);
  if (!phone.ok) {
    return values.to.trim() ? phone : refuse('no_number');
  }
  const gb = parseWholeGB(values.gb);
  if (gb === null) {
    return refuse('whole_gb');
  }
  if (values.kind === 'request' && gb > rules.largestRequestGB) {
    return refuse('request_too_large');
  }
  const checkOwn = values.kind === 'send' ? checkGiving : checkAsking;
  const reason = checkOwn(line, otherOf(phone.number), gb, rules);
  return reason ? refuse(reason) : succeed({ to: phone.number, gb });
}

const askServer = async (
  kind: Draft['kind'],
  line: string,
  to: string,
  gb: number,
) =>
  kind === 'send'
    ? call(previewGbSend, { line, to, gb })
    : call(previewGbRequest, { line, from: to, gb });

export function useShareForm(line: Product, prefill: ShareParams['Share']) {
  const navigation = useNavigation();
  const contactNameOf = useContactNames();
  const sharing = useSharing();
  const preview = useAction((kind: Draft['kind'], to: string, gb: number) =>
    askServer(kind, line.number, to, gb),
  );

  async function review(values: Values) {
    const checked = check(line, values, sharing);
    if (!checked.ok) {
      return;
    }
    const { kind, name } = values;
    const { to, gb } = checked;
    const holder = await preview.run(kind, to, gb);
    if (holder?.ok && navigation.isFocused()) {
      const other = { otherNumber: to, otherInitials: holder.initials };
      if (name && !contactNameOf(to)) {
        usePickedNames.save({ [to]: name });
      }
      useDraft.save({ draft: { kind, line: line.number, gb, ...other } });
      go('ShareReview');
    }
  }

  const form = useFormik({
    initialValues: blankFor(line, sharing),
    onSubmit: review,
  });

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

  const checked = check(line, form.values, sharing);
  const mistake = !checked.ok && form.submitCount > 0 ? checked.reason : null;
  return {
    values: form.values,
    change,
    submit: form.submitForm,
    busy: preview.busy,
    reason: mistake ?? preview.reason,
  };
}
