import { randomInt } from 'node:crypto';
import { products } from '@domain/line/collections';
import { productAt } from '@domain/line/lineAt';
import { roleSchema } from '@domain/line/sharing';
import { refuse, succeed } from '@domain/result';
import { transfers } from '@domain/share/collections';
import { transferAt } from '@domain/share/transfer';
import * as calls from '@domain/support/calls';
import { casePhotos, cases } from '@domain/support/collections';
import { checkPhoto } from '@domain/support/photo';
import { caseAt, type SupportCase } from '@domain/support/supportCase';
import { checkMessage, newThread, previewOf } from '@domain/support/thread';
import { readAsCustomer } from '../account/readAsCustomer';
import { handle } from '../core/handle';
import { countUse, rateWindowDoc } from '../core/rateLimit';
import { transact } from '../core/transact';
import { once } from '../once/once';
import { supportLimit } from './supportLimit';

const newReference = () => String(randomInt(1e8, 1e9));

export const openCase = handle(calls.openCase, async (input, context) => {
  const { id, line, category, transferId, photoBase64 } = input;
  const { caller, nowMs } = context;
  const description = checkMessage(input.description);
  if (!description.ok) {
    return description;
  }
  const photo = photoBase64 ? checkPhoto(photoBase64) : null;
  if (photo && !photo.ok) {
    return photo;
  }
  const limit = supportLimit('newCases', caller.uid);
  // The call's record outlives the account, so the description stays out of its terms.
  const terms = [calls.openCase.name, line, category];
  const call = once<SupportCase>(id, 'supportCase', terms, context);

  return transact(async tx => {
    const { uid } = caller;
    const productDoc = products(uid).doc(line);
    const copyDocs = transferId
      ? roleSchema.options.map(role => transfers(uid).copy(transferId, role))
      : [];
    const found = await readAsCustomer(
      tx,
      context,
      call.doc,
      productDoc,
      rateWindowDoc(limit),
      ...copyDocs,
    );
    if (!found.ok) {
      return found;
    }
    const [record, product] = found.docs;
    if (record) {
      const earlier = await call.replay(tx, record);
      return earlier?.description === description.text
        ? succeed({ supportCase: caseAt(earlier, nowMs) })
        : refuse('id_conflict');
    }
    if (!product) {
      return refuse('not_your_line');
    }
    const transfer = copyDocs
      .map(doc => tx.known(doc))
      .find(copy => copy?.line === line);
    if (transferId && !transfer) {
      return refuse('not_found');
    }
    if (!(await countUse(tx, [limit], nowMs))) {
      return refuse('rate_limited');
    }
    const customerName = found.user.name;
    const opening = {
      id,
      uid,
      customerName,
      product: productAt(product, nowMs),
    };
    const supportCase: SupportCase = {
      ...newThread(opening, nowMs),
      reference: newReference(),
      category,
      description: description.text,
      preview: previewOf(description.text),
      hasPhoto: photo !== null,
      ...(transfer && { transfer: transferAt(transfer, nowMs) }),
      status: 'open',
      closesAtMs: null,
    };
    tx.put(cases(uid).doc(id), supportCase);
    if (photo) {
      tx.put(casePhotos(uid, id).doc(id), { uri: photo.uri });
    }
    call.record(tx, cases(uid).doc(id));
    return succeed({ supportCase });
  });
});
