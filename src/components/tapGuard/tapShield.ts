import { SHIELD_MS, SHIELD_RADIUS, type Shield, type Spot } from './Shield';

let raised: Spot | null = null;

// It is not a view, because a phone draws a Modal above every view of the app's.
export const tapShield: Shield = {
  raise(spot) {
    const own = (raised = { ...spot });
    function lower() {
      raised = raised === own ? null : raised;
    }
    requestAnimationFrame(() => setTimeout(lower, SHIELD_MS));
  },
  covers: ({ pageX, pageY }) =>
    raised !== null &&
    Math.hypot(pageX - raised.pageX, pageY - raised.pageY) <= SHIELD_RADIUS,
};
