import { addDays, dayOf } from '@domain/time';
import { importProducts } from '../operator/customers/importProducts';
import { passwordLink } from '../operator/customers/passwordLink';
import { newDni, newNumber, PASSWORD } from '../test/customers';
import { expectDataLeft, transfer } from '../test/browser/sharing';
import {
  button,
  field,
  signIn,
  tab,
  test,
  typeShownCode,
} from '../test/browser/app';

test('two customers from a CSV sign in, by code and by password, and 2 GB move with no reload', async ({
  page,
  newDevice,
}) => {
  const [lucia, tomas] = [1, 2].map(() => ({
    dni: newDni(),
    number: newNumber(),
  }));
  const start = addDays(dayOf(Date.now()), -10);
  await importProducts(
    [
      'dni,name,type,number,plan,price,data_mb,minutes,sms,cycle_start,mobile',
      `${lucia.dni},Lucía Paz,mobile_postpaid,${lucia.number},Plan 15,18450,15360,1000,500,${start},${lucia.number}`,
      `${tomas.dni},Tomás Ferro,mobile_prepaid,${tomas.number},Prepago,0,1024,50,50,${start},${tomas.number}`,
    ].join('\n'),
    Date.now(),
  );
  const link = new URL(await passwordLink(tomas.dni));
  link.searchParams.set('newPassword', PASSWORD);
  await fetch(link);

  const other = await newDevice();
  await signIn(other, { dni: tomas.number });
  await page.goto('/sign-in');
  await field(page, 'DNI or mobile number').fill(lucia.dni);
  await button(page, 'Text me a code').click();
  await typeShownCode(page);
  await expectDataLeft(page, 15);
  await expectDataLeft(other, 1);

  await transfer(page, 'Send', tomas, 2);
  await tab(page, 'Home').click();
  await expectDataLeft(page, 13);
  await expectDataLeft(other, 3);
});
