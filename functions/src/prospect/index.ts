export { cancelSimOrder, findSimOrder, moveSimOrder } from './followOrder';
export { orderSim } from './orderSim';
export { setOfferSubscription } from './setOfferSubscription';
