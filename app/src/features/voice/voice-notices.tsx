import AudioLines from '@lucide/icons/icons/audio-lines';
import Check from '@lucide/icons/icons/check';
import MicOff from '@lucide/icons/icons/mic-off';
import { Linking, Platform } from 'react-native';
import { isRefusal } from '../../data/failures.ts';
import { useOnline } from '../../data/reachability.ts';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/stack.tsx';
import { Notice } from '../../ui/states.tsx';
import { useStrings } from './strings.ts';
import type { RecorderError } from './use-recording.ts';
import type { Transcription } from './use-transcription.ts';

/** Explains why nothing can be recorded. */
export function RecorderNotice({
  error,
  onDismiss,
}: {
  error: RecorderError;
  onDismiss: () => void;
}) {
  const t = useStrings();
  const isBrowser = Platform.OS === 'web';
  const deniedMessage = t(isBrowser ? 'deniedInBrowser' : 'deniedOnPhone');
  return (
    <Notice tone="warning" icon={MicOff} message={error === 'denied' ? deniedMessage : t(error)}>
      <Row wrap>
        {error === 'denied' && !isBrowser && (
          <Button
            small
            ground="surface"
            label={t('openSettings')}
            onPress={() => void Linking.openSettings()}
          />
        )}
        <Button small ground="surface" label={t('dismiss')} onPress={onDismiss} />
      </Row>
    </Notice>
  );
}

/** `uploadLabel` is omitted where uploading the same recording again cannot succeed. */
function RecordingActions({
  transcription,
  uploadLabel,
}: {
  transcription: Transcription;
  uploadLabel?: string;
}) {
  const t = useStrings();
  const isOnline = useOnline();
  const { recording, uploadRecording, discardRecording } = transcription;
  return (
    <Row wrap>
      {recording && uploadLabel !== undefined && (
        <Button
          small
          ground="surface"
          label={uploadLabel}
          disabled={!isOnline}
          onPress={() => uploadRecording(recording.audioBase64)}
        />
      )}
      <Button small ground="surface" label={t('typeInstead')} onPress={discardRecording} />
    </Row>
  );
}

/** Shows the result of the last recording. */
export function TranscriptionNotice({ transcription }: { transcription: Transcription }) {
  const t = useStrings();
  const { recording, error, draft } = transcription;

  if (draft) {
    const count = Object.values(draft).flat().length;
    return <Notice tone="success" icon={Check} message={t('drafted', { count })} />;
  }
  if (!recording) return null;
  if (error) {
    return (
      <Notice tone="danger" message={isRefusal(error) ? error.message : t('transcriptionFailed')}>
        <RecordingActions
          transcription={transcription}
          uploadLabel={isRefusal(error) ? undefined : t('retry')}
        />
      </Notice>
    );
  }
  if (recording.isSilent) {
    return (
      <Notice tone="warning" icon={MicOff} message={t('silent')}>
        <RecordingActions transcription={transcription} uploadLabel={t('transcribeAnyway')} />
      </Notice>
    );
  }
  return (
    <Notice icon={AudioLines} message={t('restored')}>
      <RecordingActions transcription={transcription} uploadLabel={t('transcribe')} />
    </Notice>
  );
}
