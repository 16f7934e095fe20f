import { FirstSteps, Menu, Todo } from '../components/Admin/index.js';
import {
  Column,
  Columns,
  Empty,
  Loaded,
  MailHeld,
  Screen,
} from '../components/global/index.js';
import { useTodo } from '../hooks/attendance.js';
import { useRoomy } from '../hooks/layout.js';
import { useMailHeldSince } from '../hooks/office.js';
import { useWords } from '../hooks/words.js';

function Admin() {
  const { t } = useWords();
  const roomy = useRoomy();
  const todo = useTodo();
  const mailHeldSince = useMailHeldSince();
  return (
    <Screen wide query={todo}>
      <Columns>
        <Column>
          <Loaded query={todo}>
            {data => (
              <>
                <MailHeld since={mailHeldSince} />
                <FirstSteps todo={data} />
                <Todo
                  todo={data}
                  empty={
                    roomy && (
                      <Empty
                        icon="checkmark-done-outline"
                        title={t('desk.nothingToDo')}
                        hint={t('desk.nothingToDoHint')}
                      />
                    )
                  }
                />
              </>
            )}
          </Loaded>
        </Column>
        <Column share="main">
          <Menu pendingMakeups={todo.data?.pendingMakeups} />
        </Column>
      </Columns>
    </Screen>
  );
}

export default Admin;
