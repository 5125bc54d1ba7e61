import type { Coordinates } from '@fleet/domain/geo';
import { addMilliseconds, getElapsedMs } from '@fleet/domain/time';
import type { PathPoint } from '@fleet/domain/trip-path';
import { useEffect, useState } from 'react';
import { findPositionAt } from './replay-position';

const FRAME_INTERVAL_MS = 80;
const NEXT_SPEED = { 20: 60, 60: 200, 200: 20 } as const;

export interface Replay {
  durationMs: number;
  elapsedMs: number;
  time: Date;
  /** Absent at the end, where the pin would cover the drop-off. */
  position: Coordinates | undefined;
  isPlaying: boolean;
  /** Trip seconds per real second. */
  speed: number;
  togglePlayback: () => void;
  seek: (elapsedMs: number) => void;
  changeSpeed: () => void;
}

/** Starts paused at the end of the path. Returns `undefined` for a path of fewer than two points. */
export function useReplay(points: PathPoint[]): Replay | undefined {
  const [playheadMs, setPlayheadMs] = useState(Infinity);
  const [isStarted, setIsStarted] = useState(false);
  const [speed, setSpeed] = useState<keyof typeof NEXT_SPEED>(20);
  const startTime = points[0]?.recordedAt;
  const endTime = points.at(-1)?.recordedAt;
  const durationMs = startTime && endTime ? getElapsedMs(startTime, endTime) : 0;
  const isAtEnd = playheadMs >= durationMs;
  const isPlaying = isStarted && !isAtEnd;

  useEffect(() => {
    if (!isPlaying) return undefined;
    const timer = setInterval(() => setPlayheadMs((timeMs) => timeMs + FRAME_INTERVAL_MS * speed), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying, speed]);

  if (!startTime || durationMs === 0) return undefined;
  const elapsedMs = Math.min(playheadMs, durationMs);
  const time = addMilliseconds(startTime, elapsedMs);
  return {
    durationMs,
    elapsedMs,
    time,
    position: isAtEnd ? undefined : findPositionAt(points, time),
    isPlaying,
    speed,
    togglePlayback: () => {
      if (isAtEnd) setPlayheadMs(0);
      setIsStarted(!isPlaying);
    },
    seek: (timeMs) => {
      setIsStarted(false);
      setPlayheadMs(timeMs);
    },
    changeSpeed: () => setSpeed(NEXT_SPEED[speed]),
  };
}
