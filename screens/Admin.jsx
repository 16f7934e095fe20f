import { FirstSteps, Menu, Todo } from '../components/Admin/index.js';
import { Loaded, Screen } from '../components/global/index.js';
import { useTodo } from '../hooks/attendance.js';

function Admin() {
  const todo = useTodo();
  return (
    <Screen query={todo}>
      <Loaded query={todo}>
        {data => (
          <>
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
