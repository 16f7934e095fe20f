import { useMutation } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';
import { accountKept, selectOtherReaderId } from '../redux/mailLinkSlice.js';
import { signOut } from '../services/signOut.js';
import { useClub } from './account.js';

/** A link from another member's mail, and the two ways on to its screen. */
export function useMailLink() {
  const dispatch = useDispatch();
  const club = useClub();
  const { mutate } = useMutation({
    mutationFn: () => signOut(club, { keepsAddress: true }),
  });
  return {
    otherReaderId: useSelector(selectOtherReaderId),
    changeAccount: () => mutate(),
    keepAccount: () => dispatch(accountKept()),
  };
}
