import { useNavigation } from '@react-navigation/native';
import { useAsk } from '../../hooks/dialog.js';
import { useKeepQuestion, useWithdrawNotice } from '../../hooks/notices.js';
import { useWords } from '../../hooks/words.js';
import { ownFilesOf } from '../../utils/noticeForm.js';
import { Button } from '../global/index.js';

function WithdrawNotice({ notice }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const ask = useAsk();
  const askToKeep = useKeepQuestion();
  const withdraw = useWithdrawNotice(notice.id);

  const press = async () => {
    const files = ownFilesOf(notice);
    const keepFiles = await (files.length > 0
      ? askToKeep('withdrawal', notice, files)
      : ask({
          title: t('notices.withdrawal.question'),
          message: t('notices.withdrawal.message'),
          choices: [
            { value: false, label: t('notices.withdraw'), look: 'absent' },
          ],
        }));
    if (keepFiles !== undefined)
      withdraw.mutate({ keepFiles }, { onSuccess: () => navigation.goBack() });
  };

  return (
    <Button
      look="warning"
      label={t('notices.withdraw')}
      busy={withdraw.isPending}
      onPress={press}
    />
  );
}

export default WithdrawNotice;
