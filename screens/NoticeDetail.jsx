import { DocumentPanel } from '../components/Documents/index.js';
import { MailHeld, Screen } from '../components/global/index.js';
import { ManageNotice, NoticeText } from '../components/Notices/index.js';
import { useOpenedNotice } from '../hooks/notices.js';
import { useMailHeldSince } from '../hooks/office.js';
import { useWords } from '../hooks/words.js';
import { allows } from '../utils/rights.js';

function NoticeDetail({ route }) {
  const { t } = useWords();
  const mailHeldSince = useMailHeldSince();
  return (
    <Screen query={useOpenedNotice(route.params.id)}>
      {notice => (
        <>
          <MailHeld since={mailHeldSince} />
          <NoticeText notice={notice} />
          <DocumentPanel
            title={t('notices.attachments')}
            documents={notice.attachments}
          />
          {allows(notice, 'notices.manage') && <ManageNotice notice={notice} />}
        </>
      )}
    </Screen>
  );
}

export default NoticeDetail;
