import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { getMaxBeat } from '@/domain/project/projectLimits';
import type { Clip, Project } from '@/domain/project/types';
import type { ProjectSession } from '@/store/compose/projectSession';

import type { ClipGeometry, ProjectGeometry } from './types';

const EMPTY_GEOMETRY: ProjectGeometry = { tracks: [], ratePoints: [], lengthBeats: 0, maxBeat: 0 };

// Worklets serializes an array once, so an unedited track is not copied again.
const geometryCache = new WeakMap<readonly Clip[], ClipGeometry[]>();

function getTrackGeometry(clips: readonly Clip[]): ClipGeometry[] {
  const geometry =
    geometryCache.get(clips) ??
    clips.map(({ id, startBeat, lengthBeats, fadeInBeats, fadeOutBeats }) => ({
      id,
      startBeat,
      lengthBeats,
      fadeInBeats,
      fadeOutBeats,
    }));
  geometryCache.set(clips, geometry);
  return geometry;
}

function getProjectGeometry(project: Project): ProjectGeometry {
  return {
    tracks: project.tracks.map((track) => getTrackGeometry(track.clips)),
    ratePoints: project.ratePoints,
    lengthBeats: project.lengthBeats,
    maxBeat: getMaxBeat(project),
  };
}

function hasSameGeometry(a: Project, b: Project): boolean {
  return (
    a.ratePoints === b.ratePoints &&
    a.lengthBeats === b.lengthBeats &&
    a.tempoBpm === b.tempoBpm &&
    a.tracks.length === b.tracks.length &&
    a.tracks.every((track, index) => track.clips === b.tracks[index]?.clips)
  );
}

/** Keeps a copy of the project's geometry on the UI thread while `isEnabled`. */
export function useProjectGeometry(
  session: ProjectSession,
  isEnabled: boolean,
): SharedValue<ProjectGeometry> {
  const geometry = useSharedValue(EMPTY_GEOMETRY);
  useEffect(() => {
    if (!isEnabled) return;
    geometry.set(getProjectGeometry(session.getProject()));
    return session.history.subscribe(({ present }, { present: previous }) => {
      if (!hasSameGeometry(present, previous)) geometry.set(getProjectGeometry(present));
    });
  }, [session, isEnabled, geometry]);
  return geometry;
}
