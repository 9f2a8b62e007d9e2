import { LIMITS } from '@standup/domain/limits';
import { SECOND } from '@standup/domain/time';
import Square from '@lucide/icons/icons/square';
import Trash from '@lucide/icons/icons/trash';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ActivityIndicator, type View } from 'react-native';
import type { RecorderStatus } from '../../device/recorder.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';
import { BAR_COUNT, LevelMeter } from './level-meter.tsx';
import { useStrings } from './strings.ts';

const POLL_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -60;
const WARNING_SECONDS = 15;
const INITIAL_PROGRESS = {
  elapsedSeconds: 0,
  levels: Array<number>(BAR_COUNT).fill(0),
  isSilent: true,
};

interface Props {
  getStatus: () => RecorderStatus;
  onFinish: (result: { isSilent: boolean }) => void;
  onCancel: () => void;
}

function toLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function CancelButton({ onPress }: { onPress: (() => void) | undefined }) {
  const t = useStrings();
  return (
    <IconButton
      label={t('cancel')}
      icon={Trash}
      ground="fill"
      pressedGround="hairline"
      disabled={!onPress}
      onPress={onPress}
    />
  );
}

/** Mounted for one recording. It calls `onFinish` by itself at the duration limit. */
export function RecordingControls({ getStatus, onFinish, onCancel }: Props) {
  const t = useStrings();
  const [{ elapsedSeconds, levels, isSilent }, setProgress] = useState(INITIAL_PROGRESS);
  const remainingSeconds = LIMITS.recordingSeconds - elapsedSeconds;

  // The mic button that had the keyboard focus is unmounted.
  const stopButtonRef = useRef<View>(null);
  useEffect(() => stopButtonRef.current?.focus(), []);

  useEffect(() => {
    const timer = setInterval(() => {
      const { durationMs, decibels } = getStatus();
      const level = toLevel(decibels);
      setProgress((previous) => ({
        elapsedSeconds: Math.min(Math.floor(durationMs / SECOND), LIMITS.recordingSeconds),
        levels: [...previous.levels.slice(1), level],
        isSilent: previous.isSilent && level === 0,
      }));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getStatus]);

  const handleLimitReached = useEffectEvent(() => onFinish({ isSilent }));
  useEffect(() => {
    if (remainingSeconds === 0) handleLimitReached();
  }, [remainingSeconds]);

  return (
    <Row gap={12} role="group" aria-label={t('recording')}>
      <CancelButton onPress={onCancel} />
      <LevelMeter levels={levels} />
      <Text
        role="timer"
        preset="secondary"
        weight="medium"
        color={remainingSeconds <= WARNING_SECONDS ? 'warning' : 'textMuted'}
        tabular
      >
        {t('time', {
          elapsed: formatDuration(elapsedSeconds),
          limit: formatDuration(LIMITS.recordingSeconds),
        })}
      </Text>
      <Button
        ref={stopButtonRef}
        kind="primary"
        icon={Square}
        label={t('stop')}
        onPress={() => onFinish({ isSilent })}
      />
    </Row>
  );
}

/** Has no button in the position of Stop, so that a double tap on Stop cannot post the update. */
export function TranscribingControls({ onCancel }: { onCancel: (() => void) | undefined }) {
  const t = useStrings();
  return (
    <Row gap={12}>
      <CancelButton onPress={onCancel} />
      <Text role="status" preset="secondary" weight="medium" color="textMuted" grow>
        {t('transcribing')}
      </Text>
      <ActivityIndicator aria-hidden color={useColors().accent} />
    </Row>
  );
}
