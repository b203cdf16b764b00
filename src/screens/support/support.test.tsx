import notifee from '@notifee/react-native';
import Voice from '@react-native-voice/voice';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { readQuestion } from '@domain/assistant/reading/readQuestion';
import { casePhotos, cases } from '@domain/support/collections';
import { answerCase } from '../../../functions/src/support/workOnCase';
import { seedAgent } from '../../../test/agents';
import { newId, readAll, seedCustomer } from '../../../test/customers';
import { launchAs, openScreen, press, type } from '../../../test/native/app';
import { photoOfKB, sevenDaysLeft } from '../../../test/support';
import { assistant } from '../../i18n/messages';
import { startDictation } from '../../services/speech/startDictation';

const see = async (text: string | RegExp) =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

test('opens a case with a photo, and is notified of the reply', async () => {
  const customer = await seedCustomer();
  await launchAs(customer);
  await press('Support');
  await press('Open your first case');
  await press('Equipment or SIM', 'radio');
  await type('Description', 'The SIM is cracked');

  launchCamera.mockResolvedValueOnce({ errorCode: 'permission' });
  await press('Take photo');
  await see(/or go on without a photo/);
  launchImageLibrary.mockResolvedValueOnce({
    assets: [{ base64: photoOfKB(701) }],
  });
  await press('Choose photo');
  await see(/the photo is over 700 KB/);
  launchCamera.mockResolvedValueOnce({ assets: [{ base64: photoOfKB(1) }] });
  await press('Take photo');
  await see('Remove photo');
  expect(launchCamera).toHaveBeenLastCalledWith(
    expect.objectContaining({ maxWidth: 1024, maxHeight: 1024 }),
  );
  await press('Open case');
  await see(/We have your case/);
  await see('The SIM is cracked');

  const [{ id: caseId, uid }] = await readAll(cases(customer.uid));
  expect(await readAll(casePhotos(uid, caseId))).toHaveLength(1);
  await openScreen('Help');
  const reply = { id: newId(), uid, caseId, text: 'A new one is on its way' };
  await answerCase.invoke(reply, (await seedAgent()).at());
  await waitFor(() =>
    expect(notifee.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: caseId, body: reply.text }),
    ),
  );
});

test('takes a question by voice, and by text when the microphone is refused', async () => {
  await launchAs(await seedCustomer({ products: [sevenDaysLeft()] }));
  await press('Assistant');
  await press('Dictate');
  await waitFor(() => expect(Voice.start).toHaveBeenCalledWith('en-US'));
  act(() => Voice.onSpeechPartialResults({ value: ['when will'] }));
  // Android ends the speech before it gives the result.
  act(() => Voice.onSpeechEnd());
  act(() => Voice.onSpeechResults({ value: ['when will my data run out'] }));
  await press('Send');
  await see(/about 7 days/);

  Voice.isAvailable.mockResolvedValueOnce(false);
  await press('Dictate');
  await see(/can't use the microphone/);
  await type('Message', 'my usage');
  await press('Send');
  await see(/^Minutes: 0 used/);
});

test('does not listen when Android refuses the permission', async () => {
  const os = jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValueOnce('denied');
  Voice.start.mockClear();
  const failure = await new Promise(onEnd =>
    startDictation('es-AR', { onText() {}, onEnd }),
  );
  os.restore();
  expect(failure).toBe('unavailable');
  expect(Voice.start).not.toHaveBeenCalled();
});

test.each([
  ['ios', 'es-419'],
  ['android', 'es-AR'],
])('%s hears Argentine Spanish as %s', async (name, locale) => {
  const os = jest.replaceProperty(Platform, 'OS', name);
  const asked = jest
    .spyOn(PermissionsAndroid, 'request')
    .mockResolvedValue('granted');
  startDictation('es-AR', { onText() {}, onEnd() {} });
  await waitFor(() => expect(Voice.start).toHaveBeenLastCalledWith(locale));
  os.restore();
  asked.mockRestore();
});

test("dials a help number, and shows this phone's guide", async () => {
  await launchAs(await seedCustomer());
  await openScreen('Help');
  Linking.openURL.mockRejectedValueOnce(new Error('No phone app'));
  await press(/0800 555 0100/);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:08005550100');
  await see(/can't make calls/);

  await press(/Phone Setup/);
  expect(await screen.findByRole('radio', { name: 'iPhone' })).toBeChecked();
  await see('internet.milinea.example');
  await press('Samsung', 'radio');
  await press('Voicemail', 'tab');
  await see('Set the voicemail number to *555 and save.');
});

test.each(['es', 'en'])('every quick chip is understood in %s', language => {
  const { quick } = assistant[language];
  expect(
    Object.values(quick).map(text => readQuestion(text, '2027-01-10').topic),
  ).toEqual(Object.keys(quick));
});
