import {
  Avatar,
  Hero,
  HeroLine,
  ListScreen,
  NobodyFound,
  Row,
  SearchBox,
} from '../components/global/index.js';
import { MergeDialog } from '../components/MemberRemoval/index.js';
import { useDuplicateSearch, useRemoval } from '../hooks/removal.js';
import { useWords } from '../hooks/words.js';
import { describePerson } from '../utils/merging.js';

function MergeMember({ route, navigation }) {
  const words = useWords();
  const { query, member, found, search } = useDuplicateSearch(route.params.id);
  const merge = useRemoval('merge', ({ kept }) =>
    navigation.popTo('MemberDetail', { id: kept.id }),
  );

  return (
    <>
      <ListScreen
        wide
        cellWidth={320}
        query={query}
        items={found}
        header={
          member && (
            <>
              <Hero title={member.name}>
                <HeroLine>{words.t('merging.choose')}</HeroLine>
              </Hero>
              <SearchBox onSearch={search} />
            </>
          )
        }
        empty={<NobodyFound />}
        renderItem={duplicate => (
          <Row
            leading={<Avatar name={duplicate.name} />}
            title={duplicate.name}
            subtitle={describePerson(words, duplicate)}
            onPress={() => merge.consider({ kept: member, duplicate })}
          />
        )}
      />
      {merge.whom && <MergeDialog merge={merge} />}
    </>
  );
}

export default MergeMember;
