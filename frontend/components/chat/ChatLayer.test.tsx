import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { http } from '../../services/http';
import { liveViewChanged } from '../../services/live/liveSlice';
import { NOT_LIVE } from '../../services/live/liveView';
import { store } from '../../store';
import { renderScreen } from '../../test/renderScreen';
import { hideToast } from '../ui';
import { ChatLayer } from './ChatLayer';

const mockHandlers = new Set();
jest.mock('../../services/socket', () => ({
  isSocketConnected: () => true,
  onSocketChange: () => () => {},
  onServerEvent(event, handle) {
    const handler = { event, handle };
    mockHandlers?.add(handler);
    return () => mockHandlers.delete(handler);
  },
}));
jest.mock('../../services/live/liveClient', () => ({ live: {} }));
jest.mock('../../services/localFiles', () => ({}));

const match = { id: 'm', partner: { firstName: 'Ben' } };
const emit = (name, payload) =>
  act(async () => mockHandlers.forEach(({ event, handle }) => event === name && handle(payload)));
const enter = (state) => act(async () => void store.dispatch(liveViewChanged({ ...NOT_LIVE, state })));
const toast = () => screen.queryByText("It's a match with Ben!");

beforeEach(async () => {
  jest.clearAllMocks();
  hideToast();
  jest
    .spyOn(http, 'get')
    .mockImplementation(async (path) => ({ data: path === '/matches' ? { items: [match] } : match }));
  await enter({ phase: 'idle' });
});
afterAll(hideToast);

test('a match made during a date is announced afterwards, and not over the next date', async () => {
  renderScreen(<ChatLayer />);
  await enter({ phase: 'onDate' });
  await emit('match:created', { matchId: 'm' });
  await enter({ phase: 'reveal' });
  expect(toast()).toBeNull();
  await enter({ phase: 'queued' });
  await waitFor(() => expect(toast()).not.toBeNull());
  await enter({ phase: 'onDate' });
  expect(toast()).toBeNull();
});

test('a match that Reveal has shown is not announced again', async () => {
  renderScreen(<ChatLayer />);
  await enter({ phase: 'reveal' });
  await emit('match:created', { matchId: 'm' });
  await enter({ phase: 'matched', matchId: 'm' });
  await enter({ phase: 'idle' });
  expect(http.get).not.toHaveBeenCalledWith('/matches/m');
  expect(toast()).toBeNull();
});

test('a failed registration is tried again at the next launch, and an invite then raises a notification', async () => {
  Notifications.setNotificationChannelAsync.mockRejectedValueOnce(new Error('Not now'));
  const firstLaunch = renderScreen(<ChatLayer />);
  await waitFor(() => expect(Notifications.setNotificationChannelAsync).toHaveBeenCalled());
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  firstLaunch.unmount();

  renderScreen(<ChatLayer />);
  await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalled());
  await emit('room:invite', { matchId: 'm', roomId: 'r', from: { firstName: 'Ben' } });
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: 'Ben wants to talk' } }],
  ]);
});
