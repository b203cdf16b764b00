import { checkPayment } from '../functions/src/billing/checkPayment';
import { pay } from '../functions/src/billing/pay';
import { billOrder, card, CARDS, reimport, seedBill } from '../test/bills';
import { seedCustomer } from '../test/customers';
import { button, expect, signIn, tab, test, text } from '../test/browser/app';
import { typeCard } from '../test/browser/typeCard';

const OVERDUE = { dueOn: '2020-03-15' };

test.use({ viewport: { width: 360, height: 640 } });

test('a payment that failed while the app was closed is told on Home until it is opened', async ({
  page,
}) => {
  const customer = await seedCustomer();
  const order = billOrder(await seedBill(customer), card(CARDS.lateFailure));
  await pay.invoke(order, customer.at());
  await checkPayment.invoke(order, customer.at());
  await signIn(page, customer);

  await expect(text(page, /payment of ARS\s18,450 failed/)).toBeInViewport();
  await button(page, 'View the failed payment').click();
  await expect(button(page, 'Try again')).toBeVisible();
  await button(page, 'Done').click();
  await expect(text(page, 'Hello,')).toBeVisible();
  await expect(text(page, /failed/)).toHaveCount(0);
});

test('a suspended line is told its debt, and after paying it what happens next', async ({
  page,
}) => {
  const customer = await seedCustomer({ products: [{ status: 'suspended' }] });
  await seedBill(customer, OVERDUE);
  await signIn(page, customer);

  await expect(
    text(page, /suspended, and has ARS\s18,450 overdue/),
  ).toBeInViewport();
  await button(page, 'Pay the overdue bill').click();
  await typeCard(page);
  await button(page, 'Pay ARS 18,450').click();
  await expect(text(page, /until we process the payment/)).toBeVisible();
  await button(page, 'Done').click();
  await expect(text(page, 'Hello,')).toBeVisible();
  await expect(text(page, /until we process the payment/)).toBeInViewport();
});

test("another product's overdue bill shows above the fold, and nothing says up to date", async ({
  page,
}) => {
  const customer = await seedCustomer({ products: [{}, { type: 'fibre' }] });
  await seedBill(customer, {
    ...OVERDUE,
    number: customer.numbers[1],
    productType: 'fibre',
  });
  await signIn(page, customer);

  await expect(
    text(page, /overdue bill of ARS\s18,450 \(Fibre/),
  ).toBeInViewport();
  await expect(text(page, /up to date/)).toHaveCount(0);
});

test('a customer with no product left pays their last bill', async ({
  page,
}) => {
  const customer = await seedCustomer({ products: [] });
  await seedBill(customer, { number: '1155550199' });
  await signIn(page, customer);

  await button(page, 'Pay').click();
  await typeCard(page);
  await button(page, 'Pay ARS 18,450').click();
  await expect(text(page, 'Your bill is paid.')).toBeVisible();
});

test("Back from a next-bill top-up's receipt finds no form, and Bills shows it waiting, offline too", async ({
  page,
}) => {
  const customer = await seedCustomer();
  await seedBill(customer, { status: 'paid' });
  await signIn(page, customer);
  await button(page, 'Top up').click();
  await page.getByRole('radio', { name: 'ARS 2,000' }).click();
  await button(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Charge to next bill' }).click();
  await button(page, 'Charge ARS 2,000 to my bill').click();
  await expect(text(page, 'Payment succeeded')).toBeVisible();
  await expect(page).toHaveURL(/receipt/);
  await page.goBack();
  await expect(text(page, 'Top-ups for your next bill')).toBeVisible();

  await page.context().setOffline(true);
  await tab(page, 'Bills').click();
  await expect(button(page, /18,450 Paid$/)).toBeVisible();
  await expect(text(page, /nothing to pay/)).toHaveCount(0);
  await button(page, /2,000 Waiting$/).click();
  await expect(text(page, 'Payment succeeded')).toBeVisible();
  await expect(text(page, /Offline · last updated/)).toBeVisible();
});

test('a bill that is corrected, then voided, while Payment is open says so', async ({
  page,
}) => {
  const customer = await seedCustomer();
  const bill = await seedBill(customer, OVERDUE);
  await signIn(page, customer);
  await button(page, 'Pay bill').click();
  await expect(text(page, '30 Jan 2020 – 28 Feb 2020')).toBeVisible();

  await reimport(bill, { amountCents: 2_000_000 });
  await expect(
    text(page, /changed from ARS\s18,450 to ARS\s20,000/),
  ).toBeInViewport();
  await reimport(bill, { status: 'void' });
  await expect(text(page, /no longer owed/)).toBeInViewport();
  await expect(button(page, 'Pay ARS 20,000')).toBeDisabled();
});
