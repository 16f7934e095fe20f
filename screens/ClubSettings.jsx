import { clubSettingsSchema } from '../common/schemas/club.js';
import {
  ChairFields,
  ClubFields,
  OfficeFields,
  RuleFields,
  SaveSettings,
} from '../components/ClubSettings/index.js';
import { Form, Screen } from '../components/global/index.js';
import { useClubSettings, useSaveClubSettings } from '../hooks/club.js';

function ClubSettings({ navigation }) {
  const save = useSaveClubSettings();
  return (
    <Screen query={useClubSettings()}>
      {club => (
        <Form
          schema={clubSettingsSchema}
          initialValues={club}
          editing
          mutation={save}
          onSaved={() => navigation.goBack()}
        >
          <ClubFields club={club} />
          <OfficeFields />
          <RuleFields />
          <ChairFields />
          <SaveSettings />
        </Form>
      )}
    </Screen>
  );
}

export default ClubSettings;
