import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import Button from './Button.jsx';
import Scroller from './Scroller.jsx';
import TapShield from './TapShield.jsx';
import Text from './Text.jsx';

/** A card over the screen, with a way back. `Alert` does nothing in a browser. */
function Dialog({ title, wide, onClose, children }) {
  const { t } = useWords();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-ink/60">
        <Scroller contentContainerClassName="grow justify-center px-4 py-14">
          <View
            className={`w-full gap-3 self-center rounded-card bg-white p-4 ${wide ? 'max-w-wideDialog' : 'max-w-dialog'}`}
          >
            {/* It takes the focus, so that a key held too long agrees to nothing. */}
            <Text role="heading" aria-level={2} tabIndex={-1} size="lead" bold>
              {title}
            </Text>
            {children}
            <Button
              look="outline"
              label={t('general.goBack')}
              onPress={onClose}
            />
          </View>
        </Scroller>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

export default Dialog;
