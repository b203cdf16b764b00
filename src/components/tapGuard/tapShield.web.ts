import { SHIELD_MS, SHIELD_RADIUS, type Shield } from './Shield';

// An unseen disc takes the second click, which so selects no text and focuses
// no field. Tools that drive a browser see it, and wait until it has gone.
export const tapShield: Shield = {
  raise({ pageX, pageY }) {
    const disc = document.body.appendChild(document.createElement('div'));
    disc.style.cssText = `position: fixed; inset: 0; z-index: 10000;
      clip-path: circle(${SHIELD_RADIUS}px at ${pageX - window.scrollX}px ${pageY - window.scrollY}px);
      touch-action: manipulation`;
    disc.onmousedown = event => event.preventDefault();
    disc.animate(null, SHIELD_MS).onfinish = () => disc.remove();
  },
  covers: () => false,
};
