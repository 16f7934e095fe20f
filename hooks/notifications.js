import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { platform } from '../platform/current.js';
import {
  messageReached,
  selectOpenedMessage,
} from '../redux/openedMessageSlice.js';
import { reportDevice } from '../services/devices.js';
import { askToNotify } from '../services/notifications.js';
import { useClub } from './account.js';

/** `granted`, `denied`, or in a browser `unavailable`. The demo asks for nothing. */
export const useNotificationPermission = () =>
  useQuery({
    queryKey: ['notificationPermission'],
    queryFn: askToNotify,
    enabled: !useClub().isDemo,
    networkMode: 'always',
    // The member may be coming back from the phone's settings.
    refetchOnWindowFocus: 'always',
    gcTime: 0,
  }).data;

export function useDeviceRegistration() {
  const permission = useNotificationPermission();
  useQuery({
    queryKey: ['device', permission],
    queryFn: () => reportDevice(permission),
    enabled: Boolean(platform.pushGateway && permission),
    staleTime: 'static',
    gcTime: 0,
  });
}

function screenFor({ kind, announcementId, eventId, makeupId, pollId }) {
  // Its event or poll is no longer the member's to see.
  if (kind === 'withdrawal') return ['Tabs'];
  if (announcementId) return ['NoticeDetail', { id: announcementId }];
  if (pollId) return ['PollDetail', { id: pollId }];
  if (makeupId) return ['Makeups'];
  return eventId ? ['EventDetail', { id: eventId }] : ['Tabs'];
}

/** Goes to what a tapped notification is about. */
export function useOpenedMessage() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const message = useSelector(selectOpenedMessage);
  const { code } = useClub();

  useEffect(() => {
    if (message?.clubCode !== code) return;
    navigation.navigate(...screenFor(message));
    dispatch(messageReached());
  }, [message, code, navigation, dispatch]);
}
