import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { PermissionsAndroid, Platform, Share } from 'react-native';
import BlobUtil, { files } from 'react-native-blob-util';
import { CARDS, seedBill } from '../../../test/bills';
import { readLine, seedCustomer } from '../../../test/customers';
import { launchAs, openScreen, press, type } from '../../../test/native/app';
import { functionUrl } from '../../services/firebase/functionUrl';
import { downloadPdf } from '../../services/pdf/downloadPdf';

afterEach(() => jest.restoreAllMocks());

test('pays a bill, tops up, and finds both in the history', async () => {
  const customer = await seedCustomer();
  await seedBill(customer, { dueOn: '2020-03-15' });
  await launchAs(customer);

  await openScreen('Payment', { line: customer.number, amountCents: '50000' });
  await screen.findByText(/Once your overdue bill is paid/);
  expect(screen.queryByText('Charge to next bill')).toBeNull();

  await openScreen('Payment');
  await press(/^Pay ARS\s18,450/);
  await screen.findByText("That isn't a card's number. Check the digits.");
  await type('Card number', CARDS.succeeds.replaceAll(' ', ''));
  await type('Expiry', '1299');
  await type('Security code', '737');
  expect(screen.getByLabelText('Card number').props).toMatchObject({
    value: CARDS.succeeds,
    autoComplete: 'cc-number',
  });
  await press(/^Pay ARS\s18,450/);
  await screen.findByText('Your bill is paid.');
  await press('Done');

  await press('Top up');
  await press(/^ARS\s500$/, 'radio');
  await press('Continue');
  await press('Charge to next bill', 'radio');
  await press(/^Charge ARS\s500/);
  await screen.findByText(/^The balance is on your line/);
  expect((await readLine(customer.number)).balanceCents).toBe(50_000);

  await openScreen('Payments');
  await waitFor(() => expect(screen.getAllByText('Succeeded')).toHaveLength(2));
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(stored.join()).not.toMatch(/4242 ?4242 ?4242|"737"/);
});

test("shows a bill's PDF, saves it as each phone does, and leaves no copy", async () => {
  const customer = await seedCustomer();
  const bill = await seedBill(customer);
  const name = `factura-${bill.id}.pdf`;
  const path = `/cache/pdf/${name}`;
  await launchAs(customer);
  await openScreen('Bills');
  await press(/Unpaid/);
  await press('Download PDF');

  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await press('Save');
  expect(screen.UNSAFE_getByType('Pdf').props.source.uri).toBe(
    `file://${path}`,
  );
  expect(files.get(path).toString('latin1')).toMatch(/^%PDF/);
  expect(share).toHaveBeenCalledWith({ url: `file://${path}` });

  jest.replaceProperty(Platform, 'OS', 'android');
  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(28);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  await press('Save');
  await screen.findByText(/We couldn't save it/);

  version.mockReturnValue(34);
  await press('Save');
  await screen.findByText('The bill is saved in Downloads.');
  expect(BlobUtil.MediaCollection.copyToMediaStore.mock.calls).toEqual([
    [expect.objectContaining({ name }), 'Download', path],
  ]);

  await press('Close');
  expect(files.size).toBe(0);
});

test('a refused link is not kept as a PDF', async () => {
  const reply = await downloadPdf(functionUrl('billPdf?token=x'), 'x.pdf');
  expect(reply).toEqual({ ok: false, reason: 'unreachable' });
  expect(files.size).toBe(0);
});
