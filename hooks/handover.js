import { useMutation } from '@tanstack/react-query';
import { handOver, previewHandover } from '../api/handover.js';
import { signOut } from '../services/signOut.js';
import { useClub, useMe } from './account.js';
import { useConfirmFirst } from './dialog.js';
import { useTapsWarning } from './doorTaps.js';
import { useWords } from './words.js';

function describe(t, { predecessor, successor }, warning) {
  const will = (what, who) => t(`handover.will.${what}`, who);
  const stay = predecessor.email ? 'stay' : 'stayUnreached';
  return [
    successor.hasNamesake && will('addNamesake', successor),
    will('takeOver', successor),
    successor.formerEmail && will('dropAddress', successor),
    will(predecessor.active ? stay : 'leave', predecessor),
    will('signOut', predecessor),
    will('keepApart', predecessor),
    warning,
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** Says first what will happen. This device is signed out if it was either party's. */
export function useHandOver(id) {
  const { t } = useWords();
  const confirm = useConfirmFirst();
  const club = useClub();
  const me = useMe();
  const tapsWarning = useTapsWarning();

  return useMutation({
    async mutationFn(terms) {
      const preview = await previewHandover(id, terms);
      const signsOut = [id, terms.successorId].includes(me.id);
      await confirm({
        title: t('handover.question', preview.successor),
        message: describe(t, preview, signsOut && tapsWarning),
        action: t('handover.action'),
      });
      await handOver(id, terms);
      if (signsOut) await signOut(club);
    },
    meta: { done: 'handover.done' },
  });
}
