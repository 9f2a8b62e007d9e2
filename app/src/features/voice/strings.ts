import { defineStrings } from '../../ui/define-strings.ts';

export const useStrings = defineStrings('voice', {
  record: 'Record a voice update',
  offline: 'Voice needs a connection. You can still type your update.',
  recording: 'Recording',
  level: 'Microphone level',
  time: '{{elapsed}} / {{limit}}',
  stop: 'Stop',
  cancel: 'Cancel recording',
  transcribing: 'Turning your recording into text…',
  drafted_zero: 'There was nothing to add from your recording.',
  drafted_one: '1 line added for you to check.',
  drafted_other: '{{count}} lines added for you to check.',
  notConfigured:
    'Voice is not set up on this server. Ask your organisation admin, or type your update.',
  deniedOnPhone:
    'The microphone is off for this app. Allow it in Settings and try again, or type your update.',
  deniedInBrowser:
    'The microphone is blocked for this site. Allow it from the icon beside the address and try again, or type your update.',
  openSettings: 'Open Settings',
  insecure:
    'A browser can record only on an https address. Ask your organisation admin, or type your update.',
  recorderFailed:
    'The microphone could not be used. Check that it is connected and that no other app is using it.',
  silent: 'Nothing was heard. Check your microphone and record again.',
  restored: 'You have a recording that has not been turned into text yet.',
  transcriptionFailed:
    'Your recording could not be turned into text. It is kept, so you can try again.',
  retry: 'Retry',
  transcribe: 'Turn into text',
  transcribeAnyway: 'Use it anyway',
  typeInstead: 'Discard and type',
  dismiss: 'Dismiss',
});
