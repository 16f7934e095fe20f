import { roles } from '../../common/schemas/members.js';
import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { optionsOf } from '../../utils/options.js';
import {
  Banner,
  ChoiceField,
  Column,
  Columns,
  DateField,
  Panel,
  TextField,
  ToggleField,
} from '../global/index.js';
import DutyFields from './DutyFields.jsx';
import EmailAgain from './EmailAgain.jsx';
import KindField from './KindField.jsx';
import OfficeHint from './OfficeHint.jsx';
import RecordFields from './RecordFields.jsx';
import SuccessorHint from './SuccessorHint.jsx';

function MemberFields({ member }) {
  const { t } = useWords();
  const { value: kind } = useFormField('kind');
  const changesKind = member && kind !== member.kind;
  return (
    <>
      <Columns>
        <Column>
          <Panel padded icon="person-outline" title={t('members.profile')}>
            <TextField name="name" label={t('members.name')} />
            {member && <SuccessorHint member={member} />}
            <TextField
              name="kana"
              label={t('members.kana')}
              hint={t('members.kanaHint')}
            />
            <TextField name="position" label={t('members.position')} />
            <OfficeHint member={member} />
            <TextField
              name="email"
              label={t('members.email')}
              hint={t('members.emailHint')}
              inputMode="email"
              autoCapitalize="none"
            />
            {member && <EmailAgain member={member} />}
            <TextField
              name="phone"
              label={t('members.phone')}
              inputMode="tel"
            />
          </Panel>
        </Column>
        <Column>
          <Panel padded icon="ribbon-outline" title={t('members.membership')}>
            {(member?.active !== false || changesKind) && <KindField />}
            {changesKind && <Banner text={t('members.kindFromToday')} />}
            <DateField name="joinedOn" label={t('members.joinedOn')} />
            <ChoiceField
              name="role"
              label={t('members.roleLabel')}
              hint={t('members.roleHint')}
              options={optionsOf(t, 'members.role', roles)}
            />
            {kind !== 'staff' && (
              <>
                <ToggleField
                  name="exemptFromAttendance"
                  label={t('members.exempt')}
                  hint={t('members.exemptHint')}
                />
                <ToggleField
                  name="usuallyAbsent"
                  label={t('members.usuallyAbsent')}
                  hint={t('members.usuallyAbsentHint')}
                />
              </>
            )}
            <DutyFields />
          </Panel>
        </Column>
      </Columns>
      <RecordFields />
    </>
  );
}

export default MemberFields;
