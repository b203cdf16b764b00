import { screen } from '@testing-library/react-native';
import { addDays, dayOf } from '@domain/time';
import { seedBenefit, seedPackage } from '../../../test/catalogue';
import { readLine, seedCustomer } from '../../../test/customers';
import { launchAs, openScreen, press } from '../../../test/native/app';
import { seedUsageMonth } from '../../../test/usage';

test('a prepaid line takes a package and the trial, sees both, and redeems a benefit', async () => {
  const [customer, pack, benefit] = await Promise.all([
    seedCustomer({
      products: [{ type: 'mobile_prepaid', gb: 2, balanceCents: 200_000 }],
    }),
    seedPackage(),
    // Ending soon puts it first, among the rows that are drawn.
    seedBenefit({ validUntil: addDays(dayOf(Date.now()), 1) }),
  ]);
  await seedUsageMonth(customer, 1, { dataMB: 2048 });
  await launchAs(customer);

  await openScreen('Packages', { packageId: pack.id });
  await press('Activate for ARS 1,500');
  await screen.findByText(/Package activated/);
  expect((await readLine(customer.number)).balanceCents).toBe(50_000);
  await press('Close');

  await openScreen('Trial');
  await press('Activate free trial');
  await screen.findByText('Month 1 of 3');

  await openScreen('Usage');
  await screen.findByText('15 GB left of 15 GB');
  expect(screen.getByText('From a package')).toBeOnTheScreen();
  await press('History', 'tab');
  await screen.findByLabelText(/^Data used by month\..*: 2 GB/);

  await openScreen('Benefits');
  await press(`Redeem: ${benefit.title}`);
  expect(await screen.findByText(/^\w{5}-\w{5}$/)).toBeOnTheScreen();
});
