import { clubSettingsSchema } from '../common/schemas/club.js';
import {
  ChairFields,
  ClubFields,
  OfficeFields,
  RuleFields,
  SaveSettings,
} from '../components/ClubSettings/index.js';
import { Column, Columns, Form, Screen } from '../components/global/index.js';
import { useClubSettings, useSaveClubSettings } from '../hooks/club.js';

function ClubSettings({ navigation }) {
  const save = useSaveClubSettings();
  return (
    <Screen wide query={useClubSettings()}>
      {club => (
        <Form
          schema={clubSettingsSchema}
          initialValues={club}
          editing
          mutation={save}
          onSaved={() => navigation.goBack()}
        >
          <Columns>
            <Column>
              <ClubFields club={club} />
              <OfficeFields />
            </Column>
            <Column>
              <RuleFields />
              <ChairFields />
              <SaveSettings />
            </Column>
          </Columns>
        </Form>
      )}
    </Screen>
  );
}

export default ClubSettings;
