import { useLinkProps } from '@react-navigation/native';
import {
  CountBadge,
  Icon,
  Tappable,
  Text,
} from '../components/global/index.js';
import { useTodo } from '../hooks/attendance.js';
import { useWords } from '../hooks/words.js';
import { platform } from '../platform/current.js';
import UnreadBadge from './UnreadBadge.jsx';

function PendingMakeups({ inLine, onAmber }) {
  const { data } = useTodo();
  return (
    <CountBadge
      inLine={inLine}
      onAmber={onAmber}
      count={data?.pendingMakeups}
    />
  );
}

const badges = { Notices: UnreadBadge, MakeupApprovals: PendingMakeups };

function SideBarLink({
  section: { name, isTab, icon, label },
  action,
  current,
}) {
  const { t } = useWords();
  const { href, onPress } = useLinkProps({
    action,
    ...(isTab
      ? { screen: 'Tabs', params: { screen: name } }
      : { screen: name }),
  });
  const Badge = badges[name];
  const color = current ? 'ink' : 'white';

  return (
    <Tappable
      role="link"
      href={href}
      onPress={event => {
        onPress(event);
        // Even if its screen is already in front.
        platform.page?.focusScreen();
      }}
      aria-current={current ? 'page' : undefined}
      accessibilityState={{ selected: current }}
      className={`min-h-[44px] flex-row items-center gap-3 rounded-control px-3 py-1 active:opacity-70 ${current ? 'bg-amber' : 'web:hover:bg-slate'}`}
    >
      <Icon name={`${icon}-outline`} color={color} />
      <Text bold={current} color={color} className="flex-1">
        {t(label)}
      </Text>
      {Badge && <Badge inLine onAmber={current} />}
    </Tappable>
  );
}

export default SideBarLink;
