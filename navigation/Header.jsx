import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '../components/global/index.js';
import { useWords } from '../hooks/words.js';

/** Unlike the OS's own, it grows with large text. */
function Header({ title, onBack }) {
  const { t } = useWords();
  const { top } = useSafeAreaInsets();
  return (
    <View className="bg-white" style={{ paddingTop: top }}>
      <View className="min-h-14 w-full max-w-column flex-row items-center self-center px-1">
        <View className="w-12">
          {onBack && (
            <IconButton
              icon="chevron-back"
              label={t('general.back')}
              onPress={onBack}
            />
          )}
        </View>
        <Text
          role="heading"
          size="lead"
          bold
          className="mr-12 flex-1 py-1 text-center"
        >
          {title}
        </Text>
      </View>
    </View>
  );
}

export const renderHeader = ({ options, back, navigation }) => (
  <Header title={options.title} onBack={back && (() => navigation.goBack())} />
);
