import { formatPhone } from '@domain/identity/phone';
import { isMobile } from '@domain/line/product';
import { AGENT_EMAIL, CUSTOMERS, DEMO_PASSWORD, MEMBER } from './customers';

const accounts = Object.values(CUSTOMERS).map(
  ({ name, dni, products, about }) => {
    const mobile = formatPhone(products.find(isMobile)?.number ?? 'none');
    return `  ${name.padEnd(17)}${dni.padEnd(10)}${mobile.padEnd(14)}${about}`;
  },
);

export const welcomeText = (url: string) => `
The demo is ready.

  App              ${url}
  Agent's console  ${url}/console/  (${AGENT_EMAIL})

  Customer         DNI       Mobile
${accounts.join('\n')}
  ${MEMBER.name.padEnd(27)}${formatPhone(MEMBER.number).padEnd(14)}Lucía's daughter, who signs in with this number

Every password is ${DEMO_PASSWORD}. One-time codes appear on the screen.
Pay with the card 4242 4242 4242 4242, any future expiry and any CVV.

Ctrl-C stops the demo and keeps its data; \`npm run demo -- --reset\` starts over.`;
