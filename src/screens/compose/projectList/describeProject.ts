import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import { formatDuration } from '@/domain/common/format';
import type { ProjectSummary } from '@/domain/project/summary';
import { convertBeatsToSeconds } from '@/domain/project/time';

function formatModifiedDate(timeMs: number, nowMs: number): string {
  const date = new Date(timeMs);
  const dayCount = differenceInCalendarDays(nowMs, date);
  if (dayCount === 0) {
    return `Today, ${date.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' })}`;
  }
  if (dayCount === 1) return 'Yesterday';
  const year = isSameYear(date, nowMs) ? undefined : 'numeric';
  return date.toLocaleDateString(undefined, { day: 'numeric', month: 'short', year });
}

export function formatProjectDuration(lengthBeats: number, tempoBpm: number): string {
  return formatDuration(Math.round(convertBeatsToSeconds(lengthBeats, tempoBpm)));
}

/** "Yesterday • 1:48". */
export function describeProject(summary: ProjectSummary, nowMs: number): string {
  const duration = formatProjectDuration(summary.lengthBeats, summary.tempoBpm);
  return `${formatModifiedDate(summary.updatedAt, nowMs)} • ${duration}`;
}
