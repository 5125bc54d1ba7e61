import { getLinePathData, toViewPoint, toWorldPoint, zoomFrame } from './grid-frame';

const FRAME = { center: { x: 0.5, y: 0.5 }, zoom: 1, width: 400, height: 200 };

it('draws a line in view coordinates', () => {
  const points = [FRAME.center, { x: 0.75, y: 0.5 }];

  expect(getLinePathData(FRAME, points)).toBe('M200.0 100.0L456.0 100.0');
});

it('keeps the position under the fingers fixed during a pinch', () => {
  const focus = { x: 50, y: 30 };

  const zoomedFrame = zoomFrame(FRAME, 3, focus);

  expect(toViewPoint(zoomedFrame, toWorldPoint(FRAME, focus))).toEqual(focus);
});
