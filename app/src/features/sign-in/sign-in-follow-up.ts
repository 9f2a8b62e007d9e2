import { parseSetupLink } from '@standup/domain/setup-link';
import { parse as parseUrl, useLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { useSession } from '../../data/session.ts';
import { Shelf } from '../../data/shelf.ts';
import { type Device, useDevice } from '../../device/device.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { defineStrings } from '../../ui/define-strings.ts';
import { useToast } from '../../ui/toast.tsx';

const OFFER_PASSWORD_KEY = 'offer-password';

const useStrings = defineStrings('signInFollowUp', {
  signOutFirst: 'To use this setup link for {{name}}, sign out and open it again.',
});

const getFlagStorage = (device: Device) => new Shelf<boolean>(device.storage, 'sign-in/');

/** Stored on the device, because a sign-in replaces the whole component tree. */
export function savePasswordOffer(device: Device, shouldOffer: boolean): Promise<void> {
  return getFlagStorage(device).set(OFFER_PASSWORD_KEY, shouldOffer);
}

function usePasswordOffer() {
  const device = useDevice();
  const navigation = useNavigator();
  useEffect(() => {
    const flags = getFlagStorage(device);
    void flags.get(OFFER_PASSWORD_KEY).then(async (shouldOffer) => {
      if (!shouldOffer) return;
      navigation.navigate('Password');
      await flags.remove(OFFER_PASSWORD_KEY);
    });
  }, [device, navigation]);
}

/** `url` is a setup link, or the phone app's deep link that holds one. */
function findSetupToken(url: string): string | undefined {
  const nestedLink = parseUrl(url).queryParams?.link;
  return parseSetupLink(typeof nestedLink === 'string' ? nestedLink : url)?.token;
}

/** The Setup screen needs a signed-out app, so this explains why an unused link opened Home. */
function useSetupLinkNotice() {
  const t = useStrings();
  const { api } = useSession();
  const showToast = useToast();
  const url = useLinkingURL();
  useEffect(() => {
    const token = url && findSetupToken(url);
    if (!token) return;
    api.signIn.checkSetupLink({ token }).then(
      ({ name }) => showToast({ message: t('signOutFirst', { name }) }),
      // Expected for the link that started this session.
      () => undefined,
    );
  }, [api, showToast, t, url]);
}

export function SignInFollowUp() {
  usePasswordOffer();
  useSetupLinkNotice();
  return null;
}
