import notifee from '@notifee/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { seedCustomer } from '../../../test/customers';
import { launchAs, press, readStorage } from '../../../test/native/app';
import { showDone } from '../../components/Toasts';
import { signOut } from '../../stores/session';

test('Settings shows a system notification, and deleting the account empties the phone', async () => {
  const customer = await seedCustomer();
  await launchAs(customer);
  await press('Menu', 'tab');
  await press(/^\W*Settings$/);
  notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus: 0 });
  await press('Send a test notification');
  await screen.findByText(/Your phone blocks them/);
  await press('Send a test notification');
  await waitFor(() =>
    expect(screen.queryByText(/Your phone blocks/)).toBeNull(),
  );
  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Test notification' }),
  );

  await press(/Delete account/);
  await press('Delete my account');
  await press('Yes, delete it');
  await screen.findByText('Your app account is deleted');
  expect(JSON.stringify(await readStorage())).not.toContain(customer.uid);
});

test('the end of a session clears its notices, but not what is said before the next screen draws', async () => {
  await launchAs(await seedCustomer());
  notifee.cancelAllNotifications.mockClear();

  await act(async () => {
    await signOut();
    showDone('Goodbye');
  });

  expect(screen.getByText('Goodbye')).toBeOnTheScreen();
  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
});
