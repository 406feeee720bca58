import { pushSettingText } from '@butcher/core/locales/common/push-setting';
import { useEffect, useRef } from 'react';
import { call } from '../../api/call';
import { useIsOnline } from '../../api/connection';
import { useAccount } from '../../api/session';
import { useText } from '../../device/language';
import { push, useIsPushAllowed } from '../../device/push';
import { openTopic, type Place } from './topics';

/** Keeps the server told of this phone's token, and opens the pushes that are tapped. */
export function usePush(place: Place, isInFront: boolean): void {
  const { channel, ringChannel } = useText(pushSettingText);
  const isAllowed = useIsPushAllowed();
  const isOnline = useIsOnline();
  const account = useAccount();
  const isWanted = account?.pushEnabled;
  const hasCounter = Boolean(account?.memberships.length);
  const canNavigate = place.name !== undefined;
  // Where it is plain what the notifications will be about.
  const isGoodMoment = place.name === 'Order' || place.name === 'Board';
  const reported = useRef<boolean>(null);

  useEffect(() => void push?.nameChannel(channel), [channel]);
  useEffect(() => {
    if (hasCounter) void push?.nameRingChannel(ringChannel);
  }, [hasCounter, ringChannel]);
  useEffect(() => (canNavigate ? push?.followTaps(openTopic) : undefined), [canNavigate]);
  useEffect(() => {
    if (isInFront) void push?.checkPermission();
  }, [isInFront]);
  useEffect(() => {
    if (isWanted && isGoodMoment && isAllowed === false) void push?.askOnce();
  }, [isWanted, isGoodMoment, isAllowed]);

  useEffect(() => {
    if (!push || !isOnline || !isInFront || isAllowed === reported.current) return;
    reported.current = isAllowed;
    // A phone that hides pushes still accepts them, so it gives up its token in order to get the mails.
    const reporting = isAllowed
      ? push.getToken().then((device) => call('register_device', device))
      : call('unregister_device', {});
    // It is tried again when the app or the network next comes back.
    reporting.catch(() => (reported.current = null));
  }, [isAllowed, isOnline, isInFront]);
}
