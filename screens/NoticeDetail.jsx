import { DocumentPanel } from '../components/Documents/index.js';
import {
  Column,
  Columns,
  MailHeld,
  Screen,
} from '../components/global/index.js';
import { ManageNotice, NoticeText } from '../components/Notices/index.js';
import { useOpenedNotice } from '../hooks/notices.js';
import { useMailHeldSince } from '../hooks/office.js';
import { useWords } from '../hooks/words.js';
import { allows } from '../utils/rights.js';

function NoticeDetail({ route }) {
  const { t } = useWords();
  const mailHeldSince = useMailHeldSince();
  const query = useOpenedNotice(route.params.id);
  return (
    <Screen wide={allows(query.data, 'notices.manage')} query={query}>
      {notice => (
        <>
          <MailHeld since={mailHeldSince} />
          <Columns>
            <Column share="main">
              <NoticeText notice={notice} />
              <DocumentPanel
                title={t('notices.attachments')}
                documents={notice.attachments}
              />
            </Column>
            <Column>
              {allows(notice, 'notices.manage') && (
                <ManageNotice notice={notice} />
              )}
            </Column>
          </Columns>
        </>
      )}
    </Screen>
  );
}

export default NoticeDetail;
