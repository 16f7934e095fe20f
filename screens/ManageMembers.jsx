import { useState } from 'react';
import { printPaths } from '../api/prints.js';
import {
  Button,
  Choices,
  Column,
  Columns,
  Empty,
  ExportButtons,
  IconButton,
  ListScreen,
  MemberRow,
  NobodyFound,
  Panel,
  Row,
  SearchBox,
  Stamp,
} from '../components/global/index.js';
import { useRoster } from '../hooks/members.js';
import { useWords } from '../hooks/words.js';

function ManageMembers({ navigation }) {
  const { t } = useWords();
  const [active, setActive] = useState(true);
  const { query, found, search } = useRoster({ active });

  return (
    <ListScreen
      wide
      cellWidth={320}
      query={query}
      items={found}
      header={
        <Columns>
          <Column>
            <ExportButtons
              path="/members/export"
              printPath={printPaths.roster()}
              name={t('members.fileName')}
              label={t('members.export')}
            />
          </Column>
          <Column>
            <Panel>
              <Row
                leading={<Stamp icon="list-outline" />}
                title={t('roster.clubFields.title')}
                onPress={() => navigation.navigate('ClubFields')}
              />
            </Panel>
            <SearchBox onSearch={search} />
            <Choices
              label={t('members.membership')}
              options={[
                { value: true, label: t('members.active') },
                { value: false, label: t('members.deactivated') },
              ]}
              value={active}
              onChange={setActive}
            />
          </Column>
        </Columns>
      }
      empty={
        active ? (
          <NobodyFound />
        ) : (
          <Empty title={t('members.noneDeactivated')} />
        )
      }
      renderItem={({ id, name, kind, position, email }) => (
        <MemberRow
          id={id}
          name={name}
          kind={kind}
          subtitle={email ? position : t('members.noEmail')}
          action={
            <IconButton
              icon="create-outline"
              label={t('members.editName', { name })}
              onPress={() => navigation.navigate('EditMember', { id })}
            />
          }
        />
      )}
      footer={
        <Button
          icon="person-add-outline"
          label={t('members.new')}
          onPress={() => navigation.navigate('NewMember')}
        />
      }
    />
  );
}

export default ManageMembers;
