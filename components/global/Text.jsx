import { Text as NativeText } from 'react-native';

const sizes = {
  tab: 'text-tab',
  caption: 'text-caption',
  body: 'text-body',
  lead: 'text-lead',
  title: 'text-title',
  figure: 'text-figure',
  display: 'text-display',
};

const colors = {
  ink: 'text-ink',
  muted: 'text-muted',
  white: 'text-white',
  mist: 'text-mist',
  amber: 'text-amber',
  link: 'text-focus',
  attend: 'text-attend',
  attendDeep: 'text-attendDeep',
  absent: 'text-absent',
  absentDeep: 'text-absentDeep',
  waitingDeep: 'text-waitingDeep',
};

// Japanese titles and labels break between phrases, not in the middle of a word.
const BY_PHRASE = 'web:[word-break:auto-phrase]';
// A browser guesses the phrases of a proper name badly: 青葉中/央ロータリークラブ.
const AS_WRITTEN = 'web:break-keep';

function Text({
  size = 'body',
  color = 'ink',
  bold,
  hasName,
  className = '',
  ...props
}) {
  const breaking = hasName ? AS_WRITTEN : BY_PHRASE;
  return (
    <NativeText
      className={`min-w-0 max-w-full font-sans ${sizes[size]} ${colors[color]} ${bold ? `font-bold ${breaking}` : ''} ${className}`}
      {...props}
    />
  );
}

export default Text;
