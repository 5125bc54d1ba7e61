import { act, renderHook } from '@testing-library/react-native';
import { buildPosition } from '../../../testing/driver-factories';
import { NO_PADDING } from '../../platform/map';
import { useSceneCamera } from './use-scene-camera';

const PICKUP = { lat: -34.9, lng: -56.2 };
const DROPOFF = { lat: -34.8, lng: -56.1 };
const TARGET = {
  key: 'fleet',
  points: [PICKUP],
  maxZoom: 14,
  padding: NO_PADDING,
  coveredHeight: 0,
  selectedPosition: undefined,
};

async function renderCamera({ bottomOverlap = 0 } = {}) {
  const surface = { fitCoordinates: jest.fn(), panDown: jest.fn(), getBottomOverlap: () => bottomOverlap };
  const { result, rerender } = await renderHook((target) => useSceneCamera({ current: surface }, target), {
    initialProps: TARGET,
  });
  surface.fitCoordinates.mockClear();

  const startGesture = () => act(() => result.current.handleGestureStart());
  async function panMap() {
    await startGesture();
    await act(() => result.current.handleCameraIdle());
  }
  return { surface, result, startGesture, panMap, changeTarget: (changes) => rerender({ ...TARGET, ...changes }) };
}

it.each([
  ['key', { key: 'trip' }],
  ['number of points', { points: [PICKUP, DROPOFF] }],
  ['covered height', { coveredHeight: 400 }],
])('fits the target when its %s changes', async (_description, changes) => {
  const { surface, changeTarget } = await renderCamera();

  await changeTarget(changes);

  expect(surface.fitCoordinates).toHaveBeenCalledTimes(1);
});

it('does not follow a point that moves', async () => {
  const { surface, changeTarget } = await renderCamera();

  await changeTarget({ points: [DROPOFF] });

  expect(surface.fitCoordinates).not.toHaveBeenCalled();
});

it('does not fit a new key during a gesture', async () => {
  const { surface, startGesture, changeTarget } = await renderCamera();
  await startGesture();

  await changeTarget({ key: 'trip' });

  expect(surface.fitCoordinates).not.toHaveBeenCalled();
});

it('fits a new key after a gesture', async () => {
  const { surface, panMap, changeTarget } = await renderCamera();
  await panMap();

  await changeTarget({ key: 'trip', points: [DROPOFF] });

  expect(surface.fitCoordinates).toHaveBeenCalledWith([DROPOFF], expect.anything());
});

it('stays on a zoomed cluster when a point is added', async () => {
  const { surface, result, changeTarget } = await renderCamera();
  await act(() => result.current.zoomTo([DROPOFF]));

  await changeTarget({ points: [PICKUP, DROPOFF] });

  expect(surface.fitCoordinates).toHaveBeenLastCalledWith([DROPOFF], expect.anything());
});

it('follows the target again after fitScene', async () => {
  const { surface, result, panMap, changeTarget } = await renderCamera();
  await panMap();
  await act(() => result.current.fitScene());

  await changeTarget({ points: [PICKUP, DROPOFF] });

  expect(surface.fitCoordinates).toHaveBeenLastCalledWith([PICKUP, DROPOFF], expect.anything());
});

it("keeps the user's zoom and pans to reveal a covered selection", async () => {
  const { surface, panMap, changeTarget } = await renderCamera({ bottomOverlap: 80 });
  await panMap();

  await changeTarget({ selectedPosition: buildPosition() });

  expect(surface.panDown).toHaveBeenCalledWith(80);
  expect(surface.fitCoordinates).not.toHaveBeenCalled();
});

it('does not move for a selection that is visible', async () => {
  const { surface, changeTarget } = await renderCamera();

  await changeTarget({ selectedPosition: buildPosition() });

  expect(surface.panDown).not.toHaveBeenCalled();
  expect(surface.fitCoordinates).not.toHaveBeenCalled();
});
