import { View } from 'react-native';
import { useConfirm } from '../../hooks/dialog.js';
import { usePaid, useRemoveVisitor } from '../../hooks/visitors.js';
import { useWords } from '../../hooks/words.js';
import { Checkable, Icon, IconButton, Row, Text } from '../global/index.js';
import CertificateButton from './CertificateButton.jsx';

/** Without `onEdit`, it can only be read. */
function VisitorRow({ event, visitor, onEdit }) {
  const { t } = useWords();
  const confirm = useConfirm();
  const [paid, setPaid] = usePaid(event.id, visitor);
  const remove = useRemoveVisitor(event.id);

  const askToRemove = async () => {
    const agreed = await confirm({
      title: t('attendance.visitors.removeQuestion', visitor),
      action: t('general.delete'),
    });
    if (agreed) remove.mutate(visitor.id);
  };

  return (
    <Row
      title={visitor.name}
      subtitle={visitor.club}
      onPress={onEdit}
      action={
        <View className="flex-row items-center">
          <Checkable
            aria-label={t('attendance.visitors.paidBy', visitor)}
            checked={paid}
            disabled={!onEdit}
            onPress={() => setPaid(!paid)}
            className="min-h-14 min-w-12 items-center justify-center active:opacity-60"
          >
            <Icon
              name={paid ? 'checkbox' : 'square-outline'}
              color={paid ? 'attend' : 'edge'}
              size={28}
            />
            <Text size="caption" color="muted">
              {t('attendance.visitors.paid')}
            </Text>
          </Checkable>
          {event.status !== 'cancelled' && (
            <CertificateButton eventId={event.id} visitor={visitor} />
          )}
          {onEdit && (
            <IconButton
              icon="trash-outline"
              color="muted"
              label={t('attendance.visitors.remove', visitor)}
              disabled={remove.isPending}
              onPress={askToRemove}
            />
          )}
        </View>
      }
    />
  );
}

export default VisitorRow;
