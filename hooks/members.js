import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { tellApart } from '../common/namesakes.js';
import {
  createMember,
  editMember,
  getMember,
  getMembers,
} from '../api/members.js';
import { createOrEdit } from '../utils/forms.js';
import { asReturn, describePerson } from '../utils/membership.js';
import { useAsk } from './dialog.js';
import { createUnlessDouble } from './doubles.js';
import { useListed } from './listed.js';
import { itemsOf, useRead } from './read.js';
import { useNameSearch } from './search.js';
import { useWords } from './words.js';

export const useMembers = () =>
  useRead({ queryKey: ['members'], queryFn: getMembers, select: itemsOf });

/** Members to `search` among: the active or the deactivated, of a committee or of all. */
export function useRoster({ active = true, committeeId } = {}) {
  const query = useMembers();
  const [named, search] = useNameSearch(query.data);
  const found = useMemo(
    () =>
      named?.filter(
        member =>
          member.active === active &&
          (!committeeId ||
            member.committees.some(({ id }) => id === committeeId)),
      ),
    [named, active, committeeId],
  );
  return { query, found, search };
}

export const useMember = id =>
  useRead({
    ...useListed(['members'], id),
    queryKey: ['member', id],
    queryFn: () => getMember(id),
    enabled: Boolean(id),
  });

/** Adds a member. If the name is known it asks first, and offers to take a former one back. */
function useAddOnce() {
  const words = useWords();
  const { t } = words;
  const ask = useAsk();

  const askAbout = (known, facts) =>
    ask({
      title: t('members.doubleTitle'),
      message: known.map(person => describePerson(words, person)).join('\n\n'),
      choices: [
        ...known
          .filter(({ active }) => !active)
          .map(({ id, name }) => ({
            value: () => editMember(id, asReturn(facts)),
            label: t('members.takeBack', { name }),
          })),
        {
          value: () => createMember(facts),
          label: t('members.addAnother'),
          look: 'warning',
        },
      ],
    });

  return facts =>
    createUnlessDouble(
      createMember,
      facts,
      'alreadyListed',
      ({ members, namesakes }) =>
        askAbout(tellApart(words, namesakes, members), facts),
    );
}

export const useSaveMember = id =>
  useMutation({
    mutationFn: createOrEdit(id, useAddOnce(), editMember),
    meta: { done: 'general.saved' },
  });

/** Records a leaving or a return, given its date. */
export const useSetActive = (id, active) =>
  useMutation({
    mutationFn: facts => editMember(id, { ...facts, active }),
    meta: { done: 'general.saved' },
  });
