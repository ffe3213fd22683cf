import { RateCard } from '@/components/patchEditor/RateCard';
import { RingsPane } from '@/components/patchEditor/RingsPane';
import { SyncedRateCard } from '@/components/patchEditor/SyncedRateCard';
import { usePatchMotion } from '@/hooks/usePlaybackMotion';
import { PLUGIN_SOURCE_ID, selectIsRateSynced, usePlugin } from '@/store/plugin/pluginStore';

export function PluginRateCard() {
  const isSynced = usePlugin(selectIsRateSynced);
  const pulsesPerBeat = usePlugin((state) => state.settings.pulsesPerBeat);
  const tempoBpm = usePlugin((state) => state.status?.tempoBpm);
  const changeSettings = usePlugin((state) => state.changeSettings);
  if (!isSynced || tempoBpm === undefined) return <RateCard />;
  return (
    <SyncedRateCard
      pulsesPerBeat={pulsesPerBeat}
      tempoBpm={tempoBpm}
      onChange={(value) => {
        if (value !== pulsesPerBeat) changeSettings({ pulsesPerBeat: value });
      }}
    />
  );
}

/** Shows what sounds: the performance, or the patch at a held note's rate. */
export function PluginRings() {
  const motion = usePatchMotion(PLUGIN_SOURCE_ID);
  const isSynced = usePlugin(selectIsRateSynced);
  const rateHz = usePlugin(({ status }) => status?.clock?.baseRateHz ?? status?.baseRateHz);
  return <RingsPane motion={motion} rateHz={rateHz} canRecord={!isSynced} />;
}
