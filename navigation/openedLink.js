import {
  getActionFromState,
  getStateFromPath,
  useNavigation,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { platform } from '../platform/current.js';
import { selectCurrentCode } from '../redux/clubsSlice.js';
import { selectMailLink } from '../redux/mailLinkSlice.js';
import { forgetLink } from '../services/links.js';
import { linking } from './linking.js';

function selectPathToOpen(state) {
  const { path, clubCode } = selectMailLink(state) ?? {};
  return (!clubCode || clubCode === selectCurrentCode(state)) && path;
}

/** Goes to a link's screen once its club is open. A browser is there already, by its address. */
export function useOpenedLink() {
  const navigation = useNavigation();
  const path = useSelector(selectPathToOpen);

  useEffect(() => {
    if (!path || platform.page) return;
    const state = getStateFromPath(path, linking.config);
    if (state) navigation.dispatch(getActionFromState(state, linking.config));
    forgetLink();
  }, [path, navigation]);
}
