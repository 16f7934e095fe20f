import { CountBadge } from '../components/global/index.js';
import { useUnreadCount } from '../hooks/home.js';

function UnreadBadge({ inLine, onAmber }) {
  return (
    <CountBadge count={useUnreadCount()} inLine={inLine} onAmber={onAmber} />
  );
}

export default UnreadBadge;
