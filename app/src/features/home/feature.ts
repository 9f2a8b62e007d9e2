import type { Feature } from '../../navigation/feature.ts';
import { HomeScreen } from './home-screen.tsx';
import { editUpdate, postUpdate, tickFocus } from './writes.ts';

declare global {
  interface ScreenParams {
    Home: undefined;
  }
}

export const home: Feature = {
  screens: [{ name: 'Home', path: '', place: 'home', component: HomeScreen }],
  writes: [postUpdate, editUpdate, tickFocus],
};
