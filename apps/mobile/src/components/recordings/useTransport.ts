import { clamp, type Stretch } from '@notebook/domain/recordings/trim';
import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef } from 'react';
import { useRecorderState } from '@/hooks/useRecorder';
import { useRunningKind } from '@/hooks/useStage';
import { POSITION_UPDATE_MS, type Engine } from './playback';

/** Play and seek over either engine. Playback stops at the end of the trim, and begins at its start. */
export function useTransport(engine: Engine, part: Stretch, durationMs: number, atMs?: number) {
  const { ready, playing, positionMs } = engine;
  const latest = useRef({ engine, part, durationMs });
  useLayoutEffect(() => {
    latest.current = { engine, part, durationMs };
  });

  // They keep their identity, so that long lists need not redraw as the position moves.
  const actions = useMemo(() => {
    const seek = (toMs: number) =>
      latest.current.engine.seek(clamp(toMs, 0, latest.current.durationMs));
    function playFrom(fromMs: number) {
      seek(fromMs);
      latest.current.engine.play();
    }
    function toggle() {
      const { engine: now, part: kept } = latest.current;
      const inside =
        now.positionMs >= kept.startMs && now.positionMs < kept.endMs - POSITION_UPDATE_MS;
      if (now.playing) now.pause();
      else if (inside) now.play();
      else playFrom(kept.startMs);
    }
    return { seek, playFrom, toggle };
  }, []);

  // A video is not ready again each time it buffers, and must not jump back then.
  const openedAt = useRef<{ atMs?: number }>(null);
  useEffect(() => {
    if (!ready || (openedAt.current && openedAt.current.atMs === atMs)) return;
    openedAt.current = { atMs };
    actions.seek(atMs === undefined ? latest.current.part.startMs : Number(atMs) || 0);
  }, [ready, atMs, actions]);

  const pause = useEffectEvent(() => engine.pause());
  const pastEnd = positionMs >= part.endMs;
  useEffect(() => {
    if (pastEnd && latest.current.engine.playing) pause();
  }, [pastEnd]);

  const onStage = useRunningKind() !== null;
  const recording = useRecorderState().phase !== 'idle';
  useEffect(() => {
    if (playing && (onStage || recording)) pause();
  }, [playing, onStage, recording]);

  return actions;
}
