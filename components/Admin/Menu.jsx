import { useMe } from '../../hooks/account.js';
import { useWords } from '../../hooks/words.js';
import { Panel, Tiles } from '../global/index.js';

function Menu({ pendingMakeups }) {
  const { t } = useWords();
  const me = useMe();
  return (
    <>
      <Panel icon="calendar-outline" title={t('admin.meetings')}>
        <Tiles
          tiles={[
            {
              icon: 'add-outline',
              label: t('admin.newEvent'),
              screen: 'NewEvent',
            },
            {
              icon: 'repeat-outline',
              label: t('admin.newSeries'),
              screen: 'NewSeries',
            },
            {
              icon: 'options-outline',
              label: t('admin.newPoll'),
              screen: 'NewPoll',
            },
            {
              icon: 'swap-horizontal-outline',
              label: t('admin.makeups'),
              screen: 'MakeupApprovals',
              count: pendingMakeups,
            },
            {
              icon: 'grid-outline',
              label: t('attendance.book.title'),
              screen: 'AttendanceBook',
            },
            {
              icon: 'bar-chart-outline',
              label: t('admin.report'),
              screen: 'Report',
            },
            {
              icon: 'document-text-outline',
              label: t('attendance.monthReport.title'),
              screen: 'MonthReport',
            },
          ]}
        />
      </Panel>
      <Panel icon="people-outline" title={t('admin.club')}>
        <Tiles
          tiles={[
            {
              icon: 'megaphone-outline',
              label: t('admin.announce'),
              screen: 'NewNotice',
            },
            {
              icon: 'cloud-upload-outline',
              label: t('admin.upload'),
              screen: 'DocumentUpload',
            },
            {
              icon: 'person-add-outline',
              label: t('admin.members'),
              screen: 'ManageMembers',
            },
            {
              icon: 'git-network-outline',
              label: t('admin.committees'),
              screen: 'Committees',
            },
            {
              icon: 'ribbon-outline',
              label: t('years.prepare'),
              screen: 'NextYear',
            },
            {
              icon: 'download-outline',
              label: t('admin.import'),
              screen: 'RosterImport',
            },
            {
              icon: 'book-outline',
              label: t('admin.importBook'),
              screen: 'BookImport',
            },
            {
              icon: 'mail-outline',
              label: t('welcome.title'),
              screen: 'Welcome',
            },
            {
              icon: 'time-outline',
              label: t('history.title'),
              screen: 'History',
            },
            {
              icon: 'settings-outline',
              label: t('admin.settings'),
              screen: 'ClubSettings',
            },
            {
              icon: 'key-outline',
              label: t('handover.tile'),
              screen: 'Handover',
              params: { id: me.id },
            },
          ]}
        />
      </Panel>
    </>
  );
}

export default Menu;
