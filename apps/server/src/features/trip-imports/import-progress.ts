import type { ImportProgress } from '@fleet/contract/trip-imports';

export type ReportProgress = (progress: ImportProgress) => void;

/** The previews and imports that are running in this process, by user. */
export interface ProgressTracker {
  find(userId: string): ImportProgress | undefined;
  track<Result>(userId: string, run: (reportProgress: ReportProgress) => Promise<Result>): Promise<Result>;
}

export function createProgressTracker(): ProgressTracker {
  const progressByUserId = new Map<string, ImportProgress>();
  return {
    find: (userId) => progressByUserId.get(userId),
    track: (userId, run) =>
      run((progress) => progressByUserId.set(userId, progress)).finally(() => progressByUserId.delete(userId)),
  };
}
