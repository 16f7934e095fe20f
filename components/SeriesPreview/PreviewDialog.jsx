import { useCanClubWide } from '../../hooks/rights.js';
import { useWords } from '../../hooks/words.js';
import { Banner, Dialog, Problem, Text } from '../global/index.js';

/** The frame of a preview, which opens with what will be sent to how many. */
function PreviewDialog({ title, shown, messages, children }) {
  const { t } = useWords();
  const clubWide = useCanClubWide('events.manage');
  const { renumbered } = shown.preview;
  const sent = messages.map(({ kind, members, events }) =>
    t(`following.sends.${kind}`, {
      members: t('following.members', { count: members }),
      meetings: t('following.meetings', { count: events }),
    }),
  );

  return (
    <Dialog title={title} onClose={shown.back}>
      {shown.outdated && <Problem text={t('errors.previewOutdated')} />}
      <Banner
        icon="mail-outline"
        text={sent.join('\n') || t('following.sendsNothing')}
      />
      {renumbered > 0 && (
        <Text>{t('numbering.renumbered', { count: renumbered })}</Text>
      )}
      {!clubWide && <Text color="muted">{t('duties.leftAlone')}</Text>}
      {children}
    </Dialog>
  );
}

export default PreviewDialog;
