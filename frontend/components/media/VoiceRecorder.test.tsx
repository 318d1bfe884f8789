import { act, fireEvent, screen } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { AppState, Linking } from 'react-native';
import { renderScreen } from '../../test/renderScreen';
import { VoiceRecorder } from './VoiceRecorder';

test('a microphone denied for good leads to Settings, and the recorder appears on return', async () => {
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  const listeners = [];
  AppState.addEventListener.mockImplementation((_event, listener) => {
    listeners.push(listener);
    return { remove() {} };
  });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  renderScreen(<VoiceRecorder maxSec={60} saveLabel="Save" onSave={jest.fn()} />);

  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));
  expect(openSettings).toHaveBeenCalledTimes(1);

  await act(async () => listeners.forEach((listener) => listener('active')));
  expect(screen.getByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
  expect(requestRecordingPermissionsAsync).toHaveBeenCalledTimes(1);
});
