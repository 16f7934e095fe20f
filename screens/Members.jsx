import {
  Avatar,
  Empty,
  ListScreen,
  Row,
  SearchBox,
} from '../components/global/index.js';
import { useIsSecretariat } from '../hooks/account.js';
import { useMembers } from '../hooks/members.js';
import { useNameSearch } from '../hooks/search.js';
import { useWords } from '../hooks/words.js';

function Members({ navigation }) {
  const { t } = useWords();
  const isSecretariat = useIsSecretariat();
  const members = useMembers();
  const [found, search] = useNameSearch(members.data);

  return (
    <ListScreen
      query={members}
      items={found}
      header={<SearchBox onSearch={search} />}
      empty={
        <Empty
          icon="search-outline"
          title={t('general.nobodyFound')}
          hint={t('general.nobodyFoundHint')}
        />
      }
      renderItem={({ id, name, position }) => (
        <Row
          leading={<Avatar name={name} />}
          title={name}
          subtitle={position}
          onPress={
            isSecretariat
              ? () => navigation.navigate('EditMember', { id })
              : undefined
          }
        />
      )}
    />
  );
}

export default Members;
