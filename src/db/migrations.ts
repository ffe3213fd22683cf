const CREATE_INITIAL_SCHEMA = `
CREATE TABLE settings (
  key TEXT PRIMARY KEY,
  value_json TEXT NOT NULL
);

CREATE TABLE patches (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('working', 'preset', 'savedClip', 'draft', 'clip')),
  name TEXT NOT NULL,
  base_rate_hz REAL NOT NULL,
  rate_curve_json TEXT,
  voices_json TEXT NOT NULL,
  reverb_type TEXT NOT NULL,
  reverb_mix REAL NOT NULL,
  voicing TEXT NOT NULL,
  created_at INTEGER NOT NULL
);
CREATE INDEX patches_by_kind ON patches (kind);

CREATE TABLE projects (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  tempo_bpm REAL NOT NULL,
  length_beats REAL NOT NULL,
  follow_playhead INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
);

CREATE TABLE tracks (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  track_index INTEGER NOT NULL,
  name TEXT NOT NULL,
  volume_db REAL NOT NULL,
  pan REAL NOT NULL,
  mute INTEGER NOT NULL,
  solo INTEGER NOT NULL
);
CREATE INDEX tracks_by_project ON tracks (project_id);

CREATE TABLE clips (
  id TEXT PRIMARY KEY,
  track_id TEXT NOT NULL REFERENCES tracks (id) ON DELETE CASCADE,
  patch_id TEXT NOT NULL UNIQUE REFERENCES patches (id),
  start_beat REAL NOT NULL,
  length_beats REAL NOT NULL,
  fade_in_beats REAL NOT NULL,
  fade_out_beats REAL NOT NULL,
  gain_db REAL NOT NULL,
  offset_seconds REAL NOT NULL,
  pulses_per_beat REAL
);
CREATE INDEX clips_by_track ON clips (track_id);

-- A clip owns its patch.
CREATE TRIGGER delete_clip_patch AFTER DELETE ON clips
BEGIN
  DELETE FROM patches WHERE id = OLD.patch_id;
END;

CREATE TABLE rate_points (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  beat REAL NOT NULL,
  multiplier REAL NOT NULL
);
CREATE INDEX rate_points_by_project ON rate_points (project_id);

CREATE TABLE quiz_results (
  id TEXT PRIMARY KEY,
  example_id TEXT NOT NULL,
  correct INTEGER NOT NULL,
  answered_at INTEGER NOT NULL
);

CREATE TABLE practice_results (
  id TEXT PRIMARY KEY,
  skill TEXT NOT NULL,
  item_id TEXT NOT NULL,
  correct INTEGER NOT NULL,
  answered_at INTEGER NOT NULL
);
`;

/**
 * Entry N migrates `user_version` N to N + 1. Users hold databases of every released version, so
 * append a migration and never edit one.
 */
export const MIGRATIONS: readonly string[] = [CREATE_INITIAL_SCHEMA];
