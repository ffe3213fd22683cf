import type { ProjectSession } from '@/store/compose/projectSession';
import { createRequiredContext } from '@/store/createStoreContext';

import type { ClipActions } from '../project/useClipActions';
import type { TimelineLayout } from './layout';
import type { Viewport } from './viewport';

/** What every part of the timeline needs. It changes only with the layout. */
export interface TimelineContextValue {
  session: ProjectSession;
  layout: TimelineLayout;
  viewport: Viewport;
  clipActions: ClipActions;
}

export const [TimelineContext, useTimeline] =
  createRequiredContext<TimelineContextValue>('Timeline');
