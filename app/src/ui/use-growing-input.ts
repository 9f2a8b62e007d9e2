import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

/** A phone's multiline input grows with its text by itself. */
export function useGrowingInput(_input: RefObject<TextInput | null>, _text: string | null): void {}
