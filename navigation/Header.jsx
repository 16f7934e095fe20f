import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  DeskHeading,
  IconButton,
  Page,
  Text,
} from '../components/global/index.js';
import { useWide } from '../hooks/layout.js';
import { useWords } from '../hooks/words.js';
import { useSections } from './sections.js';

function BackButton({ onPress }) {
  const { t } = useWords();
  return (
    <IconButton
      icon="chevron-back"
      label={t('general.back')}
      onPress={onPress}
    />
  );
}

function PhoneTitle({ title, onBack, fillsWindow }) {
  const Title = useWide() ? DeskHeading : Text;
  return (
    <View
      className={`min-h-14 w-full flex-row items-center self-center px-1 ${fillsWindow ? '' : 'max-w-column'}`}
    >
      <View className="w-12">{onBack && <BackButton onPress={onBack} />}</View>
      <Title
        role="heading"
        size="lead"
        bold
        className="mr-12 flex-1 py-1 text-center"
      >
        {title}
      </Title>
    </View>
  );
}

/** A screen of the side bar needs no way back. */
function DeskTitle({ name, options: { title, wide = true, actions }, onBack }) {
  const isSection = useSections().some(section => section.name === name);
  return (
    <Page
      wide={wide}
      className="min-h-16 flex-row flex-wrap content-center items-center gap-2 pb-1.5 pt-2.5"
    >
      {onBack && !isSection && (
        <View className="mr-1 rounded-full bg-white">
          <BackButton onPress={onBack} />
        </View>
      )}
      <DeskHeading className="shrink grow py-2">{title}</DeskHeading>
      {actions}
    </Page>
  );
}

/** Unlike the OS's own, it grows with large text. */
function Header({ name, options, onBack }) {
  const { top } = useSafeAreaInsets();
  const { title, fillsWindow } = options;
  const atDesk = useWide() && !fillsWindow;
  const inFront = useIsFocused();
  return (
    <View
      className={`${atDesk ? 'bg-page' : 'bg-white'} ${inFront ? '' : 'web:invisible'}`}
      style={{ paddingTop: top }}
    >
      {atDesk ? (
        <DeskTitle name={name} options={options} onBack={onBack} />
      ) : (
        <PhoneTitle title={title} fillsWindow={fillsWindow} onBack={onBack} />
      )}
    </View>
  );
}

export const renderHeader = ({ route, options, back, navigation }) => (
  <Header
    name={route.name}
    options={options}
    onBack={back && (() => navigation.goBack())}
  />
);
