import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState } from 'react';
import { isPrepaid, type Product } from '@domain/line/product';
import { activatePackage } from '@domain/plan/calls';
import type { Activation, Package } from '@domain/plan/collections';
import { useCallOnce } from '../../hooks/useAction';
import { go } from '../../navigation/go';
import type { PlanParams } from './params';

export interface Order {
  line: Product;
  pack: Package;
}

const paramsOf = ({ line, pack }: Order) => ({
  line: line.number,
  packageId: pack.id,
});

/** Buying a package. The one being confirmed is in the route, so that a top-up can lead back to it. */
export function usePurchase() {
  const navigation = useNavigation<NavigationProp<PlanParams, 'Packages'>>();
  const call = useCallOnce(activatePackage);
  // Kept as it was confirmed: the live balance drops, and must not then read as a shortfall.
  const [placed, setPlaced] = useState<Order | null>(null);
  const [activation, setActivation] = useState<Activation | null>(null);

  function close() {
    call.clear();
    setActivation(null);
    navigation.setParams({ packageId: undefined });
  }

  function topUp(order: Order) {
    close();
    go('TopUp', paramsOf(order));
  }

  async function confirm(order: Order) {
    setPlaced(order);
    const { id, priceCents } = order.pack;
    const reply = await call.run({ ...paramsOf(order), priceCents });
    if (reply) {
      setActivation(reply.ok ? reply.activation : null);
      // A refusal reopens a confirmation that was closed meanwhile.
      navigation.setParams({ packageId: reply.ok ? undefined : id });
    }
  }

  return {
    call,
    placed: call.busy || activation ? placed : null,
    activation,
    choose: (order: Order) =>
      isPrepaid(order.line)
        ? navigation.setParams({ packageId: order.pack.id })
        : go('Payment', paramsOf(order)),
    topUp,
    confirm,
    close,
  };
}
export type Purchase = ReturnType<typeof usePurchase>;
