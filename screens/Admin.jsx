import { FirstSteps, Menu, Todo } from '../components/Admin/index.js';
import { Loaded, MailHeld, Screen } from '../components/global/index.js';
import { useTodo } from '../hooks/attendance.js';
import { useMailHeldSince } from '../hooks/office.js';

function Admin() {
  const todo = useTodo();
  const mailHeldSince = useMailHeldSince();
  return (
    <Screen query={todo}>
      <Loaded query={todo}>
        {data => (
          <>
            <MailHeld since={mailHeldSince} />
            <FirstSteps todo={data} />
            <Todo todo={data} />
          </>
        )}
      </Loaded>
      <Menu pendingMakeups={todo.data?.pendingMakeups} />
    </Screen>
  );
}

export default Admin;
