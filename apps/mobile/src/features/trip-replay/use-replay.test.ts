import { act, renderHook } from '@testing-library/react-native';
import { useReplay } from './use-replay';

const POINTS = [
  { lat: 10, lng: 20, recordedAt: '2027-01-11T13:00:00.000Z' },
  { lat: 11, lng: 20, recordedAt: '2027-01-11T13:01:00.000Z' },
  { lat: 11, lng: 24, recordedAt: '2027-01-11T13:05:00.000Z' },
];

async function renderReplay(points = POINTS) {
  jest.useFakeTimers();
  return (await renderHook(() => useReplay(points))).result;
}

it('interpolates the position between two fixes', async () => {
  const replay = await renderReplay();

  await act(() => replay.current.seek(120_000));

  expect(replay.current.position).toEqual({ lat: 11, lng: 21 });
});

it('plays from the start at 20 times the real speed', async () => {
  const replay = await renderReplay();

  await act(() => replay.current.togglePlayback());
  await act(() => jest.advanceTimersByTime(2000));

  expect(replay.current.time).toEqual(new Date('2027-01-11T13:00:40.000Z'));
});

it('stops at the end', async () => {
  const replay = await renderReplay();

  await act(() => replay.current.togglePlayback());
  await act(() => jest.advanceTimersByTime(20_000));

  expect(replay.current).toMatchObject({ isPlaying: false, elapsedMs: 300_000 });
});

it('offers no replay of a single fix', async () => {
  expect((await renderReplay(POINTS.slice(0, 1))).current).toBeUndefined();
});
