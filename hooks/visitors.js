import { useMutation, useQueryClient } from '@tanstack/react-query';
import { createVisitor, deleteVisitor, editVisitor } from '../api/door.js';
import { createOrEdit } from '../utils/forms.js';

/** Once a new visitor `isDouble`, saving the same name again adds them regardless. */
export function useSaveVisitor(eventId, knownId) {
  const mutation = useMutation({
    mutationFn: createOrEdit(
      knownId,
      visitor => createVisitor(eventId, visitor),
      (id, changes) => editVisitor(eventId, id, changes),
    ),
    meta: { quiet: true },
  });
  const { error, variables, mutateAsync } = mutation;
  const isDouble = error?.code === 'visitorListed';
  const save = visitor =>
    mutateAsync({
      ...visitor,
      refuseDoubles: !(isDouble && visitor.name === variables.name),
    });
  return { save: { ...mutation, mutateAsync: save }, isDouble };
}

/** `[paid, setPaid]`. A tick shows at once, and goes back if it is refused. */
export function usePaid(eventId, visitor) {
  const client = useQueryClient();
  const { isPending, variables, mutate } = useMutation({
    mutationFn: paid => editVisitor(eventId, visitor.id, { paid }),
    // Quick taps reach the server in their order.
    scope: { id: visitor.id },
    // Pending until the door has it, or the old tick would show in between.
    onSuccess: () => client.refetchQueries({ queryKey: ['door', eventId] }),
  });
  return [isPending ? variables : visitor.paid, mutate];
}

export const useRemoveVisitor = eventId =>
  useMutation({
    mutationFn: id => deleteVisitor(eventId, id),
    meta: { done: 'general.deleted' },
  });
