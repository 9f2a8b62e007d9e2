import type { VoiceDraft } from '@standup/contract/voice';
import Mic from '@lucide/icons/icons/mic';
import type { ReactNode } from 'react';
import { useOnline } from '../../data/reachability.ts';
import { useMe } from '../../data/use-me.ts';
import { isOnPro } from '../../navigation/feature.ts';
import { IconButton } from '../../ui/button.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { RecordingControls, TranscribingControls } from './recording-controls.tsx';
import { useStrings } from './strings.ts';
import { useRecording } from './use-recording.ts';
import { useTranscription } from './use-transcription.ts';
import { RecorderNotice, TranscriptionNotice } from './voice-notices.tsx';

interface Props {
  onDraft: (draft: VoiceDraft) => void;
  /** Shown beside the mic button while no recording is in progress. */
  children: ReactNode;
}

function RecorderBar({ onDraft, children }: Props) {
  const t = useStrings();
  const isOnline = useOnline();
  const transcription = useTranscription(onDraft);
  const recording = useRecording(transcription);

  if (recording.state === 'recording') {
    return (
      <RecordingControls
        getStatus={recording.getStatus}
        onFinish={recording.finishRecording}
        onCancel={recording.cancelRecording}
      />
    );
  }
  if (recording.state === 'saving' || transcription.isUploading) {
    return (
      <TranscribingControls
        onCancel={transcription.isUploading ? transcription.discardRecording : undefined}
      />
    );
  }

  const hasNotice = Boolean(recording.error ?? transcription.recording ?? transcription.draft);
  return (
    <>
      {hasNotice && (
        <Column role="status" aria-live="polite">
          {recording.error ? (
            <RecorderNotice error={recording.error} onDismiss={recording.clearError} />
          ) : (
            <TranscriptionNotice transcription={transcription} />
          )}
        </Column>
      )}
      {!isOnline && (
        <Text preset="caption" color="textFaint">
          {t('offline')}
        </Text>
      )}
      <Row gap={12}>
        <IconButton
          label={t('record')}
          icon={Mic}
          color="accent"
          ground="accentSoft"
          disabled={!isOnline || recording.state !== 'idle'}
          onPress={recording.startRecording}
        />
        {children}
      </Row>
    </>
  );
}

/** Compose's bottom bar. On the basic plan it shows only `children`. */
export function VoiceBar(props: Props) {
  return isOnPro(useMe()) ? <RecorderBar {...props} /> : <Row gap={12}>{props.children}</Row>;
}
