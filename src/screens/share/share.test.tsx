import notifee, { EventType } from '@notifee/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';
import { AppState, Share } from 'react-native';
import { formatPhone } from '@domain/identity/phone';
import { seedCustomer } from '../../../test/customers';
import { launchAs, openScreen, press, type } from '../../../test/native/app';
import { ask, heldGB, send } from '../../../test/sharing';
import { firestore } from '../../services/firebase/firestore';
import { listenForNoticeTaps } from '../../services/notices/noticeDisplay';

const pair = () =>
  Promise.all([seedCustomer(), seedCustomer({ name: 'Tomás Ferro' })]);

test('sends GB, then requests some and offers the share sheet', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });
  const [lucia, tomas] = await pair();
  await launchAs(lucia);
  await press('Share GB');
  await type('Send to', tomas.number);
  await press('1 GB more');
  await press('Continue');
  await press('Send 2 GB');
  await press('Done');
  expect(await heldGB(lucia, tomas)).toEqual([13, 17]);

  await press('Request', 'tab');
  await press(formatPhone(tomas.number), 'radio');
  await press('Continue');
  await press('Request 1 GB');
  await press('Let them know');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/I asked you for 1\sGB/),
  });

  await openScreen('ShareHistory');
  expect(await screen.findByText('−2 GB')).toBeOnTheScreen();
  await openScreen('ShareLimits');
  expect(await screen.findByText('4 of 5')).toBeOnTheScreen();
});

test('a request made in the background raises a notification on return, and a tap opens it', async () => {
  const [lucia, tomas] = await pair();
  await send(lucia, tomas);
  listenForNoticeTaps();
  await launchAs(lucia);
  await press('Share GB');
  await screen.findByRole('radio', { name: formatPhone(tomas.number) });

  // As the system cuts a suspended app's connections.
  await disableNetwork(firestore);
  await ask(tomas, lucia, { gb: 3 });
  expect(notifee.displayNotification).not.toHaveBeenCalled();
  AppState.addEventListener.mock.calls.forEach(([, listener]) =>
    listener('active'),
  );
  await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalled());
  const [[notification]] = notifee.displayNotification.mock.calls;
  expect(notification.title).toMatch(/asked you for 3\sGB/);

  const [onBackgroundEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await act(() =>
    onBackgroundEvent({ type: EventType.PRESS, detail: { notification } }),
  );
  await press('Send 3 GB');
  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
});
